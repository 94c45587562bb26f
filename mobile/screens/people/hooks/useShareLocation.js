import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useAdapters';
import { refreshPagedQueries } from '../../../services/pagedCache';
import { updateLocation } from '../../../services/peopleApi';
import { CURRENT_USER_QUERY_KEY } from '../../../services/queryClient';
import { showErrorToast, showToast } from '../../../utils/toast';
import { peopleKeys } from './peopleCache';

/** The only sender of a member's position for People. Its `mutate` takes `{isOptIn}`. */
export const useShareLocation = () => {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const queryClient = useQueryClient();

  const shareLocation = async ({ isOptIn }) => {
    const { status, ...position } = await location.getCurrentPosition({
      shouldRequestPermission: true,
    });
    if (status !== 'granted') {
      showToast(t(isOptIn ? 'people.location.notShared' : `location.failures.${status}`), 'info');
      return;
    }

    const { approxLat, approxLng } = await updateLocation(position);
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, (user) => ({ ...user, approxLat, approxLng }));
    refreshPagedQueries(queryClient, peopleKeys.all);
    if (approxLat === null) showToast(t('people.location.farFromCity'), 'info');
    else showToast(t('people.location.updated'));
  };

  return useMutation({ mutationFn: shareLocation, onError: showErrorToast });
};
