import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppRefreshControl from '../../components/AppRefreshControl';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import PostCardSkeleton from '../forum/components/PostCardSkeleton';
import QueueItemCard from './components/QueueItemCard';
import { useQueueItem } from './hooks/useModeration';

/** One target, opened from its menu, the log or a notification. It need not be in the queue. */
const ModerationItemScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useQueueItem(route.params);
  const { refresh, isRefreshing } = usePullToRefresh(query.refetch);

  return (
    <Screen title={t('moderation.menuAction')}>
      <ScrollView
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        <QueryView query={query} skeleton={<PostCardSkeleton />}>
          {(item) => <QueueItemCard item={item} />}
        </QueryView>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
});

export default ModerationItemScreen;
