import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { RECENT_SEARCHES_QUERY_KEY } from '../../../services/queryClient';

const MAX_RECENT_SEARCH_COUNT = 10;

/** Kept in the persisted query cache, which belongs to one session and is deleted at sign-out. */
export const useRecentSearches = () => {
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery({
    queryKey: RECENT_SEARCHES_QUERY_KEY,
    queryFn: skipToken,
  });

  const addRecentSearch = useCallback(
    (searchText) => {
      if (!searchText) return;
      queryClient.setQueryData(RECENT_SEARCHES_QUERY_KEY, (searches = []) =>
        [...new Set([searchText, ...searches])].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
    },
    [queryClient],
  );

  const clearRecentSearches = () => queryClient.setQueryData(RECENT_SEARCHES_QUERY_KEY, []);

  return { recentSearches, addRecentSearch, clearRecentSearches };
};
