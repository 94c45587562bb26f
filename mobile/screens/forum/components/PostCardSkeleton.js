import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import RowSkeleton from '../../../components/RowSkeleton';
import Skeleton from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';

const PostCardSkeleton = ({ style }) => (
  <Card style={[styles.card, style]}>
    <RowSkeleton />
    <Skeleton width="75%" height={18} />
    <Skeleton />
    <Skeleton width="55%" />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, paddingTop: spacing.sm },
});

export default PostCardSkeleton;
