import type { BiometryType } from '../../src/services/deviceServices';

export const BIOMETRY_LABELS: Record<BiometryType, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'Fingerprint',
  face: 'Face unlock',
  iris: 'Iris',
};
