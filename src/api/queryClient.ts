import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { DataTopic } from '../../contract/events';
import { RequestError } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [DataTopic, ...unknown[]];
  }
}

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Cached data covers for a missing network, never for revoked access or removed content.
    onError: (error, query) => {
      const isDenied =
        error instanceof RequestError && (error.status === 403 || error.status === 404);
      if (!isDenied) return;
      query.setState({ data: undefined });
      if (query.queryKey[0] !== 'account') void invalidateTopics(['account']);
    },
  }),
  defaultOptions: {
    // The default network mode would queue offline writes and send them later.
    mutations: { networkMode: 'always', gcTime: 0 },
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_TIME_MS,
    },
  },
});

export function invalidateTopics(topics: readonly DataTopic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.includes(queryKey[0]),
  });
}
