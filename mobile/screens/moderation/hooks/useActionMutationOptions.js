import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createAction } from '../../../services/moderationApi';
import { refreshAllQueries } from '../../../services/safetyCache';
import { showToast } from '../../../utils/toast';

// After `already_resolved` the form must close and the item reload, as after a success.
const sendAction = async ({ targetType, targetId, version }, fields) => {
  try {
    await createAction({ targetType, targetId, version, ...fields });
    return { isApplied: true };
  } catch (error) {
    if (error.code === 'already_resolved') return { isApplied: false };
    throw error;
  }
};

/** The options of a mutation that applies `action` to a queue item. It takes the form's fields. */
export const useActionMutationOptions = (item, action) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return {
    mutationFn: (fields) => sendAction(item, { action, ...fields }),
    onSuccess: ({ isApplied }) => {
      if (isApplied) showToast(t(`moderation.actions.${action}.done`));
      else showToast(t('moderation.conflict'), 'info');
      // The mutation stays pending until the item has reloaded, which prevents a second tap.
      return refreshAllQueries(queryClient);
    },
  };
};
