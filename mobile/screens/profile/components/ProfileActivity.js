import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { spacing } from '../../../constants/theme';
import PostCard from '../../forum/components/PostCard';
import PostCardSkeleton from '../../forum/components/PostCardSkeleton';
import { usePosts } from '../../forum/hooks/usePosts';
import ReviewCard from '../../places/components/ReviewCard';
import { useAuthorReviews } from '../../places/hooks/useReviews';

const TABS = {
  posts: {
    icon: 'chatbubbles-outline',
    tabRouteName: 'Forum',
    renderItem: ({ item }) => <PostCard post={item} />,
  },
  reviews: {
    icon: 'star-outline',
    tabRouteName: 'Places',
    renderItem: ({ item }) => <ReviewCard review={item} />,
  },
};

/** A user's posts or reviews under `children`. One list serves both, so a tab keeps the scroll. */
const ProfileActivity = ({ userId, isOwn, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('posts');
  const queries = { posts: usePosts({ authorId: userId }), reviews: useAuthorReviews(userId) };

  const header = (
    <View style={styles.header}>
      {children}
      <SegmentedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`profile.${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <PagedList
      query={queries[tab]}
      renderItem={TABS[tab].renderItem}
      SkeletonComponent={PostCardSkeleton}
      header={header}
      emptyState={
        <EmptyState
          icon={TABS[tab].icon}
          title={t(`profile.${tab}.empty`)}
          message={isOwn && t(`profile.${tab}.ownEmptyMessage`)}
          actionLabel={isOwn && t(`profile.${tab}.ownEmptyAction`)}
          onAction={() => navigation.popTo('Tabs', { screen: TABS[tab].tabRouteName })}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
});

export default ProfileActivity;
