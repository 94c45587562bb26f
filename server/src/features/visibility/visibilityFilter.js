import { and, eq, or, sql } from 'drizzle-orm';

import { articles } from '../../db/tables/articles.js';
import { blocks } from '../../db/tables/blocks.js';
import { events, isRsvpActive, rsvps } from '../../db/tables/events.js';
import { places, reviews } from '../../db/tables/places.js';
import { posts, replies } from '../../db/tables/posts.js';
import { users } from '../../db/tables/users.js';

/** Pass this as `viewer` in a prepared query, and give `viewerId` when running it. */
export const VIEWER_PLACEHOLDER = { id: sql.placeholder('viewerId') };

/** The visitor of a public page. No user has the nil UUID, so it owns and blocks nothing. */
export const ANONYMOUS_VIEWER = { id: '00000000-0000-0000-0000-000000000000' };

export const selectBlockedUserIds = (viewer) => sql`(
  select ${blocks.blockedId} from ${blocks} where ${eq(blocks.blockerId, viewer.id)}
  union all
  select ${blocks.blockerId} from ${blocks} where ${eq(blocks.blockedId, viewer.id)}
)`;

export const buildHasBlocksFilter = (viewer) => sql`exists ${selectBlockedUserIds(viewer)}`;

/** True unless the viewer and that user have a block in either direction. */
export const buildBlockFilter = (viewer, userIdColumn) =>
  // PostgreSQL hashes a NOT IN list once a query, where NOT EXISTS would probe it once a row.
  sql`${userIdColumn} not in ${selectBlockedUserIds(viewer)}`;

const buildStatusFilter = (viewer, table, ownerIdColumn) =>
  or(
    sql`${table.status} = 'visible'`,
    and(sql`${table.status} = 'hidden'`, eq(ownerIdColumn, viewer.id)),
  );

const buildAuthoredFilter = (viewer, table) =>
  and(buildStatusFilter(viewer, table, table.authorId), buildBlockFilter(viewer, table.authorId));

// A place belongs to its city, so a block of its creator does not hide it.
const buildPlaceFilter = (viewer) => buildStatusFilter(viewer, places, places.createdBy);

const buildUserFilter = (viewer) =>
  and(
    sql`${users.status} <> 'deleted'`,
    or(sql`not ${users.isHidden}`, eq(users.id, viewer.id)),
    buildBlockFilter(viewer, users.id),
  );

// A hidden event stays readable to its attendees too, so that they can still cancel.
const buildEventFilter = (viewer) => {
  const isViewerRsvp = and(eq(rsvps.userId, viewer.id), eq(rsvps.eventId, events.id));
  const isAttendee = sql`exists (select from ${rsvps} where ${and(isViewerRsvp, isRsvpActive)})`;
  return and(
    or(sql`not ${events.isHidden}`, eq(events.hostId, viewer.id), isAttendee),
    buildBlockFilter(viewer, events.hostId),
  );
};

const buildArticleFilter = (viewer) => {
  const isEditor = and(eq(users.id, viewer.id), sql`${users.role} = 'editor'`);
  return sql`(${articles.status} = 'published' or exists (select from ${users} where ${isEditor}))`;
};

const FILTER_BUILDERS = new Map([
  [articles, buildArticleFilter],
  [posts, buildAuthoredFilter],
  [replies, buildAuthoredFilter],
  [places, buildPlaceFilter],
  [reviews, buildAuthoredFilter],
  [events, buildEventFilter],
  [users, buildUserFilter],
]);

/**
 * The SQL predicate for the rows of `table` that `viewer` may read. Hidden rows stay readable to
 * their owner. Pass `tableAlias` when the query reads the table under another name.
 */
export const buildVisibilityFilter = (viewer, table, tableAlias = table) =>
  FILTER_BUILDERS.get(table)(viewer, tableAlias);
