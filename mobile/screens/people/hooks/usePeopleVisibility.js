import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateMe } from '../../../hooks/useUpdateMe';
import { refreshPagedQueries } from '../../../services/pagedCache';
import { showErrorToast } from '../../../utils/toast';
import { peopleKeys } from './peopleCache';
import { useShareLocation } from './useShareLocation';

export const usePeopleVisibility = () => {
  const { visibleInPeople, approxLat } = useCurrentUser();
  const queryClient = useQueryClient();
  const { mutateAsync: updateMe } = useUpdateMe();
  const { mutate: shareLocation, isPending: isLocating } = useShareLocation();

  const {
    mutate,
    isPending,
    variables: pendingValue,
  } = useMutation({
    mutationFn: (isVisible) => updateMe({ visibleInPeople: isVisible }),
    onSuccess: (user) => {
      refreshPagedQueries(queryClient, peopleKeys.all);
      if (user.visibleInPeople) shareLocation({ isOptIn: true });
    },
    onError: showErrorToast,
  });

  return {
    isVisible: isPending ? pendingValue : visibleInPeople,
    hasCell: approxLat !== null,
    setVisibility: mutate,
    isSaving: isPending,
    updateLocation: () => shareLocation({ isOptIn: false }),
    isLocating,
  };
};
