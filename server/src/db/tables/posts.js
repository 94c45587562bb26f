import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { defineCityId } from './cities.js';
import { places } from './places.js';
import { defineUserId } from './users.js';

const STATUSES = ['visible', 'hidden', 'deleted'];

const defineAuthoredColumns = () => ({
  id: defineId(),
  authorId: defineUserId(),
  body: text().notNull(),
  hasScamWarning: boolean().notNull().default(false),
  status: text().notNull().default('visible'),
  createdAt: defineCreatedAt(),
  editedAt: defineTimestamp(),
});

const definePostId = () =>
  uuid()
    .notNull()
    .references(() => posts.id);

export const posts = pgTable(
  'posts',
  {
    ...defineAuthoredColumns(),
    cityId: defineCityId(),
    title: text(),
    // Stored, so that a feed page reads no full body.
    bodyPreview: text().notNull(),
    placeId: uuid().references(() => places.id),
    tags: text().array().notNull().default([]),
    replyCount: integer().notNull().default(0),
    isResolved: boolean().notNull().default(false),
    pinnedReplyId: uuid().references(() => replies.id),
  },
  (table) => [
    index('posts_city_index').on(table.cityId, table.createdAt, table.id),
    index('posts_author_index').on(table.authorId, table.createdAt, table.id),
    defineValueCheck('posts_status_check', table.status, STATUSES),
    check('posts_reply_count_check', sql`${table.replyCount} >= 0`),
  ],
);

export const replies = pgTable(
  'replies',
  {
    ...defineAuthoredColumns(),
    postId: definePostId(),
    parentId: uuid().references(() => replies.id),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    parentSequence: bigint({ mode: 'number' }),
    // Ordering by (threadSequence, sequence) puts each top-level reply before its children.
    threadSequence: bigint({ mode: 'number' }).generatedAlwaysAs(
      sql`coalesce(parent_sequence, sequence)`,
    ),
  },
  (table) => [
    index('replies_thread_index').on(table.postId, table.threadSequence, table.sequence),
    index('replies_author_index').on(table.authorId),
    defineValueCheck('replies_status_check', table.status, STATUSES),
  ],
);

/** `key` is the folded name, so that 留學 and 留学 are one tag. `useCount` counts visible posts. */
export const tags = pgTable(
  'tags',
  {
    cityId: defineCityId(),
    key: text().notNull(),
    name: text().notNull(),
    useCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cityId, table.key] }),
    index('tags_use_count_index').on(table.cityId, table.useCount, table.key),
  ],
);

export const postTags = pgTable(
  'post_tags',
  {
    postId: definePostId(),
    tagKey: text().notNull(),
    cityId: defineCityId(),
    postCreatedAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.tagKey] }),
    index('post_tags_feed_index').on(table.cityId, table.tagKey, table.postCreatedAt, table.postId),
  ],
);
