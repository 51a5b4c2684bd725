import type {
  BiometricResult,
  Biometrics,
} from '../../../src/services/deviceServices';
import { BIOMETRY_LABELS } from '../biometryLabels';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { showSystemDialog } from '../systemDialog';
import { secretStore } from './secretStore';

const BIOMETRIC_ITEM_KEY = 'biometricItem';

async function showPrompt(): Promise<BiometricResult> {
  const { biometryType } = getDeviceState();
  if (!biometryType) {
    return 'invalidated';
  }
  // iOS reports the app as inactive while the prompt is open.
  updateDeviceState({ visibility: 'inactive' });
  const result = await showSystemDialog<BiometricResult>({
    title: BIOMETRY_LABELS[biometryType],
    message: 'Choose what the sensor reports.',
    resultsByLabel: {
      Match: 'verified',
      'No match': 'failed',
      Cancel: 'cancelled',
    },
  });
  updateDeviceState({ visibility: 'active' });
  return result ?? 'cancelled';
}

export const biometrics: Biometrics = {
  getEnrolledType: async () => getDeviceState().biometryType,

  async enable() {
    if ((await showPrompt()) !== 'verified') {
      return false;
    }
    await secretStore.setItem(BIOMETRIC_ITEM_KEY, 'enabled');
    updateDeviceState({ isEnrollmentChanged: false });
    return true;
  },

  async verify() {
    const item = await secretStore.getItem(BIOMETRIC_ITEM_KEY);
    if (item === null || getDeviceState().isEnrollmentChanged) {
      return 'invalidated';
    }
    return showPrompt();
  },

  disable: () => secretStore.removeItem(BIOMETRIC_ITEM_KEY),
};
