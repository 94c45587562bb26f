import { StyleSheet, View } from 'react-native';

import RowSkeleton from '../../../components/RowSkeleton';
import Skeleton from '../../../components/Skeleton';
import { colors, spacing } from '../../../constants/theme';

const PostDetailSkeleton = () => (
  <View testID="post-detail-skeleton" style={styles.post}>
    <RowSkeleton />
    <Skeleton width="75%" height={22} />
    <Skeleton />
    <Skeleton />
    <Skeleton />
    <Skeleton width="55%" />
    <View style={styles.replies}>
      <Skeleton width="25%" height={18} />
      <RowSkeleton />
      <RowSkeleton />
    </View>
  </View>
);

const styles = StyleSheet.create({
  post: { gap: spacing.gutter, paddingHorizontal: spacing.md },
  replies: {
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

export default PostDetailSkeleton;
