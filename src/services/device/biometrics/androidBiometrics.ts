import {
  deleteItem,
  getItem,
  isAuthenticationCanceledError,
  setItem,
} from 'react-native-sensitive-info';
import type { Biometrics } from '../../deviceServices';
import { getEnrolledType } from './enrolledType';
import { getEnrollmentKeyModule } from './NativeEnrollmentKeyAndroid';
import { ENABLE_PROMPT, PROTECTED_ITEM, VERIFY_PROMPT } from './protectedItem';

const { service, key, value } = PROTECTED_ITEM;
const ACCESS_CONTROL = 'biometryCurrentSet';

async function writeProtectedItem(): Promise<void> {
  const { metadata } = await setItem(key, value, {
    service,
    accessControl: ACCESS_CONTROL,
    authenticationPrompt: ENABLE_PROMPT,
  });
  // The library silently falls back to a weaker policy.
  if (metadata.accessControl !== ACCESS_CONTROL) {
    throw new Error(
      `Expected accessControl "${ACCESS_CONTROL}", got "${metadata.accessControl}"`,
    );
  }
}

async function deleteKeys(): Promise<void> {
  await getEnrollmentKeyModule().deleteKey();
  await deleteItem(key, { service });
}

/**
 * react-native-keychain skips its prompt for 5 s after the phone is unlocked,
 * so react-native-sensitive-info shows the prompt. Neither library creates a
 * key that enrollment invalidates, so the enrollment key detects that.
 */
export const androidBiometrics: Biometrics = {
  getEnrolledType,

  async enable() {
    try {
      // `setItem` would reuse an existing Keystore key, even an invalid one.
      await deleteKeys();
      await getEnrollmentKeyModule().createKey();
      await writeProtectedItem();
      return true;
    } catch (error) {
      await deleteKeys();
      if (isAuthenticationCanceledError(error)) {
        return false;
      }
      throw error;
    }
  },

  async verify() {
    try {
      if (!(await getEnrollmentKeyModule().isKeyValid())) {
        return 'invalidated';
      }
      const item = await getItem(key, {
        service,
        authenticationPrompt: VERIFY_PROMPT,
      });
      return item?.value === value ? 'verified' : 'invalidated';
    } catch (error) {
      // A lockout has only a localized message, so it also maps to `failed`.
      return isAuthenticationCanceledError(error) ? 'cancelled' : 'failed';
    }
  },

  disable: deleteKeys,
};
