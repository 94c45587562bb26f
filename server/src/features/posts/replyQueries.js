import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedInsert, definePreparedQuery } from '../../db/preparedQuery.js';
import { posts, replies } from '../../db/tables/posts.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const childReplies = alias(replies, 'child_replies');
const isReplyVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, replies);

const selectReplies = (db) =>
  db
    .select({
      id: replies.id,
      postId: replies.postId,
      parentId: replies.parentId,
      author: USER_SUMMARY_FIELDS,
      body: replies.body,
      status: replies.status,
      hasScamWarning: replies.hasScamWarning,
      createdAt: replies.createdAt,
      editedAt: replies.editedAt,
      threadSequence: replies.threadSequence,
      sequence: replies.sequence,
      isVisible: isReplyVisible,
    })
    .from(replies)
    .innerJoin(users, eq(users.id, replies.authorId));

const buildHasVisibleChildFilter = (db) =>
  exists(
    db
      .select({ id: childReplies.id })
      .from(childReplies)
      .where(
        and(
          eq(childReplies.postId, sql.placeholder('postId')),
          eq(childReplies.threadSequence, replies.sequence),
          buildVisibilityFilter(VIEWER_PLACEHOLDER, replies, childReplies),
        ),
      ),
  );

/** Also returns an invisible reply that has a visible child, with `isVisible` false. */
export const selectReplyPage = definePageQuery({
  name: 'replies',
  sortColumns: { threadSequence: replies.threadSequence, sequence: replies.sequence },
  isAscending: true,
  buildQuery: (db, cursorFilter) =>
    selectReplies(db).where(
      and(
        eq(replies.postId, sql.placeholder('postId')),
        cursorFilter,
        or(isReplyVisible, and(isNull(replies.parentId), buildHasVisibleChildFilter(db))),
      ),
    ),
});

export const selectVisibleReply = definePreparedQuery('select_visible_reply', (db) =>
  selectReplies(db).where(and(eq(replies.id, sql.placeholder('replyId')), isReplyVisible)),
);

export const insertReply = definePreparedInsert(replies, [
  'id',
  'postId',
  'parentId',
  'parentSequence',
  'authorId',
  'body',
  'createdAt',
]);

/** Locks the reply's post, as every write to a thread does, then reads the reply. */
export const lockReply = async (db, replyId) => {
  const isRequestedReply = eq(replies.id, replyId);
  await db
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(replies, eq(replies.postId, posts.id))
    .where(isRequestedReply)
    .for('no key update', { of: posts });
  return (await db.select().from(replies).where(isRequestedReply))[0];
};

export const updateReplyRow = async (db, replyId, changes) =>
  (await db.update(replies).set(changes).where(eq(replies.id, replyId)).returning())[0];
