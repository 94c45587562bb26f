import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import { radii, spacing } from '../../../constants/theme';
import PostCardSkeleton from '../../forum/components/PostCardSkeleton';
import { SHORTCUTS } from '../shortcuts';
import { SHORTCUT_SIZE } from './ShortcutRow';

const BANNER_HEIGHT = 200;

const HomeSkeleton = () => (
  <View style={styles.container}>
    <Skeleton height={BANNER_HEIGHT} radius={radii.xl} />
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ labelKey }) => (
        <Skeleton key={labelKey} width={SHORTCUT_SIZE} height={SHORTCUT_SIZE} radius={radii.pill} />
      ))}
    </View>
    <PostCardSkeleton />
    <PostCardSkeleton />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.md },
  shortcuts: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.sm },
});

export default HomeSkeleton;
