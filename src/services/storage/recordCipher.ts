import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { decodeBase64, encodeBase64 } from '../../utils/base64';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { SecretStore } from '../deviceServices';

const SECRET_NAME = 'storageKey';
const KEY_BYTES = 32;
/** Hermes has no JIT, so each segment of a long record gets its own task. */
const SEGMENT_BYTES = 48_000;
const SEGMENT_SEPARATOR = '.';
const NONCE_BASE64_LENGTH = 32;

const createCipher = managedNonce(xchacha20poly1305);

/** Authenticates the previous segment's nonce, so segments cannot be mixed. */
function createSegmentCipher(
  key: Uint8Array,
  recordKey: string,
  previousSegment = '',
) {
  const previousNonce = previousSegment.slice(0, NONCE_BASE64_LENGTH);
  return createCipher(key, utf8ToBytes(recordKey + previousNonce));
}

async function encryptText(key: Uint8Array, recordKey: string, text: string) {
  const bytes = utf8ToBytes(text);
  const segments: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += SEGMENT_BYTES) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    const cipher = createSegmentCipher(key, recordKey, segments.at(-1));
    const plaintext = bytes.subarray(offset, offset + SEGMENT_BYTES);
    segments.push(encodeBase64(cipher.encrypt(plaintext)));
  }
  return segments.join(SEGMENT_SEPARATOR);
}

async function decryptText(
  key: Uint8Array,
  recordKey: string,
  ciphertext: string,
) {
  const segments = ciphertext.split(SEGMENT_SEPARATOR);
  const plaintexts: Uint8Array[] = [];
  for (const [index, segment] of segments.entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    const cipher = createSegmentCipher(key, recordKey, segments[index - 1]);
    plaintexts.push(cipher.decrypt(decodeBase64(segment)));
  }
  return Buffer.from(concatBytes(...plaintexts)).toString('utf8');
}

/**
 * Encrypts text with a key from the keychain. `recordKey` is authenticated, so
 * a record cannot be moved to another name or customer.
 */
export interface RecordCipher {
  encrypt(recordKey: string, text: string): Promise<string>;
  decrypt(recordKey: string, ciphertext: string): Promise<string>;
  /** Loads or creates the key, so that keychain errors surface at start-up. */
  loadKey(): Promise<Uint8Array>;
  removeKey(): Promise<void>;
}

export function createRecordCipher(secretStore: SecretStore): RecordCipher {
  let key: Uint8Array | null = null;

  async function readOrCreateKey(): Promise<Uint8Array> {
    const storedHex = await secretStore.getItem(SECRET_NAME);
    if (storedHex) {
      return hexToBytes(storedHex);
    }
    const newKey = randomBytes(KEY_BYTES);
    await secretStore.setItem(SECRET_NAME, bytesToHex(newKey));
    return newKey;
  }

  async function loadKey(): Promise<Uint8Array> {
    key ??= await readOrCreateKey();
    return key;
  }

  return {
    loadKey,
    async removeKey() {
      key = null;
      await secretStore.removeItem(SECRET_NAME);
    },
    encrypt: async (recordKey, text) =>
      encryptText(await loadKey(), recordKey, text),
    decrypt: async (recordKey, ciphertext) =>
      decryptText(await loadKey(), recordKey, ciphertext),
  };
}
