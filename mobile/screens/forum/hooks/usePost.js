import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getPost } from '../../../services/postsApi';
import { findPostCard, forumKeys, removePostCards, updatePostCards } from './postCache';

const loadPost = async (queryClient, id, signal) => {
  try {
    const post = await getPost(id, { signal });
    updatePostCards(queryClient, post);
    return post;
  } catch (error) {
    if (error.status === 404) removePostCards(queryClient, id);
    throw error;
  }
};

/** While the post loads, `data` is what its card knew, with the preview as `body`. */
export const usePost = (id) => {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: forumKeys.post(id),
    queryFn: ({ signal }) => loadPost(queryClient, id, signal),
    // The replies reload on every visit, and the reply count must agree with them.
    staleTime: 0,
    placeholderData: () => {
      const card = findPostCard(queryClient, id);
      return card && { ...card, body: card.bodyPreview };
    },
  });
};

/** The post for an edit form, which must never start from a shortened body. */
export const useEditablePost = (id) => {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: forumKeys.post(id),
    queryFn: ({ signal }) => loadPost(queryClient, id, signal),
    enabled: Boolean(id),
  });
};
