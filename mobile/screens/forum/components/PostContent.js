import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import ContentNotices from '../../../components/ContentNotices';
import LinkedText from '../../../components/LinkedText';
import MediaGallery from '../../../components/media/MediaGallery';
import { colors, spacing } from '../../../constants/theme';
import PinnedAnswer from './PinnedAnswer';
import PostLocation from './PostLocation';
import ResolvedBadge from './ResolvedBadge';
import TagLinks from './TagLinks';

/** Everything above the replies. Without `hasFullBody`, `post` has only a card's fields. */
const PostContent = ({ post, hasFullBody }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.content}>
      <AuthorRow
        author={post.author}
        createdAt={post.createdAt}
        detail={post.editedAt && t('forum.edited')}
        right={post.isResolved && <ResolvedBadge />}
      />
      <ContentNotices content={post} />
      {post.title && (
        <AppText role="heading" variant="heading" selectable>
          {post.title}
        </AppText>
      )}
      {/* A preview can end in the middle of a URL, so it gets no links. */}
      {hasFullBody ? (
        <LinkedText text={post.body} linkPreviews={post.linkPreviews} />
      ) : (
        <AppText>{post.body}</AppText>
      )}
      <MediaGallery media={post.media} />
      <View style={styles.metadata}>
        {post.tags.length > 0 && <TagLinks tags={post.tags} />}
        {post.city && <PostLocation city={post.city} place={post.place} />}
      </View>
      {post.pinnedReply && <PinnedAnswer reply={post.pinnedReply} />}
      <View style={styles.repliesHeading}>
        <AppText role="heading" variant="subheading">
          {post.replyCount > 0
            ? t('forum.replyCount', { count: post.replyCount })
            : t('forum.replies.title')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  repliesHeading: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

export default PostContent;
