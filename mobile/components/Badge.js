import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withAlpha } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const TEXT_COLORS = { danger: 'dangerText', purple: 'purpleText', blue: 'blueText' };

const Badge = ({ label, icon, color = 'primary', style }) => {
  const textColor = TEXT_COLORS[color] ?? color;

  return (
    <View style={[styles.badge, { backgroundColor: withAlpha(colors[color], 0.14) }, style]}>
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <AppText variant="caption" color={textColor} style={styles.label} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});

export default Badge;
