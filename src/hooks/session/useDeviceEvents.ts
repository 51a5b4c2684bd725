import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useStoreDispatch } from '../../store';
import { setHasNetwork } from '../../store/slices/connection';
import { setVisibility } from '../../store/slices/lock';
import { refreshConnection } from '../../store/thunks/connection';
import { lockAfterBackground } from '../../store/thunks/inactivity';
import { runInBackground } from '../../utils/errors';
import { startStopwatch, type Stopwatch } from '../../utils/stopwatch';
import { useIsOnline } from '../useIsOnline';

/** Feeds connectivity and app visibility into the store. */
export function useDeviceEvents(): void {
  const { clock, lifecycle, network } = useServices();
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(
    () =>
      network.watchConnection(isConnected =>
        dispatch(setHasNetwork(isConnected)),
      ),
    [network, dispatch],
  );

  useEffect(() => {
    let backgroundStopwatch: Stopwatch | null = null;
    return lifecycle.watchVisibility(visibility => {
      if (visibility !== 'active') {
        backgroundStopwatch ??= startStopwatch(clock);
      } else if (backgroundStopwatch) {
        // Locks before the cover is removed, so that no frame shows balances.
        dispatch(lockAfterBackground(backgroundStopwatch.getElapsedTime()));
        backgroundStopwatch = null;
        runInBackground('refreshConnection', dispatch(refreshConnection()));
      }
      dispatch(setVisibility(visibility));
      focusManager.setFocused(visibility === 'active');
    });
  }, [clock, lifecycle, dispatch]);
}
