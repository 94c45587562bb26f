import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getReplies } from '../../../services/postsApi';
import { forumKeys } from './postCache';

/** One flat list in thread order: each top-level reply, then its children. */
export const useReplies = (postId) =>
  usePagedQuery({
    queryKey: forumKeys.replies(postId),
    fetchPage: ({ cursor, signal }) => getReplies(postId, { cursor }, { signal }),
    // Users reopen a post to look for new answers.
    staleTime: 0,
  });
