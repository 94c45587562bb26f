import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getNotifications, markNotificationsRead } from '../../../services/notificationsApi';
import { refreshPagedQueries, updateCachedItem } from '../../../services/pagedCache';
import { showErrorToast } from '../../../utils/toast';

const ROOT_KEY = ['notifications'];
const LIST_KEY = [...ROOT_KEY, 'list'];
const UNREAD_COUNT_KEY = [...ROOT_KEY, 'unreadCount'];

export const refreshNotifications = async (queryClient) => {
  // Invalidation alone would keep a first load that began before the change.
  await queryClient.cancelQueries({ queryKey: ROOT_KEY });
  await refreshPagedQueries(queryClient, ROOT_KEY);
};

export const useNotifications = () =>
  usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: ({ cursor, signal }) => getNotifications({ cursor }, { signal }),
  });

export const useUnreadCount = () =>
  useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: async ({ signal }) => (await getNotifications({ limit: 1 }, { signal })).unreadCount,
  });

/** A failure is silent: the user is already on the next screen, and the row stays unread. */
export const useMarkRead = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => markNotificationsRead([id]),
    onSuccess: (_, id) => {
      updateCachedItem(queryClient, LIST_KEY, id, (item) => ({ ...item, isRead: true }));
      queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
    },
  });
};

export const useMarkAllRead = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => markNotificationsRead(),
    onSuccess: () => refreshNotifications(queryClient),
    onError: showErrorToast,
  });
};
