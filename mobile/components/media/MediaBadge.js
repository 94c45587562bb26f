import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A label in the bottom right corner of a picture. */
const MediaBadge = ({ icon, label }) => (
  <View style={styles.badge}>
    {icon && <Icon name={icon} size={13} />}
    <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});

export default MediaBadge;
