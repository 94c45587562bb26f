import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { findCachedItem, removeCachedItems, updateCachedItem } from '../services/pagedCache';
import { createQueryClient } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const FIRST_PAGE = { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'after-b' };
const LAST_PAGE = { items: [{ id: 'b' }, { id: 'c' }], nextCursor: null };

let queryClient;
let fetchPage;
let feed;

const getItemIds = () => feed.result.current.items.map((item) => item.id);

beforeEach(async () => {
  queryClient = createQueryClient();
  fetchPage = jest.fn(async ({ cursor }) => (cursor ? LAST_PAGE : FIRST_PAGE));
  feed = renderHook((tag) => usePagedQuery({ queryKey: ['feed', tag], fetchPage }), {
    initialProps: 'housing',
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(feed.result.current.hasNextPage).toBe(true));
  act(() => feed.result.current.loadMore());
  await waitFor(() => expect(feed.result.current.hasNextPage).toBe(false));
  fetchPage.mockClear();
});

test('returns an item that is on two pages once', () => {
  expect(getItemIds()).toEqual(['a', 'b', 'c']);
});

test('loadMore sends no request after the last page', () => {
  act(() => feed.result.current.loadMore());

  expect(fetchPage).not.toHaveBeenCalled();
});

test('refresh requests only the first page', async () => {
  await act(() => feed.result.current.refresh());

  expect(fetchPage.mock.calls.map(([{ cursor }]) => cursor)).toEqual([undefined]);
});

test('drops the later pages when the list unmounts', () => {
  feed.unmount();

  expect(queryClient.getQueryData(['feed', 'housing']).pages).toEqual([FIRST_PAGE]);
});

test('drops the later pages when the query key changes', async () => {
  feed.rerender('jobs');
  await waitFor(() => expect(getItemIds()).toEqual(['a', 'b']));

  expect(queryClient.getQueryData(['feed', 'housing']).pages).toEqual([FIRST_PAGE]);
});

test('findCachedItem skips data without pages under the same key prefix', () => {
  queryClient.setQueryData(['feed', 'detail'], { id: 'c', body: 'detail' });

  expect(findCachedItem(queryClient, ['feed'], 'c')).toEqual({ id: 'c' });
});

test('updateCachedItem keeps the identity of the other items', async () => {
  const [firstItem] = feed.result.current.items;

  updateCachedItem(queryClient, ['feed'], 'c', (item) => ({ ...item, replyCount: 1 }));

  await waitFor(() => expect(feed.result.current.items[2].replyCount).toBe(1));
  expect(feed.result.current.items[0]).toBe(firstItem);
});

test('removeCachedItems removes an item from every page', async () => {
  removeCachedItems(queryClient, ['feed'], (item) => item.id === 'b');

  await waitFor(() => expect(getItemIds()).toEqual(['a', 'c']));
});

test('an invalidated list stays invalidated after a cache update', async () => {
  await queryClient.invalidateQueries({ queryKey: ['feed'], refetchType: 'none' });

  removeCachedItems(queryClient, ['feed'], (item) => item.id === 'b');

  expect(queryClient.getQueryState(['feed', 'housing']).isInvalidated).toBe(true);
});
