import { eq, sql } from 'drizzle-orm';

import { events } from '../../db/tables/events.js';
import { places, reviews } from '../../db/tables/places.js';
import { posts, replies } from '../../db/tables/posts.js';
import { users } from '../../db/tables/users.js';
import { updateEventRow } from '../events/eventQueries.js';
import { setPlaceStatus } from '../places/placeService.js';
import { setReviewStatus } from '../places/reviewService.js';
import { setPostStatus } from '../posts/postService.js';
import { setReplyStatus } from '../posts/replyService.js';
import { updateUser } from '../users/userQueries.js';

const NO_TITLE = sql`null`;

const joinLines = (...lines) => sql`concat_ws(chr(10), ${sql.join(lines, sql`, `)})`;

/**
 * How moderation reads and hides each type of target. `parent` is the content on whose screen the
 * target appears: its row lock guards the target, and a reporter must be able to see it too.
 */
export const TARGET_TYPES = {
  post: {
    table: posts,
    fields: {
      authorId: posts.authorId,
      title: posts.title,
      text: joinLines(posts.body, sql`'#' || nullif(array_to_string(${posts.tags}, ' #'), '')`),
      isDeleted: eq(posts.status, 'deleted'),
    },
    setStatus: setPostStatus,
  },
  reply: {
    table: replies,
    parent: { type: 'post', idColumn: replies.postId },
    fields: {
      authorId: replies.authorId,
      title: NO_TITLE,
      text: replies.body,
      isDeleted: eq(replies.status, 'deleted'),
    },
    setStatus: setReplyStatus,
  },
  review: {
    table: reviews,
    parent: { type: 'place', idColumn: reviews.placeId },
    fields: {
      authorId: reviews.authorId,
      title: sql`repeat('★', ${reviews.rating})`,
      text: reviews.text,
      isDeleted: reviews.isDeleted,
    },
    setStatus: setReviewStatus,
  },
  place: {
    table: places,
    fields: {
      authorId: places.createdBy,
      title: sql`concat_ws(' · ', ${places.nameZh}, ${places.nameEn})`,
      text: joinLines(places.address, places.phone, places.website),
      isDeleted: sql`false`,
    },
    setStatus: setPlaceStatus,
  },
  event: {
    table: events,
    fields: {
      authorId: events.hostId,
      title: events.title,
      text: joinLines(
        events.description,
        events.venue,
        sql`replace(${events.startLocal}, 'T', ' ')`,
      ),
      isDeleted: sql`false`,
    },
    setStatus: (tx, id, status) => updateEventRow(tx.db, id, { isHidden: status === 'hidden' }),
  },
  user: {
    table: users,
    fields: {
      authorId: users.id,
      title: users.displayName,
      text: joinLines(users.school),
      isDeleted: eq(users.status, 'deleted'),
    },
    setStatus: (tx, id, status) => updateUser(tx.db, id, { isHidden: status === 'hidden' }),
  },
};
