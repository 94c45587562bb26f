import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { removeCachedItems } from '../../../services/pagedCache';
import { getBlocks, unblockUser } from '../../../services/safetyApi';
import { refreshAllQueries, safetyKeys } from '../../../services/safetyCache';
import { showErrorToast, showToast } from '../../../utils/toast';

export const useBlocks = () =>
  usePagedQuery({
    queryKey: safetyKeys.blocks,
    fetchPage: ({ cursor, signal }) => getBlocks({ cursor }, { signal }),
  });

export const useUnblockUser = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (userId) => unblockUser(userId),
    onSuccess: (_, userId) => {
      removeCachedItems(queryClient, safetyKeys.blocks, (user) => user.id === userId);
      refreshAllQueries(queryClient);
      showToast(t('safety.blocks.unblocked'));
    },
    onError: (error) => showErrorToast(error),
  });
};
