import { DAY_MS } from '@lotkeeper/core';
import { QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

/** Asks again for what is on show, and marks the rest to be asked for when it next shows. */
export const reloadEverything = () => void queryClient.invalidateQueries();

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // With this, `isStale` means exactly "doubted since it was loaded", which the fee check shows.
      staleTime: Infinity,
      gcTime: CACHE_LIFETIME_MS,
      refetchOnMount: 'always',
      retry: false,
      networkMode: 'always',
    },
    // Nothing is queued for later, and a finished write keeps no password in memory.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
