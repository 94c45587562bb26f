import { APP_SCHEME } from '@guzhi/contract/links';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Card from '../../../components/Card';
import ContentNotices from '../../../components/ContentNotices';
import Icon from '../../../components/Icon';
import MediaPreview from '../../../components/media/MediaPreview';
import MatchedTitle from '../../../components/search/MatchedTitle';
import MatchSnippet from '../../../components/search/MatchSnippet';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useOpenContent } from '../../../hooks/useOpenContent';
import ResolvedBadge from './ResolvedBadge';
import TagLinks from './TagLinks';

// A preview can end in the middle of a URL, so this accepts any run of printable ASCII.
const URL_PATTERN = new RegExp(`(https?|${APP_SCHEME})://[!-~]*`, 'gi');

/** A search result has a `match`, and leaves out the photo so that more results fit. */
const PostCard = ({ post, match }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const openPost = () => openContent({ type: 'post', id: post.id });

  return (
    <Card style={styles.card}>
      {/* The whole card takes taps, but a screen reader must reach the controls inside it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openPost} style={styles.content}>
        <AuthorRow
          author={post.author}
          createdAt={post.createdAt}
          right={post.isResolved && <ResolvedBadge />}
        />
        <ContentNotices content={post} style={styles.section} />
        <Touchable onPress={openPost} style={[styles.section, styles.texts]}>
          {post.title && (
            <AppText variant="subheading" numberOfLines={2}>
              <MatchedTitle text={post.title} match={match} />
            </AppText>
          )}
          {match?.snippet?.source !== 'post' && (
            <AppText
              variant={post.title ? 'small' : 'body'}
              color={post.title ? 'textSecondary' : 'text'}
              numberOfLines={post.title ? 2 : 4}
            >
              {post.bodyPreview.replace(URL_PATTERN, t('forum.linkInPreview'))}
            </AppText>
          )}
          <MatchSnippet match={match} />
        </Touchable>
        {!match && post.mediaCount > 0 && (
          <View style={styles.media}>
            <MediaPreview
              media={post.media}
              minAspectRatio={16 / 10}
              mediaCount={post.mediaCount}
              onPressImage={openPost}
            />
          </View>
        )}
        <View style={styles.footer}>
          <TagLinks tags={post.tags} style={styles.tags} />
          <Touchable
            aria-label={t('forum.replyCount', { count: post.replyCount })}
            onPress={openPost}
            style={styles.replyCount}
          >
            <Icon name="chatbubble-outline" size={17} color="textSecondary" />
            <AppText variant="small" color="textSecondary">
              {post.replyCount || t('forum.replies.reply')}
            </AppText>
          </Touchable>
        </View>
      </Pressable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  section: { marginTop: spacing.sm },
  texts: { gap: spacing.xs },
  media: { marginTop: spacing.gutter },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  tags: { flex: 1 },
  replyCount: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});

export default memo(PostCard);
