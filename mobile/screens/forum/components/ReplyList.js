import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import ReplyRow from './ReplyRow';

/** The replies to `post`. It scrolls to `createdReplyId` once that reply is in the list. */
const ReplyList = ({ post, query, createdReplyId, onReply, ...listProps }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const revealedReplyIdRef = useRef(null);
  const isPostAuthor = useCurrentUser().id === post.authorId;
  const createdReplyIndex = query.items.findIndex((reply) => reply.id === createdReplyId);

  useEffect(() => {
    if (createdReplyIndex < 0 || revealedReplyIdRef.current === createdReplyId) return;
    revealedReplyIdRef.current = createdReplyId;
    listRef.current.scrollToIndex({ index: createdReplyIndex, viewPosition: 0.5, animated: true });
  }, [createdReplyId, createdReplyIndex]);

  const renderReply = ({ item: reply }) => (
    <ReplyRow
      reply={reply}
      isByPostAuthor={reply.authorId === post.authorId}
      canPin={isPostAuthor && reply.status === 'visible'}
      isPinned={reply.id === post.pinnedReply?.id}
      onReply={onReply}
    />
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={renderReply}
      gap={spacing.md}
      emptyState={
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('forum.replies.emptyTitle')}
          message={t('forum.replies.emptyMessage')}
        />
      }
      {...listProps}
    />
  );
};

export default ReplyList;
