import type { Unsubscribe } from '../types/subscription';

export interface ListenerPool {
  /** Opens the listener for its first consumer, and closes it after the last. */
  acquire(name: string, openListener: () => Unsubscribe): Unsubscribe;
}

export function createListenerPool(): ListenerPool {
  const listeners = new Map<
    string,
    { consumerCount: number; close: Unsubscribe }
  >();
  return {
    acquire(name, openListener) {
      const listener = listeners.get(name) ?? {
        consumerCount: 0,
        close: openListener(),
      };
      listeners.set(name, listener);
      listener.consumerCount += 1;
      return () => {
        listener.consumerCount -= 1;
        if (listener.consumerCount === 0) {
          listeners.delete(name);
          listener.close();
        }
      };
    },
  };
}
