import type { Page } from '@hqms/domain/records';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal, useIsOnline, useReadState, useWorkspace, type ListRead } from './core';

/** A paged GET whose rows are not records, so the queue is not laid over them. Cached for offline use. */
export function usePages<T, P extends Page<T> = Page<T>>(
  path: string,
  params: object = {},
): ListRead<T> & { first: P | undefined } {
  const { reads } = useWorkspace();
  const query = useInfiniteQuery(
    {
      queryKey: ['pages', path, params],
      queryFn: ({ pageParam }) => reads.ask<P>(path, { ...params, cursor: pageParam || undefined }),
      initialPageParam: '',
      getNextPageParam: (page) => page.value.nextCursor,
    },
    reads.queries,
  );
  const pages = isRefusal(query.error, 'forbidden', 'notFound') ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.value.items) ?? [], [pages]);
  const hasMore = useIsOnline() && query.hasNextPage;
  return {
    ...useReadState(query, pages !== undefined, true),
    first: pages?.[0]?.value,
    items,
    hasMore,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void (hasMore && query.fetchNextPage({ cancelRefetch: false })),
  };
}
