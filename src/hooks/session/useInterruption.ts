import { useEffect, useEffectEvent } from 'react';
import { useClientStore } from '../../store';
import { selectIsForeground } from '../../store/slices/lock';
import { selectSessionId } from '../../store/slices/session';

/** Calls back when the app leaves the foreground or its session ends. */
export function useInterruption(onInterrupt: () => void): void {
  const store = useClientStore();
  const handleInterrupt = useEffectEvent(onInterrupt);

  // A store subscription runs before the ended session unmounts the screen.
  useEffect(() => {
    const isInUse = () =>
      selectIsForeground(store.getState()) &&
      selectSessionId(store.getState()) !== null;
    let wasInUse = isInUse();
    return store.subscribe(() => {
      if (wasInUse && !isInUse()) {
        handleInterrupt();
      }
      wasInUse = isInUse();
    });
  }, [store]);
}
