import type { EndpointName } from '@ppc/core/contract/index';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isOffline } from './apiError';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A read that finds no connection waits for one. Other failures are shown with Retry.
    queries: { gcTime: CACHE_LIFETIME_MS, retry: (_, error) => isOffline(error), retryDelay: 500 },
    // A write is never queued to happen later, when nobody is watching.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen and marks the rest stale. Gives up waiting if the network drops. */
export function refresh(names?: readonly EndpointName[]): Promise<void> {
  return new Promise((resolve) => {
    const stopWatching = onlineManager.subscribe(() => resolve());
    void queryClient
      .invalidateQueries({
        predicate: ({ queryKey }) => names?.includes(queryKey[0] as EndpointName) ?? true,
      })
      .then(stopWatching)
      .then(resolve);
  });
}
