import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withAlpha } from '../../../constants/theme';

const BUILDING_HEIGHTS = [22, 34, 26, 44, 30, 52, 38, 68, 46, 32, 56, 40, 28];
const FLOOR_HEIGHT = 14;
const MOON_SIZE = 64;

/** A decorative city at night, under the full moon that stands for home. */
const Skyline = () => (
  <View aria-hidden style={styles.skyline}>
    <View style={styles.moon} />
    {BUILDING_HEIGHTS.map((height, buildingIndex) => (
      <View key={buildingIndex} style={[styles.building, { height }]}>
        {Array.from({ length: Math.floor(height / FLOOR_HEIGHT) }, (_, floorIndex) => (
          <View
            key={floorIndex}
            style={[styles.window, (buildingIndex + floorIndex) % 3 === 0 && styles.litWindow]}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  skyline: { height: 88, flexDirection: 'row', alignItems: 'flex-end' },
  moon: {
    position: 'absolute',
    top: 0,
    right: '12%',
    width: MOON_SIZE,
    height: MOON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
  building: {
    flex: 1,
    gap: 6,
    padding: 6,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.surface,
  },
  window: { width: spacing.xs, height: 5, backgroundColor: withAlpha(colors.primary, 0.35) },
  litWindow: { alignSelf: 'flex-end', backgroundColor: colors.amber },
});

export default Skyline;
