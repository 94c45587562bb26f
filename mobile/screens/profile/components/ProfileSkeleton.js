import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../constants/theme';
import PostCardSkeleton from '../../forum/components/PostCardSkeleton';
import { AVATAR_SIZE } from './ProfileHeader';

const ProfileSkeleton = () => (
  <View testID="profile-skeleton" style={styles.profile}>
    <View style={styles.identity}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="55%" height={24} />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
    <Skeleton width="70%" />
    <Skeleton width="50%" height={22} radius={radii.pill} />
    <Skeleton height={sizes.input} radius={radii.md} />
    <Skeleton height={sizes.touchTarget} radius={radii.pill} />
    <PostCardSkeleton />
  </View>
);

const styles = StyleSheet.create({
  profile: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default ProfileSkeleton;
