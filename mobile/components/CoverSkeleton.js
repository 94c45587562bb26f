import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import Skeleton from './Skeleton';

/** A cover and a title over lines of text: the shape of an article, a place or an event. */
const CoverSkeleton = ({ hasHeading = true, isInset = false }) => (
  <View style={[styles.lines, isInset && styles.inset]}>
    {hasHeading && <Skeleton height={180} radius={radii.lg} />}
    {hasHeading && <Skeleton width="70%" height={22} />}
    <Skeleton />
    <Skeleton />
    <Skeleton width="55%" />
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: spacing.gutter, paddingBottom: spacing.md },
  inset: { paddingHorizontal: spacing.md },
});

export default CoverSkeleton;
