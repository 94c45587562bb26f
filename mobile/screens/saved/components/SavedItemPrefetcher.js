import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '../../../hooks/useIsOffline';
import { listOfflineItems } from '../../../services/cachePriority';
import { useSavedItems } from '../hooks/useSavedItems';
import { prefetchDetail } from '../prefetchDetail';

/** Makes saved items readable offline, also those that were saved on another device. */
const SavedItemPrefetcher = () => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { data: items } = useSavedItems({ select: listOfflineItems });

  useEffect(() => {
    if (!items || isOffline) return undefined;
    let isCancelled = false;
    const prefetchItems = async () => {
      // One at a time, to leave bandwidth for the open screen. The next run retries a failure.
      for (const item of items) {
        if (!isCancelled) await prefetchDetail(queryClient, item).catch(noop);
      }
    };
    prefetchItems();
    return () => {
      isCancelled = true;
    };
  }, [isOffline, items, queryClient]);

  return null;
};

export default SavedItemPrefetcher;
