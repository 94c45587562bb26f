import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import PostCard from '../../forum/components/PostCard';

const NewestPosts = ({ posts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
});

export default NewestPosts;
