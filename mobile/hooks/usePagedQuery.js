import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  hasLaterPages,
  refreshPagedQueries,
  trimInactivePagedQueries,
} from '../services/pagedCache';
import { usePullToRefresh } from './usePullToRefresh';

const getItemId = (item) => item.id;

// An item whose sort key changed between two requests can be on both pages.
const flattenPages = (pages, getItemKey) => {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [getItemKey(item), item])).values()];
};

// An automatic refetch would request every loaded page, and move the rows that the user is reading.
const shouldRefetch = (query) => !hasLaterPages(query);

/** Loads a keyset-paged list. `fetchPage({cursor, signal})` resolves to `{items, nextCursor}`. */
export const usePagedQuery = ({ queryKey, fetchPage, getItemKey = getItemId, ...options }) => {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnMount: shouldRefetch,
    refetchOnReconnect: shouldRefetch,
    refetchOnWindowFocus: shouldRefetch,
    ...options,
  });
  const { refresh, isRefreshing } = usePullToRefresh(() =>
    refreshPagedQueries(queryClient, queryKey),
  );

  const queryHash = hashKey(queryKey);
  useEffect(() => trimInactivePagedQueries(queryClient), [queryClient, queryHash]);
  useEffect(() => () => trimInactivePagedQueries(queryClient), [queryClient]);

  const pages = query.data?.pages;
  const items = useMemo(() => flattenPages(pages ?? [], getItemKey), [pages, getItemKey]);

  const loadMore = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  return {
    items,
    firstPage: pages?.[0],
    error: query.error,
    isPending: query.isPending,
    isPaused: query.isPaused,
    isPlaceholderData: query.isPlaceholderData,
    refetch: query.refetch,
    refresh,
    isRefreshing,
    loadMore,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
  };
};
