import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../navigation/navigationRef';
import { blockUser } from '../services/safetyApi';
import { listCachedContentIds, resetContentQueries } from '../services/safetyCache';
import { showErrorToast, showToast } from '../utils/toast';

// Screens lower in the stack close too, so that Back does not lead to unavailable content.
const closeScreens = (ids) => {
  const state = navigationRef.getRootState();
  const routes = state.routes.filter((route) => !ids.includes(route.params?.id));
  if (routes.length < state.routes.length)
    navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 });
};

/** The mutation takes a user id. It also closes the screens of that user's profile and content. */
export const useBlockUser = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (userId) => blockUser(userId),
    onSuccess: (_, userId) => {
      closeScreens([userId, ...listCachedContentIds(queryClient, userId)]);
      resetContentQueries(queryClient);
      showToast(t('safety.block.done'));
    },
    onError: (error) => showErrorToast(error),
  });
};
