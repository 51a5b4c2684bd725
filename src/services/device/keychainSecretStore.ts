import * as Keychain from 'react-native-keychain';
import type { SecretStore } from '../deviceServices';

// The library stores one password per service, so each key is a service.
function getService(key: string): string {
  return `tributary.secret.${key}`;
}

export const keychainSecretStore: SecretStore = {
  async getItem(key) {
    const item = await Keychain.getGenericPassword({
      service: getService(key),
    });
    return item ? item.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword('tributary', value, {
      service: getService(key),
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for key "${key}"`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getService(key) });
  },
};
