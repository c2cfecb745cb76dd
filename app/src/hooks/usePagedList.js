import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** A `{items, nextCursor}` route as one growing list: the query, with `items` and `loadMore`. */
export function usePagedList({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { ...query, items, loadMore };
}
