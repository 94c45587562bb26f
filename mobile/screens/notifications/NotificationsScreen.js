import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import NotificationCard from './components/NotificationCard';
import PushPermissionNotice from './components/PushPermissionNotice';
import { useMarkAllRead, useNotifications, useUnreadCount } from './hooks/useNotifications';
import { useOpenNotification } from './hooks/useOpenNotification';

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const query = useNotifications();
  const { data: unreadCount, refetch: refetchUnreadCount } = useUnreadCount();
  const { mutate: markAllRead, isPending } = useMarkAllRead();
  const openNotification = useOpenNotification();

  const renderItem = useCallback(
    ({ item }) => <NotificationCard notification={item} onPress={openNotification} />,
    [openNotification],
  );

  const headerRight = unreadCount > 0 && (
    <IconButton
      icon="checkmark-done"
      color="primary"
      label={t('notifications.markAllRead')}
      onPress={() => markAllRead()}
      isLoading={isPending}
    />
  );

  return (
    <Screen title={t('notifications.title')} headerRight={headerRight}>
      <PagedList
        query={query}
        onRefresh={refetchUnreadCount}
        renderItem={renderItem}
        gap={spacing.sm}
        header={<PushPermissionNotice style={styles.notice} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.xs },
});

export default NotificationsScreen;
