import type { Page } from '@crew-meetup/shared';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedQuery<Answer extends Page<{ id: string }>> {
  /** For `QueryState` and `LastUpdated`. */
  query: UseInfiniteQueryResult<InfiniteData<Answer>>;
  /** Every page so far. An item that moved between pages is listed once. */
  items: Answer['items'];
  /** For what comes beside the items, such as a total. */
  firstPage: Answer | undefined;
  /** For a list's `onEndReached`. */
  loadMore(): void;
}

export function usePagedQuery<Answer extends Page<{ id: string }>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
  { enabled = true, from }: { enabled?: boolean; from?: string } = {},
): PagedQuery<Answer> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? from),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => [
      ...new Map(pages?.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
    ],
    [pages],
  );
  return {
    query,
    items,
    firstPage: pages?.[0],
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}
