import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { createMemorySecretStore } from '../../../test/fakes/memoryStores';
import { encodeBase64 } from '../../utils/base64';
import { createRecordCipher } from './recordCipher';

jest.useRealTimers();

// Three segments. The prefix puts their boundaries inside characters.
const LONG_TEXT = `a${'🍕'.repeat(30_000)}`;
const cipher = createRecordCipher(createMemorySecretStore());

async function encryptToSegments() {
  return (await cipher.encrypt('notes', LONG_TEXT)).split('.');
}

test('a long text survives a round trip', async () => {
  const ciphertext = await cipher.encrypt('notes', LONG_TEXT);

  expect(await cipher.decrypt('notes', ciphertext)).toBe(LONG_TEXT);
});

test('encrypting a long text yields to the event loop', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer);
  await cipher.encrypt('notes', LONG_TEXT);

  expect(onTimer).toHaveBeenCalled();
});

test('reordered segments are rejected', async () => {
  const [first, second, third] = await encryptToSegments();

  await expect(
    cipher.decrypt('notes', [first, third, second].join('.')),
  ).rejects.toThrow('invalid tag');
});

test('a segment of another version of the record is rejected', async () => {
  const [first] = await encryptToSegments();
  const [, second, third] = await encryptToSegments();

  await expect(
    cipher.decrypt('notes', [first, second, third].join('.')),
  ).rejects.toThrow('invalid tag');
});

test('a long record that was stored as one segment decrypts', async () => {
  const segment = managedNonce(xchacha20poly1305)(
    await cipher.loadKey(),
    utf8ToBytes('notes'),
  ).encrypt(utf8ToBytes(LONG_TEXT));

  expect(await cipher.decrypt('notes', encodeBase64(segment))).toBe(LONG_TEXT);
});
