import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isUnavailable } from '../api/ApiError';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server no longer shows must not live on in the cache.
    onError(error, query) {
      if (isUnavailable(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  defaultOptions: {
    // 'always': with no signal a read fails at once and keeps its data, where the default would hang.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failures, error) => failures < 2 && (error.status >= 500 || error.status === 429),
      retryDelay: (failures, error) => error.retryAfterMs ?? 500 * 2 ** failures,
    },
    mutations: { networkMode: 'always' },
  },
});
