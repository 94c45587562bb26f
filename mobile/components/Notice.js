import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, withAlpha } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const Notice = ({
  icon = 'information-circle',
  text,
  color = 'amber',
  actionLabel,
  onAction,
  style,
  ...viewProps
}) => (
  <View
    style={[styles.notice, { backgroundColor: withAlpha(colors[color], 0.14) }, style]}
    {...viewProps}
  >
    <Icon name={icon} size={18} color={color} />
    <AppText variant="small" style={styles.text}>
      {text}
    </AppText>
    {actionLabel && (
      <Button
        label={actionLabel}
        variant="ghost"
        size="small"
        onPress={onAction}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '40%', paddingHorizontal: spacing.sm },
});

export default Notice;
