import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../constants/theme';
import ErrorNotice from './ErrorNotice';

const PagedListFooter = ({ query }) => {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;

  return <ErrorNotice error={query.error} onRetry={query.loadMore} style={styles.footer} />;
};

const styles = StyleSheet.create({
  footer: { marginVertical: spacing.md },
});

export default PagedListFooter;
