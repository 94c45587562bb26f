import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from './EmptyState';
import ErrorState from './ErrorState';

/** What a query shows in place of its data: the offline state, the error or `skeleton`. */
const QueryFallback = ({ query, skeleton }) => {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
};

export default QueryFallback;
