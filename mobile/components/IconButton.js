import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

/** `variant` is `plain`, `filled`, `overlay` (on a photo) or `primary`. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  size = 22,
  badgeCount = 0,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    aria-busy={isLoading}
    disabled={disabled || isLoading}
    style={[styles.button, styles[variant], style]}
    {...touchableProps}
  >
    {isLoading ? (
      <ActivityIndicator color={colors[color]} aria-hidden />
    ) : (
      <Icon name={icon} size={size} color={color} />
    )}
    {badgeCount > 0 && (
      <View style={styles.badge}>
        <AppText variant="caption" color="black" style={styles.badgeText} allowFontScaling={false}>
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </AppText>
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: { backgroundColor: colors.transparent },
  filled: { backgroundColor: colors.input },
  overlay: { backgroundColor: colors.scrim },
  primary: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.coral,
  },
  badgeText: { fontWeight: '700' },
});

export default IconButton;
