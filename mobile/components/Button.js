import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  ghost: 'primary',
  danger: 'dangerText',
};

const Button = ({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}) => {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'subheading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  medium: { minHeight: sizes.input, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.input, borderWidth: 1, borderColor: colors.border },
  ghost: { backgroundColor: colors.transparent },
  danger: { backgroundColor: colors.dangerSoft },
  label: { flexShrink: 1 },
});

export default Button;
