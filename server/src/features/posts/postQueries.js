import { and, eq, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { places } from '../../db/tables/places.js';
import { posts, postTags, replies } from '../../db/tables/posts.js';
import { users } from '../../db/tables/users.js';
import { CITY_SUMMARY_FIELDS } from '../cities/cityQueries.js';
import { selectFirstMedia, selectMediaCount, selectMediaList } from '../media/mediaViews.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import {
  buildBlockFilter,
  buildHasBlocksFilter,
  buildVisibilityFilter,
  VIEWER_PLACEHOLDER,
} from '../visibility/visibilityFilter.js';

const isPostVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, posts);
const isRequestedPost = and(eq(posts.id, sql.placeholder('postId')), isPostVisible);

const isCountedReply = and(
  eq(replies.postId, posts.id),
  sql`${replies.status} = 'visible'`,
  buildBlockFilter(VIEWER_PLACEHOLDER, replies.authorId),
);

// The stored count is exact unless the viewer has blocks, so only those viewers pay for a recount.
const viewerReplyCount = sql`case
  when ${posts.replyCount} > 0 and ${buildHasBlocksFilter(VIEWER_PLACEHOLDER)}
  then (select count(*)::int from ${replies} where ${isCountedReply})
  else ${posts.replyCount}
end`;

const COMMON_FIELDS = {
  id: posts.id,
  cityId: posts.cityId,
  author: USER_SUMMARY_FIELDS,
  title: posts.title,
  tags: posts.tags,
  replyCount: viewerReplyCount,
  isResolved: posts.isResolved,
  hasScamWarning: posts.hasScamWarning,
  status: posts.status,
  createdAt: posts.createdAt,
};

export const selectPostCards = (db) =>
  db
    .select({
      ...COMMON_FIELDS,
      bodyPreview: posts.bodyPreview,
      firstMedia: selectFirstMedia(posts.id),
      mediaCount: selectMediaCount(posts.id),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId));

const defineFeedQuery = (name, feedFilter) =>
  definePageQuery({
    name,
    sortColumns: { createdAt: posts.createdAt, id: posts.id },
    buildQuery: (db, cursorFilter) =>
      selectPostCards(db).where(and(feedFilter, cursorFilter, isPostVisible)),
  });

export const selectCityFeed = defineFeedQuery(
  'city_feed',
  eq(posts.cityId, sql.placeholder('cityId')),
);

export const selectAuthorFeed = defineFeedQuery(
  'author_feed',
  eq(posts.authorId, sql.placeholder('authorId')),
);

export const selectTagFeed = definePageQuery({
  name: 'tag_feed',
  sortColumns: { createdAt: postTags.postCreatedAt, id: postTags.postId },
  buildQuery: (db, cursorFilter) =>
    selectPostCards(db)
      .innerJoin(postTags, eq(postTags.postId, posts.id))
      .where(
        and(
          eq(postTags.cityId, sql.placeholder('cityId')),
          eq(postTags.tagKey, sql.placeholder('tagKey')),
          cursorFilter,
          isPostVisible,
        ),
      ),
});

export const selectPostDetail = definePreparedQuery('select_post_detail', (db) =>
  db
    .select({
      ...COMMON_FIELDS,
      body: posts.body,
      media: selectMediaList(posts.id),
      city: CITY_SUMMARY_FIELDS,
      place: { id: places.id, nameZh: places.nameZh, nameEn: places.nameEn },
      pinnedReplyId: posts.pinnedReplyId,
      editedAt: posts.editedAt,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .innerJoin(cities, eq(cities.id, posts.cityId))
    .leftJoin(
      places,
      and(eq(places.id, posts.placeId), buildVisibilityFilter(VIEWER_PLACEHOLDER, places)),
    )
    .where(isRequestedPost),
);

const selectPostOwner = (db) =>
  db.select({ id: posts.id, authorId: posts.authorId }).from(posts).where(isRequestedPost);

export const selectVisiblePost = definePreparedQuery('select_visible_post', selectPostOwner);

export const lockVisiblePost = definePreparedQuery('lock_visible_post', (db) =>
  selectPostOwner(db).for('no key update'),
);

export const insertPost = async (db, values) =>
  (await db.insert(posts).values(values).returning())[0];

export const updatePostRow = async (db, postId, changes) =>
  (await db.update(posts).set(changes).where(eq(posts.id, postId)).returning())[0];

export const addToReplyCount = definePreparedQuery('add_to_reply_count', (db) =>
  db
    .update(posts)
    .set({ replyCount: sql`${posts.replyCount} + ${sql.placeholder('delta')}` })
    .where(eq(posts.id, sql.placeholder('postId'))),
);

/** Like `lockVisiblePost`, and counts a new reply in the same statement. */
export const incrementReplyCount = definePreparedQuery('increment_reply_count', (db) =>
  db
    .update(posts)
    .set({ replyCount: sql`${posts.replyCount} + 1` })
    .where(isRequestedPost)
    .returning({ authorId: posts.authorId }),
);

export const isPlaceVisible = async (db, viewer, placeId) =>
  (await db.$count(places, and(eq(places.id, placeId), buildVisibilityFilter(viewer, places)))) > 0;
