import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  left,
  right,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress),
  style,
  ...touchableProps
}) => {
  const content = (
    <>
      {left}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={18} color={isDestructive ? 'dangerText' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText color={isDestructive ? 'dangerText' : 'text'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
  destructiveTile: { backgroundColor: colors.dangerSoft },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});

export default ListRow;
