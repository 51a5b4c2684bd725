import { BIOMETRY_TYPE, getSupportedBiometryType } from 'react-native-keychain';
import type { BiometryType } from '../../deviceServices';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

/**
 * Android reports only Class 3 (strong) sensors. iOS also reports null during
 * a lockout and after the Face ID permission is denied.
 */
export async function getEnrolledType(): Promise<BiometryType | null> {
  const nativeType = await getSupportedBiometryType();
  return nativeType ? BIOMETRY_TYPES[nativeType] : null;
}
