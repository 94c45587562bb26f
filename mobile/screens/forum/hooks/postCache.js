import { truncateText } from '@guzhi/contract/text';

import {
  findCachedItem,
  refreshPagedQueries,
  removeCachedItems,
  updateCachedItem,
} from '../../../services/pagedCache';
import { HOME_QUERY_KEY } from '../../../services/queryClient';

const BODY_PREVIEW_LENGTH = 140;

export const forumKeys = {
  postLists: ['forum', 'posts'],
  postList: (filter) => ['forum', 'posts', filter],
  post: (id) => ['forum', 'post', id],
  replies: (postId) => ['forum', 'replies', postId],
  tagLists: ['forum', 'tags'],
  tagList: (filter) => ['forum', 'tags', filter],
};

const invalidateHome = (queryClient) => queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });

const invalidateTags = (queryClient) =>
  queryClient.invalidateQueries({ queryKey: forumKeys.tagLists });

export const findPostCard = (queryClient, id) =>
  findCachedItem(queryClient, forumKeys.postLists, id) ??
  queryClient
    .getQueriesData({ queryKey: HOME_QUERY_KEY })
    .flatMap(([, home]) => home?.posts ?? [])
    .find((card) => card.id === id);

/** Rewrites the post's cards in place, so that a feed keeps its scroll position. */
export const updatePostCards = (queryClient, post) =>
  updateCachedItem(queryClient, forumKeys.postLists, post.id, (card) => ({
    ...card,
    title: post.title,
    bodyPreview: truncateText(post.body.replace(/\s+/g, ' '), BODY_PREVIEW_LENGTH),
    media: post.media.slice(0, 1),
    mediaCount: post.media.length,
    tags: post.tags,
    replyCount: post.replyCount,
    isResolved: post.isResolved,
    hasScamWarning: post.hasScamWarning,
    status: post.status,
  }));

export const removePostCards = (queryClient, id) =>
  removeCachedItems(queryClient, forumKeys.postLists, (card) => card.id === id);

export const cacheCreatedPost = (queryClient, post) => {
  queryClient.setQueryData(forumKeys.post(post.id), post);
  refreshPagedQueries(queryClient, forumKeys.postLists);
  invalidateTags(queryClient);
  invalidateHome(queryClient);
};

export const cacheUpdatedPost = (queryClient, post) => {
  queryClient.setQueryData(forumKeys.post(post.id), post);
  updatePostCards(queryClient, post);
  invalidateTags(queryClient);
  invalidateHome(queryClient);
};

export const evictDeletedPost = (queryClient, id) => {
  queryClient.invalidateQueries({ queryKey: forumKeys.post(id), refetchType: 'none' });
  removePostCards(queryClient, id);
  invalidateTags(queryClient);
  invalidateHome(queryClient);
};

/** Reloads what a reply changes in its post: the reply count and the pinned answer. */
export const invalidatePost = (queryClient, id) => {
  queryClient.invalidateQueries({ queryKey: forumKeys.post(id) });
  invalidateHome(queryClient);
};
