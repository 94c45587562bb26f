import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useUnreadCount } from '../hooks/useNotifications';

const NotificationBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unreadCount } = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={t(unreadCount ? 'notifications.bellLabel' : 'notifications.title', { unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};

export default NotificationBell;
