import {
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { isRefusal } from '../../domain/refusals';

// The default, a timer, can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

/** `onError` receives the final failure of every query and mutation. */
export function createQueryClient(
  onError?: (error: Error) => void,
): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { retry: false },
      // A paused mutation would run unprompted when the network returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Use in place of `retry: true`, which would hide `sessionEnded` from `onError`. */
export function retryUnlessSessionEnded(
  _failureCount: number,
  error: Error,
): boolean {
  return !isRefusal(error, 'sessionEnded');
}
