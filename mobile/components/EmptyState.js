import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import FadeIn from './FadeIn';
import Icon from './Icon';

const EmptyState = ({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  requiresWrite,
  style,
  children,
}) => (
  <FadeIn style={[styles.container, style]}>
    <View style={styles.circle}>
      <Icon name={icon} size={60} color="primary" />
    </View>
    <AppText role="heading" variant="heading" align="center">
      {title}
    </AppText>
    {message && (
      <AppText variant="small" color="textSecondary" align="center">
        {message}
      </AppText>
    )}
    {actionLabel && (
      <Button
        label={actionLabel}
        onPress={onAction}
        requiresWrite={requiresWrite}
        style={styles.action}
      />
    )}
    {children}
  </FadeIn>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  action: { marginTop: spacing.md },
});

export default EmptyState;
