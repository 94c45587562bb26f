import { refreshPagedQueries } from './pagedCache';
import { CURRENT_USER_QUERY_KEY, RECENT_SEARCHES_QUERY_KEY } from './queryClient';

const OWN_DATA_KEY_PREFIXES = [CURRENT_USER_QUERY_KEY[0], RECENT_SEARCHES_QUERY_KEY[0]];

export const safetyKeys = {
  blocks: ['safety', 'blocks'],
  decisions: ['safety', 'decisions'],
  suspension: ['safety', 'suspension'],
};

/** The ids of a user's content in the cached lists and detail screens. */
export const listCachedContentIds = (queryClient, userId) =>
  queryClient
    .getQueriesData({})
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? data)
    .filter((data) => (data?.author ?? data?.host)?.id === userId)
    .map((data) => data.id);

/**
 * Empties every cached screen, and reloads those that are open. Removing one user's rows would not
 * do: link previews, counts and cover photos do not name their author.
 */
export const resetContentQueries = (queryClient) =>
  queryClient.resetQueries({
    predicate: ({ queryKey }) => !OWN_DATA_KEY_PREFIXES.includes(queryKey[0]),
  });

/** For a change of visibility, which can affect any screen. */
export const refreshAllQueries = (queryClient) => refreshPagedQueries(queryClient, []);
