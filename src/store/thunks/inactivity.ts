import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/session';
import { MINUTE_MS } from '../../../domain/time';
import type { ElapsedTime } from '../../utils/stopwatch';
import { runInBackground } from '../../utils/errors';
import type { Thunk } from '..';
import { selectIsOnline } from '../slices/connection';
import { lockApp } from '../slices/lock';
import { selectPhase, selectSessionId } from '../slices/session';
import { refreshConnection } from './connection';
import { exitSession } from './exitSession';
import { updateSecurity } from './security';

const BACKGROUND_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Before setup has finished there is no Unlock screen, so the session ends. */
function lockOrEndSession(): Thunk<void> {
  return (dispatch, getState) => {
    if (selectPhase(getState()) === 'active') {
      dispatch(lockApp());
    } else {
      dispatch(exitSession('sessionEnded'));
    }
  };
}

export function lockAfterBackground({
  elapsedMs,
  wasClockSetBack,
}: ElapsedTime): Thunk<void> {
  return (dispatch, getState) => {
    const shouldLock =
      wasClockSetBack || elapsedMs > BACKGROUND_LOCK_TIMEOUT_MS;
    if (shouldLock && selectSessionId(getState())) {
      dispatch(lockOrEndSession());
    }
  };
}

/** Offline the app only locks: signing in again would be impossible. */
export function enforceIdleTimeout({ elapsedMs }: ElapsedTime): Thunk {
  return async (dispatch, getState) => {
    if (elapsedMs < SESSION_IDLE_TIMEOUT_MS) {
      return;
    }
    dispatch(lockOrEndSession());
    await dispatch(refreshConnection());
    if (selectIsOnline(getState())) {
      dispatch(exitSession('sessionEnded'));
    }
  };
}

export function saveLastActiveTime(): Thunk<void> {
  return (dispatch, _getState, { clock }) => {
    runInBackground(
      'updateSecurity',
      dispatch(updateSecurity({ lastActiveAt: clock.getEpochMs() })),
    );
  };
}

/**
 * Returns false offline, where the SDK would queue the heartbeat and send it
 * even after the app has locked.
 */
export function sendHeartbeatIfOnline(sessionId: string): Thunk<boolean> {
  return (_dispatch, getState, { backend }) => {
    const isOnline = selectIsOnline(getState());
    if (isOnline) {
      runInBackground('sendHeartbeat', backend.sendHeartbeat(sessionId));
    }
    return isOnline;
  };
}
