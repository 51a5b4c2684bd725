import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DeviceServices } from '../deviceServices';
import { createDeviceSecurityStore } from './deviceSecurity';
import { createRecordCipher } from './recordCipher';
import { createRecordStore, type RecordStore } from './recordStore';

const FORMAT_VERSION = 1;
const DEVICE_SECRET_BYTES = 16;
const INSTALL_MARKER_KEY = 'installed';

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/** Everything that the app persists on the phone, apart from auth tokens. */
export function createDeviceStorage({
  secretStore,
  keyValueStore,
}: Pick<DeviceServices, 'secretStore' | 'keyValueStore'>) {
  const cipher = createRecordCipher(secretStore);
  const security = createDeviceSecurityStore(secretStore);
  const recordStores = new Map<string, RecordStore>();

  // One instance per prefix, so that a clear waits for earlier writes.
  function getRecordStore(userId: string, areaName: string): RecordStore {
    const keyPrefix = `v${FORMAT_VERSION}/${userId}/${areaName}/`;
    const store =
      recordStores.get(keyPrefix) ??
      createRecordStore(keyValueStore, cipher, keyPrefix);
    recordStores.set(keyPrefix, store);
    return store;
  }

  return {
    security,
    loadEncryptionKey: cipher.loadKey,

    /** Identifies this installation to two-step sign-in. */
    async getDeviceSecret(): Promise<string> {
      const key = await cipher.loadKey();
      return bytesToHex(
        hkdf(
          sha256,
          key,
          undefined,
          utf8ToBytes('deviceSecret'),
          DEVICE_SECRET_BYTES,
        ),
      );
    },

    /** Copies of server data, which are safe to delete. */
    getCache: (userId: string) => getRecordStore(userId, 'cache'),

    /** Work that has not reached the server. No sign-out deletes it. */
    getOutbox: (userId: string) => getRecordStore(userId, 'outbox'),

    /** An uninstall deletes AsyncStorage, but on iOS it keeps the keychain. */
    async isFreshInstall(): Promise<boolean> {
      const values = await keyValueStore.getMany([INSTALL_MARKER_KEY]);
      return !values[INSTALL_MARKER_KEY];
    },

    async initializeInstall(): Promise<void> {
      await Promise.all([security.remove(), cipher.removeKey()]);
      await keyValueStore.setMany({ [INSTALL_MARKER_KEY]: 'true' });
    },
  };
}
