import { SECOND_MS } from '../../../domain/time';
import type { Unsubscribe } from '../../types/subscription';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Firestore closes a listener on its first error; this opens it again. */
export function listenWithRetry(
  openListener: (handleError: (error: Error) => void) => Unsubscribe,
  onError: (error: Error) => void,
): Unsubscribe {
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let closeListener = openListener(handleError);

  function handleError(error: Error) {
    retryTimeout = setTimeout(() => {
      closeListener = openListener(handleError);
    }, RETRY_DELAY_MS);
    onError(error);
  }

  return () => {
    clearTimeout(retryTimeout);
    closeListener();
  };
}
