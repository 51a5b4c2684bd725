import throttle from 'lodash/throttle';
import { createContext, useCallback, useEffect, useMemo } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import {
  useClientStore,
  useStoreDispatch,
  useStoreSelector,
} from '../../store';
import { selectIsForeground, selectIsLocked } from '../../store/slices/lock';
import { selectSessionId } from '../../store/slices/session';
import {
  enforceIdleTimeout,
  saveLastActiveTime,
  sendHeartbeatIfOnline,
} from '../../store/thunks/inactivity';
import { runInBackground } from '../../utils/errors';
import { startStopwatch } from '../../utils/stopwatch';
import { useIsOnline } from '../useIsOnline';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Lets controls report activity that produces no touch event, such as typing. */
export const RecordActivityContext = createContext(() => {});

/** Returns the function to call on each touch, press or keystroke. */
export function useIdleTimeout(): () => void {
  const { clock } = useServices();
  const store = useClientStore();
  const dispatch = useStoreDispatch();
  const sessionId = useStoreSelector(selectSessionId);
  const isLocked = useStoreSelector(selectIsLocked);
  const isForeground = useStoreSelector(selectIsForeground);
  const isOnline = useIsOnline();

  const idleTimer = useMemo(() => {
    if (!sessionId) {
      return null;
    }
    let stopwatch = startStopwatch(clock);
    let wasHeartbeatSkipped = false;
    const sendHeartbeat = () => {
      wasHeartbeatSkipped = !dispatch(sendHeartbeatIfOnline(sessionId));
    };
    const extendSession = throttle(() => {
      dispatch(saveLastActiveTime());
      sendHeartbeat();
    }, HEARTBEAT_INTERVAL_MS);
    return {
      reset() {
        stopwatch = startStopwatch(clock);
        extendSession();
      },
      sendSkippedHeartbeat() {
        if (wasHeartbeatSkipped) {
          sendHeartbeat();
        }
      },
      checkTimeout: () =>
        runInBackground(
          'enforceIdleTimeout',
          dispatch(enforceIdleTimeout(stopwatch.getElapsedTime())),
        ),
      flushHeartbeat: extendSession.flush,
      cancelHeartbeat: extendSession.cancel,
    };
  }, [clock, dispatch, sessionId]);

  useEffect(() => idleTimer?.cancelHeartbeat, [idleTimer]);

  useEffect(() => {
    if (!idleTimer || !isForeground) {
      // A suspended timer would send it on resuming, even if the app is locked.
      idleTimer?.flushHeartbeat();
      return;
    }
    idleTimer.checkTimeout();
    const interval = setInterval(
      idleTimer.checkTimeout,
      IDLE_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [idleTimer, isForeground]);

  // Unlocking counts as activity; touches on the Unlock screen do not.
  useEffect(() => {
    if (!isLocked) {
      idleTimer?.reset();
    }
  }, [idleTimer, isLocked]);

  useEffect(() => {
    if (isOnline && isForeground && !isLocked) {
      idleTimer?.sendSkippedHeartbeat();
    }
  }, [idleTimer, isOnline, isForeground, isLocked]);

  // Reads the store, so that unlocking does not re-render every control.
  return useCallback(() => {
    if (!selectIsLocked(store.getState())) {
      idleTimer?.reset();
    }
  }, [idleTimer, store]);
}
