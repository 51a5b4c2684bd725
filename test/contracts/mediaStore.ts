import assert from 'node:assert/strict';
import { photoSchema } from '../../domain/photos';
import type { MediaKind, MediaStore } from '../../src/services/mediaStore';

/** Each call connects to the same storage anew, as an app restart does. */
type OpenStore = () => Promise<MediaStore>;

const MEDIA_KINDS: MediaKind[] = ['receipt', 'check', 'other', 'statement'];
const LARGE_FILE_BYTES = 3_000_000;
const EVERY_BYTE_VALUE = createBytes(256);

function createBytes(length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, index) => index % 256);
}

function assertBytesEqual(actual: Uint8Array | null, expected: Uint8Array) {
  assert.ok(actual, 'Expected stored bytes, received null');
  assert.equal(Buffer.compare(actual, expected), 0, 'Stored bytes differ');
}

/**
 * Tests by name, for any runner. dev/phone/fileMediaStore.test.ts shows how
 * to run them against an adapter.
 */
export const mediaStoreContract: Record<
  string,
  (openStore: OpenStore) => Promise<void>
> = {
  'returns the stored bytes for every kind': async openStore => {
    const store = await openStore();
    for (const kind of MEDIA_KINDS) {
      const storageKey = await store.put(EVERY_BYTE_VALUE, kind);
      assertBytesEqual(await store.get(storageKey), EVERY_BYTE_VALUE);
    }
  },

  'stores a 3 MB file': async openStore => {
    const store = await openStore();
    const bytes = createBytes(LARGE_FILE_BYTES);
    const storageKey = await store.put(bytes, 'receipt');
    assertBytesEqual(await store.get(storageKey), bytes);
  },

  'stores only the viewed range of a larger buffer': async openStore => {
    const store = await openStore();
    const view = EVERY_BYTE_VALUE.subarray(10, 20);
    const storageKey = await store.put(view, 'receipt');
    assertBytesEqual(await store.get(storageKey), view);
  },

  'returns a key that a photo record accepts': async openStore => {
    const store = await openStore();
    const storageKey = await store.put(EVERY_BYTE_VALUE, 'receipt');
    assert.ok(photoSchema.shape.storageKey.safeParse(storageKey).success);
  },

  'returns a new key for identical bytes': async openStore => {
    const store = await openStore();
    const [firstKey, secondKey] = await Promise.all([
      store.put(EVERY_BYTE_VALUE, 'receipt'),
      store.put(EVERY_BYTE_VALUE, 'receipt'),
    ]);
    assert.notEqual(firstKey, secondKey);
  },

  'keeps a file across a restart': async openStore => {
    const store = await openStore();
    const storageKey = await store.put(EVERY_BYTE_VALUE, 'receipt');
    const reopenedStore = await openStore();
    assertBytesEqual(await reopenedStore.get(storageKey), EVERY_BYTE_VALUE);
  },

  'returns null for an unknown key': async openStore => {
    const store = await openStore();
    assert.equal(await store.get('unknown'), null);
  },

  'returns null for a deleted key': async openStore => {
    const store = await openStore();
    const storageKey = await store.put(EVERY_BYTE_VALUE, 'receipt');
    await store.delete(storageKey);
    assert.equal(await store.get(storageKey), null);
  },

  'keeps other files when one is deleted': async openStore => {
    const store = await openStore();
    const retainedKey = await store.put(EVERY_BYTE_VALUE, 'receipt');
    await store.delete(await store.put(EVERY_BYTE_VALUE, 'receipt'));
    assertBytesEqual(await store.get(retainedKey), EVERY_BYTE_VALUE);
  },

  'accepts deleting an unknown key': async openStore => {
    const store = await openStore();
    await assert.doesNotReject(store.delete('unknown'));
  },
};
