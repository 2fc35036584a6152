import { QueryClient } from '@tanstack/react-query';

/**
 * All data is local, so nothing waits for a connection.
 * An unused result is dropped at once, so that no screen or form starts from outdated data.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
