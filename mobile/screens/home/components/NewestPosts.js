import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import PostCard from '../../forum/components/PostCard';

const NewestPosts = ({ posts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (posts.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        actionLabel={t('home.emptyAction')}
        onAction={() => navigation.navigate('ComposePost')}
        requiresWrite
        style={styles.emptyState}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('home.newestPosts')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Forum')}
      />
      <View style={styles.posts}>
        {posts.map((post) => (
          <PostCard key={post.id} post={post} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.md },
  posts: { gap: spacing.gutter },
  emptyState: { paddingVertical: spacing.md },
});

export default NewestPosts;
