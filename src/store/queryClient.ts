import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a timer, can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // A paused mutation would run unprompted when the network returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
