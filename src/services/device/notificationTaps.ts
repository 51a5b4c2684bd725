import type { Unsubscribe } from '../../types/subscription';

type TapListener = (notificationId: string) => void;

/** Buffers the latest tap while there is no listener, and delivers it once. */
export function createTapEmitter() {
  const listeners = new Set<TapListener>();
  let pendingNotificationId: string | null = null;

  function emitTap(notificationId: string): void {
    pendingNotificationId = listeners.size === 0 ? notificationId : null;
    [...listeners].forEach(listener => listener(notificationId));
  }

  function watchTaps(onTap: TapListener): Unsubscribe {
    listeners.add(onTap);
    if (pendingNotificationId !== null) {
      emitTap(pendingNotificationId);
    }
    return () => {
      listeners.delete(onTap);
    };
  }

  return { emitTap, watchTaps };
}
