import './nativeModules.test.mocks';
import { keychainAuthPersistence } from './keychainAuthPersistence';
import { keychainSecretStore } from './keychainSecretStore';

jest.mock('firebase/auth', () => ({
  getReactNativePersistence: storage => ({ storage }),
}));

test('stores Firebase tokens in the keychain', () => {
  expect(keychainAuthPersistence.storage).toBe(keychainSecretStore);
});
