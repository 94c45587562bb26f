import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Badge from '../../../components/Badge';
import { colors, spacing } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';

const AuthorRecord = ({ author, record }) => {
  const { t } = useTranslation();
  const { status, joinedAt, reportCount, hideCount, suspensionCount } = record;

  return (
    <View style={styles.record}>
      <AuthorRow
        author={author}
        size="small"
        detail={t('moderation.item.joined', { date: formatDate(joinedAt, t) })}
        badge={
          status === 'suspended' && <Badge color="danger" label={t('moderation.item.suspended')} />
        }
      />
      <AppText
        variant="caption"
        color={hideCount + suspensionCount > 0 ? 'amber' : 'textSecondary'}
      >
        {t('moderation.item.record', { reportCount, hideCount, suspensionCount })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  record: {
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

export default AuthorRecord;
