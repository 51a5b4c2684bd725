import type { DeviceSecurity } from '../../services/storage/deviceSecurity';
import type { Thunk } from '..';
import { selectSecurity, setSecurity } from '../slices/session';

export function getSecurity(): Thunk<DeviceSecurity> {
  return (_dispatch, getState) => {
    const security = selectSecurity(getState());
    if (!security) {
      throw new Error('session.security is null: no customer has signed in');
    }
    return security;
  };
}

/** Updates the store at once; resolves when the keychain holds `changes`. */
export function updateSecurity(changes: Partial<DeviceSecurity>): Thunk {
  return (dispatch, _getState, { storage }) => {
    const security = { ...dispatch(getSecurity()), ...changes };
    dispatch(setSecurity(security));
    return storage.security.write(security);
  };
}
