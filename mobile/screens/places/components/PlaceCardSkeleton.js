import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';

const PlaceCardSkeleton = () => (
  <Card style={styles.card}>
    <Skeleton width="100%" height={128} radius={0} />
    <View style={styles.texts}>
      <Skeleton width="80%" height={16} />
      <Skeleton width="55%" height={12} />
      <Skeleton width="40%" height={12} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0 },
  texts: { gap: spacing.sm, padding: spacing.gutter },
});

export default PlaceCardSkeleton;
