import type { Thunk } from '..';
import { selectSessionId, setPhase } from '../slices/session';

/** The session can end while a setup step awaits the keychain or a prompt. */
function advanceSetup(phase: 'biometricOffer' | 'active'): Thunk<void> {
  return (dispatch, getState) => {
    if (selectSessionId(getState())) {
      dispatch(setPhase(phase));
    }
  };
}

export function finishPasscodeSetup(): Thunk {
  return async (dispatch, _getState, { biometrics }) => {
    const biometryType = await biometrics.getEnrolledType();
    dispatch(advanceSetup(biometryType ? 'biometricOffer' : 'active'));
  };
}

export function finishBiometricOffer(): Thunk<void> {
  return advanceSetup('active');
}
