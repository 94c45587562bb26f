import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateMe } from '../services/authApi';
import { CURRENT_USER_QUERY_KEY } from '../services/queryClient';

export const useUpdateMe = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: updateMe,
    // Each response replaces the whole user, so updates run one after another.
    scope: { id: 'updateMe' },
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: CURRENT_USER_QUERY_KEY, exact: true });
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    },
  });
};
