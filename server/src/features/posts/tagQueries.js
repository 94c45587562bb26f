import { and, eq, gt, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { posts, postTags, tags } from '../../db/tables/posts.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const selectNewestVisiblePost = (db) =>
  db
    .select({ id: posts.id })
    .from(postTags)
    .innerJoin(posts, eq(posts.id, postTags.postId))
    .where(
      and(
        eq(postTags.cityId, tags.cityId),
        eq(postTags.tagKey, tags.key),
        buildVisibilityFilter(VIEWER_PLACEHOLDER, posts),
      ),
    )
    .orderBy(sql`${postTags.postCreatedAt} desc`)
    .limit(1)
    .as('newest_visible_post');

/** The lateral join drops a tag whose posts are all invisible to the viewer. */
export const selectTagPage = definePageQuery({
  name: 'tags',
  sortColumns: { useCount: tags.useCount, key: tags.key },
  buildQuery: (db, cursorFilter) =>
    db
      .select({ key: tags.key, name: tags.name, useCount: tags.useCount })
      .from(tags)
      .crossJoinLateral(selectNewestVisiblePost(db))
      .where(
        and(
          eq(tags.cityId, sql.placeholder('cityId')),
          gt(tags.useCount, 0),
          sql`strpos(${tags.key}, ${sql.placeholder('searchKey')}) > 0`,
          cursorFilter,
        ),
      ),
});

/** Returns the keys that the post had. */
export const deletePostTags = async (db, postId) => {
  const rows = await db.delete(postTags).where(eq(postTags.postId, postId)).returning();
  return rows.map((row) => row.tagKey);
};

export const insertPostTags = (db, { id, cityId, createdAt }, tagKeys) =>
  db
    .insert(postTags)
    .values(tagKeys.map((tagKey) => ({ postId: id, tagKey, cityId, postCreatedAt: createdAt })));

/** Adds each row's `useCount`, which may be negative, to its tag. */
export const addTagUsage = (db, rows) =>
  db
    .insert(tags)
    .values(rows)
    .onConflictDoUpdate({
      target: [tags.cityId, tags.key],
      set: { useCount: sql`${tags.useCount} + excluded.use_count` },
    });
