import type { Backend } from '../../../src/services/backend';
import type { Unsubscribe } from '../../../src/types/subscription';

declare global {
  interface Window {
    /** Undefined on any page other than the app's. */
    closeListeners?(): Promise<void>;
  }
}

/** Returns `backend` with a function that closes all of its open listeners. */
export function withClosableListeners(
  backend: Backend,
): Backend & { closeListeners(): Promise<void> } {
  const unsubscribes = new Set<Unsubscribe>();

  function trackListener(unsubscribe: Unsubscribe): Unsubscribe {
    unsubscribes.add(unsubscribe);
    return () => {
      unsubscribes.delete(unsubscribe);
      unsubscribe();
    };
  }

  return {
    ...backend,
    watchSession: (...args) => trackListener(backend.watchSession(...args)),
    watchDocuments: (...args) => trackListener(backend.watchDocuments(...args)),
    async closeListeners() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      // The stream is ordered, so this read is refused only after the removals.
      await Promise.allSettled([
        backend.fetchDocuments({ collection: 'users', userId: 'nobody' }),
      ]);
    },
  };
}
