import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import PostActions from './components/PostActions';
import PostContent from './components/PostContent';
import PostDetailSkeleton from './components/PostDetailSkeleton';
import ReplyComposer from './components/ReplyComposer';
import ReplyList from './components/ReplyList';
import { usePost } from './hooks/usePost';
import { useReplies } from './hooks/useReplies';

const PostDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const postQuery = usePost(id);
  const repliesQuery = useReplies(id);
  const draft = useDraft(`reply:${id}`);
  const composerRef = useRef(null);
  const [createdReply, setCreatedReply] = useState(null);

  const isAvailable = postQuery.data !== undefined && postQuery.error?.status !== 404;
  const hasFullBody = !postQuery.isPlaceholderData;
  const replyTo = useCallback((reply) => composerRef.current?.replyTo(reply), []);

  return (
    <Screen
      title={t('forum.post.title')}
      headerRight={isAvailable && <PostActions post={postQuery.data} hasFullBody={hasFullBody} />}
      footer={
        isAvailable &&
        draft.isLoaded && (
          <ReplyComposer ref={composerRef} postId={id} draft={draft} onCreated={setCreatedReply} />
        )
      }
    >
      <QueryView query={postQuery} skeleton={<PostDetailSkeleton />}>
        {(post) => (
          <ReplyList
            post={post}
            query={repliesQuery}
            header={<PostContent post={post} hasFullBody={hasFullBody} />}
            createdReplyId={createdReply?.id}
            onReply={replyTo}
            onRefresh={postQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default PostDetailScreen;
