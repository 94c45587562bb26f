import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import Skeleton from './Skeleton';

const RowSkeleton = () => (
  <View style={styles.row}>
    <Skeleton width={40} height={40} radius={radii.pill} />
    <View style={styles.lines}>
      <Skeleton width="40%" />
      <Skeleton width="70%" height={12} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.sm },
});

export default RowSkeleton;
