import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import LinkedText from '../../../components/LinkedText';
import { colors, spacing } from '../../../constants/theme';
import { formatRelativeTime } from '../../../utils/dates';
import { useAnnouncements } from '../hooks/useEventQueries';

const Announcements = ({ eventId }) => {
  const { t } = useTranslation();
  const { items, error, refetch, hasNextPage, isFetchingNextPage, loadMore } =
    useAnnouncements(eventId);
  if (items.length === 0) return <ErrorNotice error={error} onRetry={refetch} />;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="megaphone" size={16} color="amber" />
        <AppText role="heading" variant="label" color="amber">
          {t('events.announcements.title')}
        </AppText>
      </View>
      {items.map(({ id, text, createdAt }) => (
        <View key={id}>
          <LinkedText text={text} />
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(createdAt, t)}
          </AppText>
        </View>
      ))}
      {hasNextPage && (
        <Button
          label={t('events.announcements.showEarlier')}
          variant="ghost"
          size="small"
          isLoading={isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderColor: colors.transparent, backgroundColor: colors.warningSoft },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default Announcements;
