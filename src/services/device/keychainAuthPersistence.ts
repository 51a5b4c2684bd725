import { getReactNativePersistence } from 'firebase/auth';
import { keychainSecretStore } from './keychainSecretStore';

export const keychainAuthPersistence =
  getReactNativePersistence(keychainSecretStore);
