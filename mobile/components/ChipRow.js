import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import Chip from './Chip';

/** A filter that scrolls sideways, with exactly one option selected. */
const ChipRow = ({ label, options, value, onChange, style }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={styles.content}
  >
    {options.map((option) => (
      <Chip
        key={JSON.stringify(option.value)}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});

export default ChipRow;
