import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOpenContent } from '../../../hooks/useOpenContent';
import { getNotificationType } from '../notificationTypes';
import { useMarkRead } from './useNotifications';

/** Returns `openNotification(notification)`, which also marks it as read. */
export const useOpenNotification = () => {
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    (notification) => {
      const { route } = getNotificationType(notification);
      if (route) navigation.navigate(route.name, route.params);
      else openContent({ type: notification.targetType, id: notification.targetId });
      if (!notification.isRead) markRead(notification.id);
    },
    [markRead, navigation, openContent],
  );
};
