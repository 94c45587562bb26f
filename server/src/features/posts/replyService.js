import { runTransaction } from '../../db/transaction.js';
import { createNotFoundError, requireOwner } from '../../http/ApiError.js';
import { createOnce } from '../idempotency/createOnce.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { syncScamWarning } from '../scamDetection/scamWarnings.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { addToReplyCount, incrementReplyCount } from './postQueries.js';
import { insertReply, lockReply, selectVisibleReply, updateReplyRow } from './replyQueries.js';
import { getReply } from './replyViews.js';

const getParentReply = async (db, viewer, postId, replyId) => {
  const [parent] = await selectVisibleReply(db, { replyId, viewerId: viewer.id });
  if (parent?.postId !== postId) throw createNotFoundError('reply', replyId);
  return parent;
};

const lockOwnReply = async (db, viewer, replyId) => {
  await lockReply(db, replyId);
  const [reply] = await selectVisibleReply(db, { replyId, viewerId: viewer.id });
  if (!reply) throw createNotFoundError('reply', replyId);
  requireOwner(viewer, reply.author.id);
  return reply;
};

export const createReply = async (context, viewer, { postId, parentId, body }, idempotencyKey) => {
  const request = { userId: viewer.id, resourceType: 'reply', idempotencyKey };
  const replyId = await createOnce(context, request, async (tx, id) => {
    await consumeRateLimit(tx, 'replies', viewer.id);
    const [post] = await incrementReplyCount(tx.db, { postId, viewerId: viewer.id });
    if (!post) throw createNotFoundError('post', postId);
    const parent = parentId ? await getParentReply(tx.db, viewer, postId, parentId) : null;
    await insertReply(tx.db, {
      id,
      postId,
      // Threads are one level deep, so a reply to a child joins that child's thread.
      parentId: parent && (parent.parentId ?? parent.id),
      parentSequence: parent && parent.threadSequence,
      authorId: viewer.id,
      body,
      createdAt: tx.clock.now(),
    });
    await indexContent(tx.db, 'reply', id);
    await syncScamWarning(tx, 'reply', { id, authorId: viewer.id, body });
    await createNotifications(tx, {
      userIds: parent ? [post.authorId, parent.author.id] : [post.authorId],
      type: 'reply_created',
      targetType: 'post',
      targetId: postId,
      actorId: viewer.id,
      replyId: id,
    });
  });
  return getReply(context, viewer, replyId);
};

export const updateReply = async (context, viewer, replyId, { body }) => {
  await runTransaction(context, async (tx) => {
    const storedReply = await lockOwnReply(tx.db, viewer, replyId);
    if (body === storedReply.body) return;

    const reply = await updateReplyRow(tx.db, replyId, { body, editedAt: tx.clock.now() });
    await indexContent(tx.db, 'reply', replyId);
    await syncScamWarning(tx, 'reply', reply);
  });
  return getReply(context, viewer, replyId);
};

/** The one way to change a reply's status. `deleted` also erases its text. */
export const setReplyStatus = async (tx, replyId, status) => {
  const reply = await lockReply(tx.db, replyId);
  await updateReplyRow(tx.db, replyId, status === 'deleted' ? { status, body: '' } : { status });
  await indexContent(tx.db, 'reply', replyId);
  if (status === 'deleted') await syncScamWarning(tx, 'reply', { ...reply, body: '' });
  const delta = Number(status === 'visible') - Number(reply.status === 'visible');
  await addToReplyCount(tx.db, { postId: reply.postId, delta });
};

export const deleteReply = (context, viewer, replyId) =>
  runTransaction(context, async (tx) => {
    await lockOwnReply(tx.db, viewer, replyId);
    await setReplyStatus(tx, replyId, 'deleted');
  });
