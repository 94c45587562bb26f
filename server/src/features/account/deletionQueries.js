import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import { identities, sessions } from '../../db/tables/auth.js';
import { events, isRsvpActive, rsvps } from '../../db/tables/events.js';
import { idempotencyKeys } from '../../db/tables/idempotency.js';
import { termsAcceptances } from '../../db/tables/legal.js';
import { notifications } from '../../db/tables/notifications.js';
import { reviews } from '../../db/tables/places.js';
import { posts, postTags, replies, tags } from '../../db/tables/posts.js';
import { savedItems } from '../../db/tables/savedItems.js';

// Tables whose rows belong to the one user that their `userId` column names.
const PRIVATE_TABLES = [
  idempotencyKeys,
  notifications,
  rsvps,
  savedItems,
  sessions,
  termsAcceptances,
];

const deleteUserRows = (db, table, userId) => db.delete(table).where(eq(table.userId, userId));

export const deleteUserSessions = (db, userId) => deleteUserRows(db, sessions, userId);

export const deleteUserIdentities = (db, userId) =>
  deleteUserRows(db, identities, userId).returning();

export const deletePrivateRows = async (db, userId) => {
  for (const table of PRIVATE_TABLES) await deleteUserRows(db, table, userId);
};

/** Locks, in id order, the user's future hosted events and those with an active RSVP of theirs. */
export const lockUserEvents = (db, userId, now) => {
  const hostedIds = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.hostId, userId), gt(events.startAt, now)));
  const joinedIds = db
    .select({ id: rsvps.eventId })
    .from(rsvps)
    .where(and(eq(rsvps.userId, userId), isRsvpActive));
  return db
    .select()
    .from(events)
    .where(inArray(events.id, union(hostedIds, joinedIds)))
    .orderBy(events.id)
    .for('no key update');
};

/** `table` is `posts`, `replies` or `reviews`. */
export const selectAuthoredIds = async (db, table, userId, sortColumn) => {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.authorId, userId), ne(table.status, 'deleted')))
    .orderBy(sortColumn);
  return rows.map((row) => row.id);
};

/** Locks, in id order, the posts that the user wrote or replied to. */
export const lockAuthorThreads = (db, userId) => {
  const ownIds = db.select({ id: posts.id }).from(posts).where(eq(posts.authorId, userId));
  const repliedIds = db
    .select({ id: replies.postId })
    .from(replies)
    .where(eq(replies.authorId, userId));
  return db
    .select({ id: posts.id })
    .from(posts)
    .where(inArray(posts.id, union(ownIds, repliedIds)))
    .orderBy(posts.id)
    .for('no key update');
};

/** Locks the tags of all of the user's posts, in the order in which a single post locks its own. */
export const lockAuthorTags = (db, userId) =>
  db
    .select({ key: tags.key })
    .from(posts)
    .innerJoin(postTags, eq(postTags.postId, posts.id))
    .innerJoin(tags, and(eq(tags.cityId, postTags.cityId), eq(tags.key, postTags.tagKey)))
    .where(eq(posts.authorId, userId))
    .orderBy(tags.cityId, sql`${tags.key} collate "C"`)
    .for('no key update', { of: tags });

export const clearReviewPhotoFlags = (db, userId) =>
  db.update(reviews).set({ hasPhotos: false }).where(eq(reviews.authorId, userId));
