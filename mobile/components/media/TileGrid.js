import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Gives each child a square cell. */
const TileGrid = ({ columnCount = 3, gap = spacing.sm, children }) => (
  <View style={[styles.grid, { margin: -gap / 2 }]}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={[styles.cell, { width: getCellWidth(columnCount) }]}>
        <View style={[styles.content, { margin: gap / 2 }]}>{child}</View>
      </View>
    ))}
  </View>
);

// Rounded down, because a row that exceeds 100% by a rounding error wraps early.
const getCellWidth = (columnCount) => `${Math.floor(10_000 / columnCount) / 100}%`;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { aspectRatio: 1 },
  content: { flex: 1 },
});

export default TileGrid;
