import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometryType } from '../services/deviceServices';

export const biometryDisplay: Record<
  BiometryType,
  { name: string; icon: LucideIcon }
> = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: FingerprintPattern },
  fingerprint: { name: 'your fingerprint', icon: FingerprintPattern },
  face: { name: 'your face', icon: ScanFace },
  iris: { name: 'an iris scan', icon: ScanEye },
};
