import throttle from 'lodash/throttle';
import { createContext, useEffect, useMemo } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useStoreDispatch, useStoreSelector } from '../../store';
import { selectIsForeground, selectIsLocked } from '../../store/slices/lock';
import { selectSessionId } from '../../store/slices/session';
import {
  enforceIdleTimeout,
  extendSession,
} from '../../store/thunks/inactivity';
import { runInBackground } from '../../utils/errors';
import { startStopwatch } from '../../utils/stopwatch';

const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Lets text fields report typing, which produces no touch event. */
export const RecordActivityContext = createContext(() => {});

/** Returns the function to call on each touch or keystroke. */
export function useIdleTimeout(): () => void {
  const { clock } = useServices();
  const dispatch = useStoreDispatch();
  const sessionId = useStoreSelector(selectSessionId);
  const isLocked = useStoreSelector(selectIsLocked);
  const isForeground = useStoreSelector(selectIsForeground);

  const idleTimer = useMemo(() => {
    if (!sessionId) {
      return null;
    }
    let stopwatch = startStopwatch(clock);
    const sendHeartbeat = throttle(
      () => dispatch(extendSession(sessionId)),
      HEARTBEAT_INTERVAL_MS,
    );
    return {
      reset() {
        stopwatch = startStopwatch(clock);
        sendHeartbeat();
      },
      checkTimeout: () =>
        runInBackground(
          'enforceIdleTimeout',
          dispatch(enforceIdleTimeout(stopwatch.getElapsedTime())),
        ),
      flushHeartbeat: sendHeartbeat.flush,
      cancelHeartbeat: sendHeartbeat.cancel,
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

  return useMemo(
    () => (idleTimer && !isLocked ? idleTimer.reset : () => {}),
    [idleTimer, isLocked],
  );
}
