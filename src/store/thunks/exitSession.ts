import {
  type DeviceSecurity,
  NO_PASSCODE,
} from '../../services/storage/deviceSecurity';
import { runInBackground } from '../../utils/errors';
import type { Thunk } from '..';
import { type ExitReason, returnToSignIn } from '../slices/session';
import { clearLocalCopies } from './clearLocalCopies';
import { getSecurity, updateSecurity } from './security';

const SECURITY_CHANGES: Record<ExitReason, Partial<DeviceSecurity>> = {
  sessionEnded: {},
  signedOut: { username: null },
  passcodeAttemptsExceeded: { username: null, ...NO_PASSCODE },
  passcodeForgotten: { username: null, ...NO_PASSCODE },
};

/** The steps are independent, so that one failure skips none of the others. */
export function exitSession(reason: ExitReason): Thunk<void> {
  return (dispatch, _getState, { backend }) => {
    const { userId, sessionId } = dispatch(getSecurity());
    if (sessionId === null) {
      return;
    }
    runInBackground('deleteTokens', backend.deleteTokens());
    runInBackground(
      'updateSecurity',
      dispatch(
        updateSecurity({ sessionId: null, ...SECURITY_CHANGES[reason] }),
      ),
    );
    dispatch(returnToSignIn(reason));
    if (reason !== 'sessionEnded') {
      runInBackground('clearLocalCopies', dispatch(clearLocalCopies(userId)));
    }
    // If this fails offline, the idle timeout ends the session on the server.
    runInBackground('endSession', backend.call('endSession', { sessionId }));
  };
}
