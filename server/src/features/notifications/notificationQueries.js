import { MAX_UNREAD_COUNT } from '@guzhi/contract/notifications';
import { and, count, desc, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { buildInArrayFilter, definePreparedQuery } from '../../db/preparedQuery.js';
import { eventAnnouncements, events } from '../../db/tables/events.js';
import { moderationActions } from '../../db/tables/moderation.js';
import { notifications } from '../../db/tables/notifications.js';
import { posts, replies } from '../../db/tables/posts.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import {
  buildBlockFilter,
  buildVisibilityFilter,
  VIEWER_PLACEHOLDER,
} from '../visibility/visibilityFilter.js';
import { selectIsSwitchOn } from './notificationSettings.js';

const buildNotificationFilter = (viewer) =>
  and(
    eq(notifications.userId, viewer.id),
    or(isNull(notifications.actorId), buildBlockFilter(viewer, notifications.actorId)),
    or(
      isNull(notifications.replyId),
      and(buildVisibilityFilter(viewer, replies), buildVisibilityFilter(viewer, posts)),
    ),
  );

// The note of a dismissal is about the reports, so it is only for the log.
const isExplainedAction = and(
  eq(moderationActions.id, notifications.moderationActionId),
  sql`${moderationActions.action} <> 'dismiss'`,
);

const selectVisibleNotifications = (db, filter, viewer = VIEWER_PLACEHOLDER) =>
  db
    .select({
      id: notifications.id,
      type: notifications.type,
      targetType: notifications.targetType,
      targetId: notifications.targetId,
      actor: USER_SUMMARY_FIELDS,
      text: sql`coalesce(${replies.body}, ${eventAnnouncements.text}, ${moderationActions.note})`,
      reason: moderationActions.reason,
      readAt: notifications.readAt,
      createdAt: notifications.createdAt,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(replies, eq(replies.id, notifications.replyId))
    .leftJoin(posts, eq(posts.id, replies.postId))
    .leftJoin(eventAnnouncements, eq(eventAnnouncements.id, notifications.announcementId))
    .leftJoin(moderationActions, isExplainedAction)
    .where(and(buildNotificationFilter(viewer), filter));

export const selectNotificationPage = definePageQuery({
  name: 'notifications',
  sortColumns: { createdAt: notifications.createdAt, id: notifications.id },
  buildQuery: (db, cursorFilter) => selectVisibleNotifications(db, cursorFilter),
});

const isRequested = buildInArrayFilter(notifications.id, 'ids');

/** The viewer of each row is its own recipient. */
export const selectNotifications = definePreparedQuery('select_notifications', (db) =>
  selectVisibleNotifications(db, isRequested, { id: notifications.userId }),
);

export const selectUnmailedReplies = definePreparedQuery('select_unmailed_replies', (db) =>
  selectVisibleNotifications(
    db,
    and(
      eq(notifications.type, 'reply_created'),
      notifications.isMailPending,
      isNull(notifications.readAt),
    ),
  ).orderBy(desc(notifications.createdAt)),
);

export const selectUnreadCount = definePreparedQuery('select_unread_count', (db) => {
  const unreadRows = selectVisibleNotifications(db, isNull(notifications.readAt));
  return db
    .select({ unreadCount: count() })
    .from(sql`${unreadRows.limit(MAX_UNREAD_COUNT)} unread`);
});

/** The viewer is the actor, who may be null. */
export const selectRecipients = definePreparedQuery('select_recipients', (db) =>
  db
    .select({
      id: users.id,
      language: users.language,
      isPushEnabled: selectIsSwitchOn(sql.placeholder('pushSwitchName')),
      isMailEnabled: selectIsSwitchOn(sql.placeholder('mailSwitchName')),
    })
    .from(users)
    .where(
      and(
        buildInArrayFilter(users.id, 'userIds'),
        sql`${users.status} <> 'deleted'`,
        buildBlockFilter(VIEWER_PLACEHOLDER, users.id),
      ),
    )
    // Concurrent transactions then lock the recipients' digest jobs in the same order.
    .orderBy(users.id),
);

/** Inserts one row for each element of the equally long `ids`, `userIds` and `mailFlags`. */
export const insertNotifications = definePreparedQuery('insert_notifications', (db) =>
  db.insert(notifications).values({
    id: sql`unnest(${sql.placeholder('ids')}::uuid[])`,
    userId: sql`unnest(${sql.placeholder('userIds')}::uuid[])`,
    isMailPending: sql`unnest(${sql.placeholder('mailFlags')}::boolean[])`,
    type: sql.placeholder('type'),
    targetType: sql.placeholder('targetType'),
    targetId: sql.placeholder('targetId'),
    actorId: sql.placeholder('actorId'),
    replyId: sql.placeholder('replyId'),
    announcementId: sql.placeholder('announcementId'),
    moderationActionId: sql.placeholder('moderationActionId'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

export const markNotificationsRead = (db, userId, ids, readAt) =>
  db
    .update(notifications)
    .set({ readAt })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        ids && inArray(notifications.id, ids),
      ),
    );

export const markNotificationsMailed = definePreparedQuery('mark_notifications_mailed', (db) =>
  db.update(notifications).set({ isMailPending: false }).where(isRequested),
);

export const findEventFacts = async (db, viewer, eventId) => {
  const [event] = await db
    .select({
      startLocal: events.startLocal,
      endLocal: events.endLocal,
      venue: events.venue,
      isHidden: events.isHidden,
    })
    .from(events)
    .where(and(eq(events.id, eventId), buildVisibilityFilter(viewer, events)));
  return event;
};
