import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // A paused mutation would run unprompted when the network returns.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
