import * as Keychain from 'react-native-keychain';
import type { BiometricResult, Biometrics } from '../../deviceServices';
import { getEnrolledType } from './enrolledType';
import { ENABLE_PROMPT, PROTECTED_ITEM, VERIFY_PROMPT } from './protectedItem';

const { service, key, value } = PROTECTED_ITEM;

function classifyError(error: unknown): BiometricResult {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  switch (code) {
    case Keychain.ERROR_CODE.AUTH_CANCELED:
    case Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED:
      return 'cancelled';
    case Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT:
      return 'lockedOut';
    case Keychain.ERROR_CODE.BIOMETRIC_NOT_ENROLLED:
    case Keychain.ERROR_CODE.PASSCODE_NOT_SET:
      return 'invalidated';
    default:
      return 'failed';
  }
}

async function readProtectedItem(
  authenticationPrompt: Keychain.AuthenticationPrompt,
): Promise<BiometricResult> {
  try {
    const item = await Keychain.getGenericPassword({
      service,
      authenticationPrompt,
    });
    // iOS reports the item as missing once the enrolled set has changed.
    return item ? 'verified' : 'invalidated';
  } catch (error) {
    return classifyError(error);
  }
}

async function deleteProtectedItem(): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}

export const iosBiometrics: Biometrics = {
  getEnrolledType,

  async enable() {
    await Keychain.setGenericPassword(key, value, {
      service,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
    // A write never prompts. The first read requests the Face ID permission.
    const result = await readProtectedItem(ENABLE_PROMPT);
    if (result === 'verified') {
      return true;
    }
    await deleteProtectedItem();
    if (result === 'cancelled') {
      return false;
    }
    throw new Error(`Cannot enable biometrics: verification was "${result}"`);
  },

  verify: () => readProtectedItem(VERIFY_PROMPT),

  disable: deleteProtectedItem,
};
