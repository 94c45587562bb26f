import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import IconButton from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { getDisplayName } from '../../../utils/users';

/** Only the host passes `onRemove`. */
const AttendeeRow = ({ attendee, position, onRemove }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" align="center" style={styles.position}>
        {position}
      </AppText>
      <View style={styles.attendee}>
        <AuthorRow author={attendee} />
      </View>
      {onRemove && (
        <IconButton
          icon="person-remove-outline"
          color="textSecondary"
          label={t('common.remove', { name: getDisplayName(attendee, t) })}
          onPress={() => onRemove(attendee)}
          requiresWrite
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { minWidth: spacing.lg },
  attendee: { flex: 1 },
});

export default memo(AttendeeRow);
