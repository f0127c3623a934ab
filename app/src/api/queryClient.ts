import { HOUR_MS, SECOND_MS } from '@drehpunkt/domain';
import { QueryClient } from '@tanstack/react-query';

/** `networkMode: 'always'` makes an offline request fail with `offline` instead of pausing without feedback. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 30 * SECOND_MS,
        gcTime: HOUR_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
