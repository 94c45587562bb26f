import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useRequestPushPermission } from '../../../hooks/usePushPermission';
import { createPost, deletePost, updatePost } from '../../../services/postsApi';
import { showErrorToast } from '../../../utils/toast';
import { cacheCreatedPost, cacheUpdatedPost, evictDeletedPost } from './postCache';

/** Returns `savePost(fields)`, which publishes in `cityId` or saves over the post `id`. */
export const useSavePost = ({ id, cityId, draft }) => {
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();

  const publishPost = async (fields) => {
    const post = await draft.submit({
      create: (requestConfig) => createPost({ ...fields, cityId }, requestConfig),
      update: (createdPost) => updatePost(createdPost.id, fields),
    });
    cacheCreatedPost(queryClient, post);
    requestPushPermission();
    return post;
  };

  const editPost = async (fields) => {
    const post = await updatePost(id, fields);
    cacheUpdatedPost(queryClient, post);
    return post;
  };

  return id ? editPost : publishPost;
};

/** Changes `isResolved` or `pinnedReplyId`. */
export const useResolvePost = (id) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => updatePost(id, changes),
    onSuccess: (post) => cacheUpdatedPost(queryClient, post),
    onError: showErrorToast,
  });
};

export const useDeletePost = (id) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deletePost(id),
    onSuccess: () => evictDeletedPost(queryClient, id),
    onError: showErrorToast,
  });
};
