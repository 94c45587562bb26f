import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { useLog } from '../hooks/useModeration';
import LogEntryCard from './LogEntryCard';

const renderItem = ({ item }) => <LogEntryCard entry={item} />;

const LogList = () => {
  const { t } = useTranslation();
  const query = useLog();

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
};

export default LogList;
