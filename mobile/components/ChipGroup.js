import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import Chip from './Chip';
import Field from './Field';

/**
 * Wrapping chips. With `isMultiple`, `value` is an array. Otherwise it is one value, which a second
 * tap clears to null unless `isRequired`.
 */
const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isMultiple = false,
  isRequired = false,
  ...fieldProps
}) => {
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  const getNextValue = (option) => {
    if (!isSelected(option)) return isMultiple ? [...value, option.value] : option.value;
    if (isMultiple) return value.filter((selectedValue) => selectedValue !== option.value);
    return isRequired ? value : null;
  };

  return (
    <Field label={label} {...fieldProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected(option)}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected(option)}
            onPress={() => onChange(getNextValue(option))}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default ChipGroup;
