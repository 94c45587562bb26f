import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SegmentedTabs = ({ options, value, onChange, style }) => (
  <View role="tablist" style={[styles.track, style]}>
    {options.map((option) => {
      const isSelected = option.value === value;
      const color = isSelected ? 'onPrimary' : 'text';

      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-label={option.label}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.tab}
        >
          <View
            style={[
              styles.pill,
              options.length > 3 && styles.narrow,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.input },
  tab: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  narrow: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

export default SegmentedTabs;
