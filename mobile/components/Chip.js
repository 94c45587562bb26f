import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `onRemove`, a tap removes the chip. With neither handler it is a plain label. */
const Chip = ({ label, icon, isSelected = false, onPress, onRemove, ...touchableProps }) => {
  const { t } = useTranslation();
  const color = isSelected ? 'onPrimary' : 'text';

  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant={isSelected ? 'label' : 'small'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {onRemove && <Icon name="close" size={15} color={color} />}
    </View>
  );
  if (!onPress && !onRemove) return pill;

  return (
    <Touchable
      aria-label={onRemove ? t('common.remove', { name: label }) : label}
      onPress={onRemove ?? onPress}
      style={styles.touchTarget}
      {...touchableProps}
    >
      {pill}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

export default Chip;
