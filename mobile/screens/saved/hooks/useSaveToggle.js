import { useQueryClient } from '@tanstack/react-query';

import { useToggleMutation } from '../../../hooks/useToggleMutation';
import { SAVED_ITEMS_QUERY_KEY } from '../../../services/queryClient';
import { saveItem, unsaveItem } from '../../../services/savedItemsApi';
import { playLightHaptic } from '../../../utils/haptics';
import { useSavedItems } from './useSavedItems';

const LIST_FILTER = { queryKey: SAVED_ITEMS_QUERY_KEY };

/** Returns `toggleSaved`, and `isSaved` as it will be once the last tap is stored. */
export const useSaveToggle = (target) => {
  const queryClient = useQueryClient();
  const { data: isListed = false } = useSavedItems({
    select: (items) => items.some((item) => item.id === target.id),
  });

  const replaceCachedItem = (newItems) =>
    queryClient.setQueryData(
      SAVED_ITEMS_QUERY_KEY,
      (items) => items && [...newItems, ...items.filter((item) => item.id !== target.id)],
    );

  const { pendingIntent, submitIntent } = useToggleMutation({
    scopeId: `save:${target.id}`,
    sendIntent: async ({ shouldSave }) => {
      if (shouldSave) {
        replaceCachedItem([await saveItem(target)]);
      } else {
        await unsaveItem(target);
        replaceCachedItem([]);
      }
    },
    onLastIntentSettled: async (error) => {
      const { data, fetchStatus } = queryClient.getQueryState(SAVED_ITEMS_QUERY_KEY);
      if (error) {
        queryClient.invalidateQueries(LIST_FILTER);
      } else if (!data || fetchStatus === 'fetching') {
        // A load that began before the tap would overwrite it.
        await queryClient.cancelQueries(LIST_FILTER);
        await queryClient.invalidateQueries(LIST_FILTER);
      }
    },
  });

  const isSaved = pendingIntent?.shouldSave ?? isListed;

  const toggleSaved = () => {
    submitIntent({ shouldSave: !isSaved });
    if (!isSaved) playLightHaptic();
  };

  return { isSaved, toggleSaved };
};
