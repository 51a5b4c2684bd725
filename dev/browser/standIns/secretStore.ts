import type { SecretStore } from '../../../src/services/deviceServices';

const KEY_PREFIX = 'preview.keychain.';

export const secretStore: SecretStore = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
