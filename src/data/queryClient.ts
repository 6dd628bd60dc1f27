import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isApiError } from './apiError';
import { invalidateTopics, type Topic } from './topics';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Topics to refetch after the mutation succeeds. */
      invalidates?: readonly Topic[];
    };
    queryMeta: {
      /** `false` keeps the query's data off the disk. */
      persist?: boolean;
    };
  }
}

const RETRY_DELAY_MS = 500;

/** Retries once, and only a failure that is quick and may be transient. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && isApiError(error, 'unreachable');
}

export function createQueryClient(): QueryClient {
  // These codes mean that the cached role or trial state is out of date.
  function refreshAccess(error: Error): void {
    if (isApiError(error, 'forbidden') || isApiError(error, 'trial_expired')) {
      void invalidateTopics(queryClient, ['me']);
    }
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // With networkMode `always`, an offline request fails at once and is never queued.
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        // Data stays available for offline use. The persister bounds what reaches the disk.
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
    },
    mutationCache: new MutationCache({
      onError: refreshAccess,
      onSuccess: (_data, _variables, _context, mutation) => {
        void invalidateTopics(queryClient, mutation.meta?.invalidates ?? []);
      },
    }),
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.queryKey[0] !== 'me') {
          refreshAccess(error);
        }
      },
    }),
  });
  return queryClient;
}
