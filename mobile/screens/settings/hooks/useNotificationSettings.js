import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../../../services/notificationsApi';
import { showErrorToast } from '../../../utils/toast';

const QUERY_KEY = ['notificationSettings'];

/** `saveSwitch({kind, channel, isOn})` moves the switch at once, and back if the request fails. */
export const useNotificationSettings = () => {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: getNotificationSettings });

  const setCachedSwitch = ({ kind, channel, isOn }) =>
    queryClient.setQueryData(QUERY_KEY, (settings) => ({
      ...settings,
      [kind]: { ...settings[kind], [channel]: isOn },
    }));

  const { mutate: saveSwitch } = useMutation({
    scope: { id: 'notificationSettings' },
    mutationFn: ({ kind, channel, isOn }) =>
      updateNotificationSettings({ [kind]: { [channel]: isOn } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      setCachedSwitch(change);
    },
    onError: (error, change) => {
      setCachedSwitch({ ...change, isOn: !change.isOn });
      showErrorToast(error);
      // A request that timed out may have been stored.
      queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });

  return { query, saveSwitch };
};
