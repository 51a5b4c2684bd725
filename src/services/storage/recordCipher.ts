import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { decodeBase64, encodeBase64 } from '../../utils/base64';
import type { SecretStore } from '../deviceServices';

const SECRET_NAME = 'storageKey';
const KEY_BYTES = 32;

const createCipher = managedNonce(xchacha20poly1305);

/**
 * Encrypts text to base64 with a key from the keychain. `recordKey` is
 * authenticated, so a record cannot be moved to another name or customer.
 */
export interface RecordCipher {
  encrypt(recordKey: string, text: string): Promise<string>;
  decrypt(recordKey: string, base64: string): Promise<string>;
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
    async encrypt(recordKey, text) {
      const cipher = createCipher(await loadKey(), utf8ToBytes(recordKey));
      return encodeBase64(cipher.encrypt(utf8ToBytes(text)));
    },
    async decrypt(recordKey, base64) {
      const cipher = createCipher(await loadKey(), utf8ToBytes(recordKey));
      return Buffer.from(cipher.decrypt(decodeBase64(base64))).toString('utf8');
    },
  };
}
