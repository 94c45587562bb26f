import { MAX_IMAGE_COUNT } from '@guzhi/contract/limits';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { createUploadQueue } from '../services/uploads/createUploadQueue';
import { createAttachedItem, restoreItems, serializeItems } from '../services/uploads/uploadItems';
import { useAdapters } from './useAdapters';
import { useIsOffline } from './useIsOffline';

const joinIds = (items) => items.map((item) => item.id).join();

/**
 * The photos or video of one form. `media` is what the edited content already has, and `draftItems`
 * is an earlier result's `draftItems`. Both are read on mount only.
 */
export const useUploads = ({ draftItems, media, maxImageCount = MAX_IMAGE_COUNT } = {}) => {
  const adapters = useAdapters();
  const isOffline = useIsOffline();
  const [savedItems] = useState(() => (media ?? []).map(createAttachedItem));
  const [queue] = useState(() =>
    createUploadQueue(adapters, draftItems ? restoreItems(draftItems, media ?? []) : savedItems),
  );
  const items = useSyncExternalStore(queue.subscribe, queue.getItems);

  useEffect(() => {
    queue.start();
    return queue.stop;
  }, [queue]);

  useEffect(() => {
    if (!isOffline) queue.retry();
  }, [queue, isOffline]);

  // Memoized by value, so that progress does not rewrite the draft.
  const draftJson = JSON.stringify(serializeItems(items));

  return {
    items,
    maxImageCount,
    draftItems: useMemo(() => JSON.parse(draftJson), [draftJson]),
    isDirty: joinIds(items) !== joinIds(savedItems),
    addFiles: queue.addFiles,
    removeItem: queue.removeItem,
    retry: queue.retry,
    submit: queue.submit,
    replaceMedia: (nextMedia) => queue.replaceItems(nextMedia.map(createAttachedItem)),
    clear: () => queue.replaceItems(savedItems),
  };
};
