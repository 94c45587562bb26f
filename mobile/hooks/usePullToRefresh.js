import { useState } from 'react';

import { useIsOffline } from './useIsOffline';

/** Tracks a refetch that the user asked for. Background refetches show no spinner. */
export const usePullToRefresh = (refetch) => {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOffline = useIsOffline();

  const trackRefetch = async () => {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  };

  // An offline refetch stays pending until the device reconnects.
  return { refresh: trackRefetch, isRefreshing: isRefetching && !isOffline };
};
