import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getNotificationType } from '../notificationTypes';
import { useMarkRead } from './useNotifications';

/** Returns `openNotification(notification)`, which also marks it as read. */
export const useOpenNotification = () => {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  return useCallback(
    (notification) => {
      const route = getNotificationType(notification).getRoute(notification);
      if (route) navigation.dispatch(StackActions.push(...route));
      if (!notification.isRead) markRead(notification.id);
    },
    [markRead, navigation],
  );
};
