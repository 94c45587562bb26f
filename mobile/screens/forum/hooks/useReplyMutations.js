import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateCachedItem } from '../../../services/pagedCache';
import { createReply, deleteReply, updateReply } from '../../../services/postsApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import { insertReply } from '../insertReply';
import { forumKeys, invalidatePost } from './postCache';

const cacheCreatedReply = async (queryClient, reply) => {
  const queryKey = forumKeys.replies(reply.postId);
  // A response that is already in flight would overwrite the insertion.
  await queryClient.cancelQueries({ queryKey });

  const data = queryClient.getQueryData(queryKey);
  if (data) queryClient.setQueryData(queryKey, { ...data, pages: insertReply(data.pages, reply) });
  else queryClient.invalidateQueries({ queryKey });
  invalidatePost(queryClient, reply.postId);
};

export const useCreateReply = (postId, draft) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ body, parentId }) =>
      draft.submit({
        create: (requestConfig) => createReply(postId, { body, parentId }, requestConfig),
        update: (reply) => updateReply(reply.id, { body }),
      }),
    onSuccess: (reply) => cacheCreatedReply(queryClient, reply),
  });
};

export const useUpdateReply = (id) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (fields) => updateReply(id, fields),
    onSuccess: (reply) => {
      updateCachedItem(queryClient, forumKeys.replies(reply.postId), id, () => reply);
      invalidatePost(queryClient, reply.postId);
    },
  });
};

export const useDeleteReply = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (reply) => deleteReply(reply.id),
    onSuccess: (_, { postId }) => {
      // The server decides whether the reply leaves a placeholder.
      queryClient.invalidateQueries({ queryKey: forumKeys.replies(postId) });
      invalidatePost(queryClient, postId);
      showToast(t('forum.replies.deleted'));
    },
    onError: showErrorToast,
  });
};
