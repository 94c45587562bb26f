const createPagedQueryFilter = (queryKey) => ({
  queryKey,
  predicate: (query) => Boolean(query.state.data?.pages),
});

/** Changes cached pages. Unlike setQueriesData, it leaves a stale or invalidated query stale. */
const updatePagedData = (queryClient, filters, updateData) =>
  queryClient
    .getQueryCache()
    .findAll(filters)
    .forEach((query) => query.setState({ data: updateData(query.state.data) }));

const updatePageItems = (queryClient, queryKey, updateItems) =>
  updatePagedData(queryClient, createPagedQueryFilter(queryKey), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  }));

export const hasLaterPages = (query) => query.state.data?.pages?.length > 1;

export const selectFirstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

export const findCachedItem = (queryClient, queryKey, id) =>
  queryClient
    .getQueriesData(createPagedQueryFilter(queryKey))
    .flatMap(([, data]) => data.pages)
    .flatMap((page) => page.items)
    .find((item) => item.id === id);

export const updateCachedItem = (queryClient, queryKey, id, updateItem) =>
  updatePageItems(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === id ? updateItem(item) : item)),
  );

export const removeCachedItems = (queryClient, queryKey, shouldRemove) =>
  updatePageItems(queryClient, queryKey, (items) => items.filter((item) => !shouldRemove(item)));

/** React Query refetches every loaded page in sequence, so the later pages are dropped first. */
export const refreshPagedQueries = (queryClient, queryKey) => {
  updatePagedData(queryClient, createPagedQueryFilter(queryKey), selectFirstPage);
  return queryClient.invalidateQueries({ queryKey });
};

/** Reduces every list that no screen shows to its first page. */
export const trimInactivePagedQueries = (queryClient) =>
  updatePagedData(
    queryClient,
    { predicate: (query) => query.getObserversCount() === 0 && hasLaterPages(query) },
    selectFirstPage,
  );
