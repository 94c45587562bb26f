import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getPosts } from '../../../services/postsApi';
import { forumKeys } from './postCache';

/** `filter` is `{cityId, tag?}` or `{authorId}`. */
export const usePosts = (filter) =>
  usePagedQuery({
    queryKey: forumKeys.postList(filter),
    fetchPage: ({ cursor, signal }) => getPosts({ ...filter, cursor }, { signal }),
  });
