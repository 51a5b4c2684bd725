import { mediaStoreContract } from '../contracts/mediaStore';
import { test } from './support/fixtures';

/** Forwards each call to the store in the page. */
function createStoreProxy(page) {
  return {
    put: (...args) =>
      page.evaluate(putArgs => window.mediaStore.put(...putArgs), args),
    get: storageKey =>
      page.evaluate(key => window.mediaStore.get(key), storageKey),
    delete: storageKey =>
      page.evaluate(key => window.mediaStore.delete(key), storageKey),
  };
}

for (const [name, runTest] of Object.entries(mediaStoreContract)) {
  test(`the browser MediaStore ${name}`, ({ page, device }) =>
    runTest(async () => {
      await device.openApp();
      return createStoreProxy(page);
    }));
}
