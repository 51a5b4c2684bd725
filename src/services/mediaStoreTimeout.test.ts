import { TimeoutError } from 'p-timeout';
import { createMemoryMediaStore } from '../../test/fakes/memoryStores';
import {
  addMediaStoreTimeout,
  MEDIA_STORE_TIMEOUT_MS,
} from './mediaStoreTimeout';

const BYTES = Uint8Array.of(1);

/** Returns the number of stored files once a `put` of `delayMs` has ended. */
async function countFilesAfterSlowPut(delayMs) {
  const memoryStore = createMemoryMediaStore();
  const mediaStore = addMediaStoreTimeout({
    ...memoryStore,
    async put(bytes, kind) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return memoryStore.put(bytes, kind);
    },
  });
  await Promise.allSettled([
    mediaStore.put(BYTES, 'check'),
    jest.advanceTimersByTimeAsync(delayMs),
  ]);
  return memoryStore.values.size;
}

test.each(['put', 'get', 'delete'])(
  '%s rejects if it never settles',
  async methodName => {
    const mediaStore = addMediaStoreTimeout({
      [methodName]: () => new Promise(() => {}),
    });

    const rejection = mediaStore[methodName]().catch(error => error);
    await jest.advanceTimersByTimeAsync(MEDIA_STORE_TIMEOUT_MS);

    expect(await rejection).toBeInstanceOf(TimeoutError);
  },
);

test('keeps a file that is stored before the timeout', async () => {
  expect(await countFilesAfterSlowPut(MEDIA_STORE_TIMEOUT_MS - 1)).toBe(1);
});

test('deletes a file that is stored after the timeout', async () => {
  expect(await countFilesAfterSlowPut(MEDIA_STORE_TIMEOUT_MS + 1)).toBe(0);
});
