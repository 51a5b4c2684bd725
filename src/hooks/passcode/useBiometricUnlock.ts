import { useCallback, useEffect, useRef, useState } from 'react';
import { MAX_BIOMETRIC_ATTEMPTS } from '../../../domain/passcode';
import { useStoreDispatch, useStoreSelector } from '../../store';
import { selectIsForeground } from '../../store/slices/lock';
import { selectSecurity } from '../../store/slices/session';
import { unlockWithBiometrics } from '../../store/thunks/biometrics';
import { showErrorToast } from '../../utils/toasts';
import { useBiometryType } from './useBiometryType';

function getFallbackMessage(
  wasInvalidated: boolean,
  isExhausted: boolean,
): string | null {
  if (wasInvalidated) {
    return 'The fingerprints or faces on this phone changed, so your passcode is needed.';
  }
  return isExhausted
    ? 'We couldn’t recognize you, so your passcode is needed.'
    : null;
}

/** Prompts once by itself. `biometryType` is null when only the passcode works. */
export function useBiometricUnlock() {
  const dispatch = useStoreDispatch();
  const security = useStoreSelector(selectSecurity);
  const isForeground = useStoreSelector(selectIsForeground);
  const enrolledType = useBiometryType();
  const [wasInvalidated, setWasInvalidated] = useState(false);
  const hasPrompted = useRef(false);

  const isExhausted =
    (security?.failedBiometrics ?? 0) >= MAX_BIOMETRIC_ATTEMPTS;
  const biometryType =
    security?.biometricEnabled && !isExhausted ? enrolledType : null;

  const showPrompt = useCallback(() => {
    hasPrompted.current = true;
    dispatch(unlockWithBiometrics())
      .then(result => setWasInvalidated(result === 'invalidated'))
      .catch(showErrorToast);
  }, [dispatch]);

  useEffect(() => {
    if (biometryType && isForeground && !hasPrompted.current) {
      showPrompt();
    }
  }, [biometryType, isForeground, showPrompt]);

  return {
    biometryType,
    showPrompt,
    fallbackMessage: getFallbackMessage(wasInvalidated, isExhausted),
  };
}
