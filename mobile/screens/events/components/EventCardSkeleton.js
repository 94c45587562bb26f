import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import { radii, spacing } from '../../../constants/theme';

const EventCardSkeleton = () => (
  <Card style={styles.card}>
    <Skeleton width={104} height={104} radius={radii.md} />
    <View style={styles.lines}>
      <Skeleton width="90%" height={18} />
      <Skeleton width="65%" height={14} />
      <Skeleton width="75%" height={12} />
      <Skeleton width="35%" height={12} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.gutter, padding: spacing.gutter },
  lines: { flex: 1, justifyContent: 'space-around' },
});

export default EventCardSkeleton;
