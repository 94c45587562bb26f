import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import RowSkeleton from './RowSkeleton';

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
      {skeleton ?? (
        <View style={styles.rows}>
          <RowSkeleton />
          <RowSkeleton />
          <RowSkeleton />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.gutter, padding: spacing.md },
});

export default QueryFallback;
