import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import { radii, spacing } from '../../../constants/theme';

const ArticleSkeleton = ({ hasHeading = true }) => (
  <View style={styles.lines}>
    {hasHeading && <Skeleton height={180} radius={radii.lg} />}
    {hasHeading && <Skeleton width="70%" height={22} />}
    <Skeleton />
    <Skeleton />
    <Skeleton width="55%" />
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: spacing.gutter, paddingBottom: spacing.md },
});

export default ArticleSkeleton;
