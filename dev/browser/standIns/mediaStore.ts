import { createStore, del, get, set } from 'idb-keyval';
import type { MediaStore } from '../../../src/services/mediaStore';
import { assertFreeSpace } from './disk';

const objectStore = createStore('preview.media', 'files');

/** Stores files in IndexedDB, so that they survive a reload. */
export const mediaStore: MediaStore = {
  async put(bytes, kind) {
    assertFreeSpace();
    const storageKey = `${kind}-${crypto.randomUUID()}`;
    await set(storageKey, bytes, objectStore);
    return storageKey;
  },
  get: async storageKey =>
    (await get<Uint8Array>(storageKey, objectStore)) ?? null,
  delete: storageKey => del(storageKey, objectStore),
};

declare global {
  interface Window {
    /** The app's instance, for the end-to-end tests. */
    mediaStore: MediaStore;
  }
}
