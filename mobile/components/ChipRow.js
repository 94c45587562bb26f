import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import Chip from './Chip';

const SELECTED_CHIP_OFFSET = 120;

/** A filter that scrolls sideways, and keeps its one selected option in view. */
const ChipRow = ({ label, options, value, onChange, style }) => {
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(value) ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_OFFSET) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={(event) => chipOffsetsRef.current.set(option.value, event.nativeEvent.layout.x)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});

export default ChipRow;
