import type { Credentials } from '../../../domain/session';
import {
  type DeviceSecurity,
  NO_PASSCODE,
} from '../../services/storage/deviceSecurity';
import { runInBackground } from '../../utils/errors';
import type { Thunk } from '..';
import { unlockApp } from '../slices/lock';
import { selectSecurity, setPhase, setSecurity } from '../slices/session';
import { clearLocalCopies } from './clearLocalCopies';

export function signIn(credentials: Credentials, code?: string): Thunk {
  return async (dispatch, getState, { backend, clock, storage }) => {
    const { customToken, ...identity } = await backend.call('signIn', {
      ...credentials,
      deviceSecret: await storage.getDeviceSecret(),
      ...(code && { code }),
    });
    const previous = selectSecurity(getState());
    const isSameCustomer = previous?.userId === identity.userId;
    if (previous && !isSameCustomer) {
      // A copy that this fails to delete opens only for `previous.userId`.
      runInBackground(
        'clearLocalCopies',
        dispatch(clearLocalCopies(previous.userId)),
      );
    }
    await backend.signInWithToken(customToken);

    const security: DeviceSecurity = {
      ...(isSameCustomer ? previous : NO_PASSCODE),
      ...identity,
      formatVersion: 1,
      lastActiveAt: clock.getEpochMs(),
      failedPasscodes: 0,
      failedBiometrics: 0,
    };
    await storage.security.write(security);
    dispatch(setSecurity(security));
    dispatch(unlockApp());
    dispatch(setPhase(security.passcodeHash ? 'active' : 'passcodeSetup'));
  };
}
