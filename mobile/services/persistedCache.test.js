import { Buffer } from 'node:buffer';

import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { readDeviceStorage } from '../test/deviceStorage';
import { ApiError } from './ApiError';
import { clearPersistedCache, createPersistOptions } from './persistedCache';
import { createQueryClient, CURRENT_USER_QUERY_KEY } from './queryClient';

const TOKEN = 'token-of-the-first-session';
const DAY_MS = 24 * 60 * 60 * 1000;

let queryClient;

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  queryClient = createQueryClient();
});

const startSave = () => persistQueryClientSave({ queryClient, ...createPersistOptions(TOKEN) });

const saveCache = () => Promise.all([startSave(), jest.runAllTimersAsync()]);

const restoreCache = async (token = TOKEN) => {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(token) });
  return restoredClient;
};

const readRestoredData = async (queryKey, token) =>
  (await restoreCache(token)).getQueryData(queryKey);

const failRefetch = (queryKey, error) =>
  queryClient.prefetchQuery({ queryKey, staleTime: 0, queryFn: () => Promise.reject(error) });

describe('with 1,000 cached posts of 5,000 Chinese characters', () => {
  beforeEach(async () => {
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, { id: 'user' }, { updatedAt: 1 });
    for (let index = 0; index < 1000; index += 1) {
      queryClient.setQueryData(['post', index], '租'.repeat(5000), { updatedAt: 2 + index });
    }
    await saveCache();
  });

  test('stores under 2 MB', async () => {
    expect(Buffer.byteLength(await readDeviceStorage())).toBeLessThan(2_000_000);
  });

  test('keeps the newest queries', async () => {
    expect(await readRestoredData(['post', 999])).toBeDefined();
    expect(await readRestoredData(['post', 0])).toBeUndefined();
  });

  test('keeps the current user although that query is the oldest', async () => {
    expect(await readRestoredData(CURRENT_USER_QUERY_KEY)).toEqual({ id: 'user' });
  });
});

test('stores only the first page of a list', async () => {
  queryClient.setQueryData(['feed'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  await saveCache();

  expect(await readRestoredData(['feed'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('does not store a transient query', async () => {
  const meta = { isTransient: true };
  await queryClient.prefetchQuery({ queryKey: ['search'], queryFn: () => 'results', meta });

  await saveCache();

  expect(await readRestoredData(['search'])).toBeUndefined();
});

describe('with one cached post', () => {
  beforeEach(() => {
    queryClient.setQueryData(['post'], 'body');
  });

  test('keeps the post after a refetch timed out', async () => {
    await failRefetch(['post'], new ApiError({ code: 'timeout' }));

    await saveCache();

    expect(await readRestoredData(['post'])).toBe('body');
  });

  test('drops the post after a refetch returned 404', async () => {
    await failRefetch(['post'], new ApiError({ code: 'not_found', status: 404 }));

    await saveCache();

    expect(await readRestoredData(['post'])).toBeUndefined();
  });

  test.each([
    [27, 'body'],
    [29, undefined],
  ])('after %i days restores %s', async (dayCount, expectedData) => {
    await saveCache();

    jest.advanceTimersByTime(dayCount * DAY_MS);

    expect(await readRestoredData(['post'])).toBe(expectedData);
  });

  test('restores nothing for another token', async () => {
    await saveCache();

    expect(await readRestoredData(['post'], 'another-token')).toBeUndefined();
  });

  test('clearPersistedCache cancels a throttled save', async () => {
    await saveCache();
    const throttledSave = startSave();

    await clearPersistedCache();
    await Promise.all([throttledSave, jest.runAllTimersAsync()]);

    expect(await readDeviceStorage()).toBe('');
  });
});
