import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useStoreDispatch, useStoreSelector } from '../../store';
import { setServerReachable } from '../../store/slices/connection';
import { selectSessionId } from '../../store/slices/session';
import { exitSession } from '../../store/thunks/exitSession';

/** Returns to Sign-in when the server ends the session. */
export function useSessionListener(): void {
  const { backend } = useServices();
  const dispatch = useStoreDispatch();
  const sessionId = useStoreSelector(selectSessionId);

  useEffect(() => {
    if (!sessionId) {
      return;
    }
    return backend.watchSession(sessionId, status => {
      if (status === 'ended') {
        dispatch(exitSession('sessionEnded'));
      } else {
        dispatch(setServerReachable(status === 'live'));
      }
    });
  }, [backend, dispatch, sessionId]);
}
