import { MAX_BIOMETRIC_ATTEMPTS } from '../../../domain/passcode';
import type { BiometricResult } from '../../services/deviceServices';
import type { Thunk } from '..';
import { unlockApp } from '../slices/lock';
import { getSecurity, updateSecurity } from './security';

/** Leaves the setting off if the customer cancels the system prompt. */
export function enableBiometrics(): Thunk {
  return async (dispatch, _getState, { biometrics }) => {
    const biometricEnabled = await biometrics.enable();
    await dispatch(updateSecurity({ biometricEnabled, failedBiometrics: 0 }));
  };
}

export function disableBiometrics(): Thunk {
  return async (dispatch, _getState, { biometrics }) => {
    await dispatch(updateSecurity({ biometricEnabled: false }));
    await biometrics.disable();
  };
}

export function unlockWithBiometrics(): Thunk<Promise<BiometricResult>> {
  return async (dispatch, _getState, { biometrics }) => {
    const result = await biometrics.verify();
    const { failedBiometrics } = dispatch(getSecurity());
    switch (result) {
      case 'verified':
        await dispatch(
          updateSecurity({ failedBiometrics: 0, failedPasscodes: 0 }),
        );
        dispatch(unlockApp());
        break;
      case 'failed':
        await dispatch(
          updateSecurity({ failedBiometrics: failedBiometrics + 1 }),
        );
        break;
      case 'lockedOut':
        await dispatch(
          updateSecurity({ failedBiometrics: MAX_BIOMETRIC_ATTEMPTS }),
        );
        break;
      case 'invalidated':
        await dispatch(disableBiometrics());
        break;
      case 'cancelled':
        break;
    }
    return result;
  };
}
