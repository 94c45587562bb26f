import { partialMatchKey } from '@tanstack/react-query';

import {
  CURRENT_USER_QUERY_KEY,
  RECENT_SEARCHES_QUERY_KEY,
  SAVED_ITEMS_QUERY_KEY,
} from './queryClient';

// More would leave no room for the feeds in the persisted cache.
const MAX_OFFLINE_ITEM_COUNT = 50;

// No screen can be drawn without the current user, so that query is kept before all others.
const ESSENTIAL_QUERY_KEYS = [
  CURRENT_USER_QUERY_KEY,
  RECENT_SEARCHES_QUERY_KEY,
  SAVED_ITEMS_QUERY_KEY,
];

/** The saved items whose details are kept on the device. */
export const listOfflineItems = (savedItems) =>
  savedItems.filter((item) => item.isAvailable).slice(0, MAX_OFFLINE_ITEM_COUNT);

/** Orders queries for persistence: essential ones, those of saved items, then the newest. */
export const sortByPriority = (queries) => {
  const findQueries = (queryKey) =>
    queries.filter((query) => partialMatchKey(query.queryKey, queryKey));
  const findItemQueries = ({ id }) => queries.filter((query) => query.queryHash.includes(id));
  const savedItems = findQueries(SAVED_ITEMS_QUERY_KEY).flatMap((query) => query.state.data);

  return [
    ...new Set([
      ...ESSENTIAL_QUERY_KEYS.flatMap(findQueries),
      ...listOfflineItems(savedItems).flatMap(findItemQueries),
      ...[...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt),
    ]),
  ];
};
