import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export const pagedQuery = ({ fetchPage, ...options }) => ({
  ...options,
  queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A `{items, nextCursor}` route as one growing list: the query, with `items` and `loadMore`. */
export function usePagedList(options) {
  const query = useInfiniteQuery(pagedQuery(options));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { ...query, items, loadMore };
}
