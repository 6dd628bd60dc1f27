import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page, Topic } from '@/data';

interface PagedQueryOptions<ListPage> {
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<ListPage>;
  /** Shows the previous key's items while a new key loads, as a search needs. */
  keepPreviousData?: boolean;
  queryKey: readonly [Topic, ...unknown[]];
}

export type PagedQuery<ListPage extends Page<unknown>> = UseInfiniteQueryResult<
  InfiniteData<ListPage>
> & {
  /** The items of every loaded page. */
  items: ListPage['items'][number][];
};

export function usePagedQuery<ListPage extends Page<unknown>>(
  options: PagedQueryOptions<ListPage>,
): PagedQuery<ListPage> {
  const query = useInfiniteQuery({
    // null, because a persisted undefined is restored as null.
    initialPageParam: null as null | string,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
    queryFn: ({ pageParam, signal }) =>
      options.fetchPage(pageParam ?? undefined, signal),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    queryKey: options.queryKey,
    // A refetch requests every loaded page, so a hidden list waits until it is shown again.
    subscribed: useIsFocused(),
  });
  const { data } = query;

  const items = useMemo(
    () => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  );

  return { ...query, items };
}
