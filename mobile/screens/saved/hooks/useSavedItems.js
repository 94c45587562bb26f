import { useQuery } from '@tanstack/react-query';

import { SAVED_ITEMS_QUERY_KEY } from '../../../services/queryClient';
import { getAllSavedItems } from '../../../services/savedItemsApi';

const STALE_TIME_MS = 10 * 60 * 1000;

/** The whole list, newest first. Each save button reads it, so a detail needs no extra request. */
export const useSavedItems = (options) =>
  useQuery({
    queryKey: SAVED_ITEMS_QUERY_KEY,
    queryFn: ({ signal }) => getAllSavedItems({ signal }),
    staleTime: STALE_TIME_MS,
    ...options,
  });
