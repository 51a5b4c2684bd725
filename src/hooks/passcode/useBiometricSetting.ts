import { useState } from 'react';
import { useStoreDispatch, useStoreSelector } from '../../store';
import { selectSecurity } from '../../store/slices/session';
import {
  disableBiometrics,
  enableBiometrics,
} from '../../store/thunks/biometrics';
import { showErrorToast } from '../../utils/toasts';

export function useBiometricSetting() {
  const dispatch = useStoreDispatch();
  const isEnabled = useStoreSelector(selectSecurity)?.biometricEnabled ?? false;
  const [isSaving, setIsSaving] = useState(false);

  async function setIsEnabled(shouldEnable: boolean) {
    setIsSaving(true);
    await dispatch(
      shouldEnable ? enableBiometrics() : disableBiometrics(),
    ).catch(showErrorToast);
    setIsSaving(false);
  }

  return { isEnabled, isSaving, setIsEnabled };
}
