import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import config from '../config';
import { sortByPriority } from './cachePriority';
import { selectFirstPage } from './pagedCache';

// Android cannot read an AsyncStorage row over 2 MB, and a UTF-16 unit takes at most 3 bytes there.
const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHE_AGE_MS = 28 * 24 * 60 * 60 * 1000;
const TOKEN_SUFFIX_LENGTH = 6;

// The library's default drops a query whose last refetch failed, which is when its data is needed.
const shouldDehydrateQuery = ({ state, meta }) =>
  state.data !== undefined && state.error?.status !== 404 && !meta?.isTransient;

const reduceQuery = ({ queryKey, queryHash, queryType, state }) => ({
  queryKey,
  queryHash,
  queryType,
  state: {
    ...state,
    data: state.data?.pages ? selectFirstPage(state.data) : state.data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    // A restored query is drawn at once and then refetched, however recent it is.
    isInvalidated: true,
  },
});

const selectQueriesWithinLimit = (queries) => {
  const candidates = sortByPriority(queries).map(reduceQuery);
  const selectedQueries = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) break;
    selectedQueries.push(query);
    totalLength += length;
  }
  return selectedQueries;
};

const serializeCache = ({ clientState, ...metadata }) =>
  JSON.stringify({
    ...metadata,
    clientState: { mutations: [], queries: selectQueriesWithinLimit(clientState.queries) },
  });

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'guzhi.queryCache',
  serialize: serializeCache,
});

/** A cache that another session or app version wrote has another `buster`, and is discarded. */
export const createPersistOptions = (token) => ({
  persister,
  buster: `${config.appVersion}:${token.slice(-TOKEN_SUFFIX_LENGTH)}`,
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: { shouldDehydrateQuery },
});

export const clearPersistedCache = () => persister.removeClient();
