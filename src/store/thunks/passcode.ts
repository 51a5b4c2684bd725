import { MAX_PASSCODE_ATTEMPTS } from '../../../domain/passcode';
import {
  hashPasscode,
  matchesPasscodeHash,
} from '../../services/storage/passcodeHash';
import type { Thunk } from '..';
import { exitSession } from './exitSession';
import { getSecurity, updateSecurity } from './security';

interface PasscodeVerification {
  isCorrect: boolean;
  remainingAttempts: number;
}

export function savePasscode(passcode: string): Thunk {
  return async dispatch => {
    const passcodeHash = await hashPasscode(passcode);
    await dispatch(updateSecurity({ passcodeHash, failedPasscodes: 0 }));
  };
}

/** Signs the customer out when the last permitted attempt is wrong. */
export function verifyPasscode(
  passcode: string,
): Thunk<Promise<PasscodeVerification>> {
  return async dispatch => {
    const { passcodeHash, failedPasscodes } = dispatch(getSecurity());
    // Saved before comparing, so that killing the app cannot undo an attempt.
    await dispatch(updateSecurity({ failedPasscodes: failedPasscodes + 1 }));

    if (passcodeHash && (await matchesPasscodeHash(passcode, passcodeHash))) {
      await dispatch(
        updateSecurity({ failedPasscodes: 0, failedBiometrics: 0 }),
      );
      return { isCorrect: true, remainingAttempts: MAX_PASSCODE_ATTEMPTS };
    }
    const remainingAttempts = MAX_PASSCODE_ATTEMPTS - failedPasscodes - 1;
    if (remainingAttempts <= 0) {
      dispatch(exitSession('passcodeAttemptsExceeded'));
    }
    return { isCorrect: false, remainingAttempts };
  };
}
