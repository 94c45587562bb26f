import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';
import InlineText from './InlineText';

const MAX_GRID_COLUMN_COUNT = 3;

/** A table too wide for a phone shows each row as a list of header and value pairs. */
const Table = ({ node, linkPreviews }) => {
  const [headerCells, ...rows] = node.children.map((row) => row.children);

  const renderRow = (cells, key) => (
    <View key={key} style={[styles.row, key > 0 && styles.divider]}>
      {cells.map((cell, index) => {
        const isHeader = headerCells.includes(cell);
        return (
          <InlineText
            key={index}
            nodes={cell.children}
            linkPreviews={linkPreviews}
            variant={isHeader ? 'label' : 'small'}
            style={[styles.cell, isHeader && styles.headerCell]}
          />
        );
      })}
    </View>
  );

  const grids =
    headerCells.length <= MAX_GRID_COLUMN_COUNT
      ? [[headerCells, ...rows]]
      : rows.map((cells) => cells.map((cell, index) => [headerCells[index], cell]));

  return grids.map((grid, index) => (
    <View key={index} style={styles.grid}>
      {grid.map(renderRow)}
    </View>
  ));
};

const styles = StyleSheet.create({
  grid: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.md, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  headerCell: { backgroundColor: colors.input },
});

export default Table;
