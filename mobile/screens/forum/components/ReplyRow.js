import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import ContentNotices from '../../../components/ContentNotices';
import IconButton from '../../../components/IconButton';
import LinkedText from '../../../components/LinkedText';
import { colors, spacing } from '../../../constants/theme';
import { getDisplayName } from '../../../utils/users';
import ReplyMenu from './ReplyMenu';

const AVATAR_SIZE = 32;

const ReplyRow = ({ reply, isByPostAuthor, canPin, isPinned, onReply }) => {
  const { t } = useTranslation();

  if (reply.status === 'deleted') {
    return (
      <View style={styles.placeholder}>
        <Avatar size={AVATAR_SIZE} />
        <AppText variant="small" color="textSecondary">
          {t('forum.replies.removed')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={reply.parentId !== null && styles.nested}>
      <AuthorRow
        author={reply.author}
        createdAt={reply.createdAt}
        detail={reply.editedAt && t('forum.edited')}
        size="small"
        badge={isByPostAuthor && <Badge label={t('forum.replies.postAuthor')} color="blue" />}
        right={
          <View style={styles.actions}>
            <IconButton
              icon="chatbubble-outline"
              label={t('forum.replies.replyTo', { name: getDisplayName(reply.author, t) })}
              color="textSecondary"
              size={18}
              requiresWrite
              onPress={() => onReply(reply)}
            />
            {/* The key closes the menu when the list recycles this row for another reply. */}
            <ReplyMenu key={reply.id} reply={reply} canPin={canPin} isPinned={isPinned} />
          </View>
        }
      />
      <View style={styles.content}>
        <ContentNotices content={reply} />
        <LinkedText text={reply.body} linkPreviews={reply.linkPreviews} />
        {isPinned && (
          <Badge icon="ribbon" label={t('forum.replies.pinned')} style={styles.pinnedBadge} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nested: {
    // The line spans the list's gap, so that it is unbroken along a thread.
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
    marginLeft: AVATAR_SIZE / 2 - 1,
    paddingLeft: spacing.gutter,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  content: { gap: spacing.sm, marginLeft: AVATAR_SIZE + spacing.sm },
  pinnedBadge: { alignSelf: 'flex-start' },
});

export default memo(ReplyRow);
