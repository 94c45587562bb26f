import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** Looks like an input, and opens a picker. */
const SelectField = ({ label, value, placeholder, icon, error, onPress, ...fieldProps }) => (
  <Field label={label} error={error} {...fieldProps}>
    <Touchable
      aria-label={`${label}, ${value || placeholder}`}
      onPress={onPress}
      style={[styles.box, Boolean(error) && styles.invalid]}
    >
      {icon && <Icon name={icon} color="primary" />}
      <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
        {value || placeholder}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
});

export default SelectField;
