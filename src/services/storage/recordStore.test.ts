import { z } from 'zod';
import {
  createMemoryKeyValueStore,
  createMemorySecretStore,
} from '../../../test/fakes/memoryStores';
import { createRecordCipher } from './recordCipher';
import { createRecordStore } from './recordStore';

// The cipher yields between the segments of a long record.
jest.useRealTimers();

const LARGE_TEXT = 'Café 🍕 '.repeat(30_000);
let keyValueStore;
let cipher;
let store;
let otherStore;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  cipher = createRecordCipher(createMemorySecretStore());
  keyValueStore = createMemoryKeyValueStore();
  store = createRecordStore(keyValueStore, cipher, 'a/');
  otherStore = createRecordStore(keyValueStore, cipher, 'b/');
});

test('reads back a record that spans several chunks', async () => {
  await store.write('note', LARGE_TEXT);
  expect(await store.read('note', z.string())).toBe(LARGE_TEXT);
});

test('keeps every chunk under 100 KB', async () => {
  await store.write('note', LARGE_TEXT);
  const lengths = [...keyValueStore.values.values()].map(value => value.length);
  expect(Math.max(...lengths)).toBeLessThan(100_000);
});

test('removes the extra chunks when a record shrinks', async () => {
  await store.write('note', LARGE_TEXT);
  await store.write('note', 'short');
  expect(await keyValueStore.getAllKeys()).toEqual(['a/note', 'a/note#0']);
});

test('stores no plaintext', async () => {
  await store.write('note', 'Everyday Checking');
  expect(atob(keyValueStore.values.get('a/note#0'))).not.toContain('Checking');
});

test.each(['a/note', 'a/note#0'])(
  'returns null when %s is corrupt',
  async key => {
    await store.write('note', 'text');
    keyValueStore.values.set(key, 'corrupt');
    const reopenedStore = createRecordStore(keyValueStore, cipher, 'a/');
    expect(await reopenedStore.read('note', z.string())).toBeNull();
  },
);

test('returns null when the record fails the schema', async () => {
  await store.write('note', 'text');
  expect(await store.read('note', z.int())).toBeNull();
});

test('rejects a record copied from another prefix', async () => {
  await store.write('note', 'text');
  await keyValueStore.setMany({
    'b/note': '1',
    'b/note#0': keyValueStore.values.get('a/note#0'),
  });
  expect(await otherStore.read('note', z.string())).toBeNull();
});

test('clear waits for an earlier write and spares other prefixes', async () => {
  await otherStore.write('note', 'kept');
  await Promise.all([store.write('note', 'removed'), store.clear()]);
  expect(await keyValueStore.getAllKeys()).toEqual(['b/note', 'b/note#0']);
});
