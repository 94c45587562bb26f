import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useOpenProfile } from '../hooks/useOpenProfile';
import { formatRelativeTime } from '../utils/dates';
import { getDisplayName } from '../utils/users';
import AppText from './AppText';
import Avatar from './Avatar';
import Touchable from './Touchable';

const AVATAR_SIZES = { medium: 40, small: 32 };

/** `badge` follows the name, `detail` follows the time, and `right` ends the row. */
const AuthorRow = ({ author, createdAt, detail, size = 'medium', badge, right }) => {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const caption = [createdAt && formatRelativeTime(createdAt, t), detail]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        onPress={() => openProfile(author)}
        disabled={!author.displayName}
        style={styles.author}
      >
        <Avatar user={author} size={AVATAR_SIZES[size]} />
        <View style={styles.shrinkable}>
          <View style={styles.nameRow}>
            <AppText variant="label" numberOfLines={1} style={styles.shrinkable}>
              {getDisplayName(author, t)}
            </AppText>
            {badge}
          </View>
          {caption !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </View>
      </Touchable>
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  author: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinkable: { flexShrink: 1 },
});

export default AuthorRow;
