import { isDeepStrictEqual } from 'node:util';

import { runTransaction } from '../../db/transaction.js';
import { createInputError, createNotFoundError, requireOwner } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import { createOnce } from '../idempotency/createOnce.js';
import { attachMedia, deleteTargetMedia } from '../media/mediaAttachments.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { syncScamWarning } from '../scamDetection/scamWarnings.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { buildBodyPreview } from './bodyPreview.js';
import {
  insertPost,
  isPlaceVisible,
  lockVisiblePost,
  selectPostDetail,
  updatePostRow,
} from './postQueries.js';
import { getPost } from './postViews.js';
import { selectVisibleReply } from './replyQueries.js';
import { deduplicateTags, syncPostTags } from './tagService.js';

const ERASED_CONTENT = { title: null, body: '', bodyPreview: '', tags: [], placeId: null };

const buildTextColumns = ({ title, body, tags = [] }) => ({
  title,
  body,
  bodyPreview: buildBodyPreview({ title, tags, body }),
  tags: deduplicateTags(tags),
});

const checkPlace = async (db, viewer, placeId) => {
  if (placeId && !(await isPlaceVisible(db, viewer, placeId))) {
    throw createInputError({ placeId: { code: 'invalid' } });
  }
};

const checkPinnedReply = async (db, viewer, postId, replyId) => {
  const [reply] = await selectVisibleReply(db, { replyId, viewerId: viewer.id });
  if (reply?.postId !== postId) throw createInputError({ pinnedReplyId: { code: 'invalid' } });
};

/** Every write to a post or its replies takes this lock first. */
const lockPost = async (db, viewer, postId) => {
  const [post] = await lockVisiblePost(db, { postId, viewerId: viewer.id });
  if (!post) throw createNotFoundError('post', postId);
  return post;
};

export const createPost = async (context, viewer, input, idempotencyKey) => {
  const request = { userId: viewer.id, resourceType: 'post', idempotencyKey };
  const postId = await createOnce(context, request, async (tx, id) => {
    await consumeRateLimit(tx, 'posts', viewer.id);
    await requireCity(tx.db, input.cityId);
    await checkPlace(tx.db, viewer, input.placeId);
    const post = await insertPost(tx.db, {
      ...buildTextColumns(input),
      id,
      placeId: input.placeId,
      cityId: input.cityId,
      authorId: viewer.id,
      createdAt: tx.clock.now(),
    });
    await attachMedia(tx, viewer, { type: 'post', id }, input.mediaIds);
    await syncPostTags(tx.db, post);
    await indexContent(tx.db, 'post', id);
    await syncScamWarning(tx, 'post', post);
  });
  return getPost(context, viewer, postId);
};

const readStoredContent = async (db, viewer, postId) => {
  const [{ title, body, tags, place, media }] = await selectPostDetail(db, {
    postId,
    viewerId: viewer.id,
  });
  const mediaIds = media.map(({ id }) => id);
  return { title, body, tags, placeId: place?.id ?? null, mediaIds };
};

const editContent = async (tx, viewer, postId, content) => {
  const storedContent = await readStoredContent(tx.db, viewer, postId);
  const editedContent = { ...storedContent, ...content };
  // A retry after a lost response sends the same content again, which must not set `editedAt`.
  if (isDeepStrictEqual(editedContent, storedContent)) return;

  await checkPlace(tx.db, viewer, content.placeId);
  await attachMedia(tx, viewer, { type: 'post', id: postId }, content.mediaIds);
  const changes = {
    ...buildTextColumns(editedContent),
    placeId: content.placeId,
    editedAt: tx.clock.now(),
  };
  const post = await updatePostRow(tx.db, postId, changes);
  await syncPostTags(tx.db, post);
  await indexContent(tx.db, 'post', postId);
  await syncScamWarning(tx, 'post', post);
};

export const updatePost = async (context, viewer, postId, input) => {
  const { isResolved, pinnedReplyId, ...content } = input;
  await runTransaction(context, async (tx) => {
    const post = await lockPost(tx.db, viewer, postId);
    requireOwner(viewer, post.authorId);
    await editContent(tx, viewer, postId, content);
    if (pinnedReplyId) await checkPinnedReply(tx.db, viewer, postId, pinnedReplyId);
    if (isResolved !== undefined || pinnedReplyId !== undefined) {
      await updatePostRow(tx.db, postId, { isResolved, pinnedReplyId });
    }
  });
  return getPost(context, viewer, postId);
};

/** The one way to change a post's status. `deleted` also erases its content. */
export const setPostStatus = async (tx, postId, status) => {
  if (status === 'deleted') await deleteTargetMedia(tx, { type: 'post', id: postId });
  const changes = status === 'deleted' ? { status, ...ERASED_CONTENT } : { status };
  const post = await updatePostRow(tx.db, postId, changes);
  await syncPostTags(tx.db, post);
  await indexContent(tx.db, 'post', postId);
  if (status === 'deleted') await syncScamWarning(tx, 'post', post);
};

export const deletePost = (context, viewer, postId) =>
  runTransaction(context, async (tx) => {
    const post = await lockPost(tx.db, viewer, postId);
    requireOwner(viewer, post.authorId);
    await setPostStatus(tx, postId, 'deleted');
  });
