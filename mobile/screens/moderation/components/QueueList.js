import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import PostCardSkeleton from '../../forum/components/PostCardSkeleton';
import { getTargetId, useQueue } from '../hooks/useModeration';
import QueueCounters from './QueueCounters';
import QueueItemCard from './QueueItemCard';

const renderItem = ({ item }) => <QueueItemCard item={item} />;

const QueueList = () => {
  const { t } = useTranslation();
  const query = useQueue();

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      keyExtractor={getTargetId}
      SkeletonComponent={PostCardSkeleton}
      header={query.firstPage && <QueueCounters counts={query.firstPage.counts} />}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
        />
      }
    />
  );
};

export default QueueList;
