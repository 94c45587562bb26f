import { MAX_UNREAD_COUNT } from '@guzhi/contract/notifications';
import { and, count, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedInsert, definePreparedQuery } from '../../db/preparedQuery.js';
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

const isVisibleToViewer = and(
  eq(notifications.userId, VIEWER_PLACEHOLDER.id),
  or(isNull(notifications.actorId), buildBlockFilter(VIEWER_PLACEHOLDER, notifications.actorId)),
  or(
    isNull(notifications.replyId),
    and(
      buildVisibilityFilter(VIEWER_PLACEHOLDER, replies),
      buildVisibilityFilter(VIEWER_PLACEHOLDER, posts),
    ),
  ),
);

// The note of a dismissal is about the reports, so it is only for the log.
const isExplainedAction = and(
  eq(moderationActions.id, notifications.moderationActionId),
  sql`${moderationActions.action} <> 'dismiss'`,
);

const selectVisibleNotifications = (db, filter) =>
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
    .where(and(isVisibleToViewer, filter));

const defineNotificationPage = (name, filter) =>
  definePageQuery({
    name,
    sortColumns: { createdAt: notifications.createdAt, id: notifications.id },
    buildQuery: (db, cursorFilter) => selectVisibleNotifications(db, and(filter, cursorFilter)),
  });

export const selectNotificationPage = defineNotificationPage('notifications');

const isUnmailedReply = and(eq(notifications.type, 'reply_created'), notifications.isMailPending);

export const selectUnmailedReplyPage = defineNotificationPage(
  'unmailed_replies',
  and(isUnmailedReply, isNull(notifications.readAt)),
);

export const selectNotification = definePreparedQuery('select_notification', (db) =>
  selectVisibleNotifications(db, eq(notifications.id, sql.placeholder('notificationId'))),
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
        sql`${users.id} = any(${sql.placeholder('userIds')})`,
        sql`${users.status} <> 'deleted'`,
        buildBlockFilter(VIEWER_PLACEHOLDER, users.id),
      ),
    )
    // Concurrent transactions then lock the recipients' digest jobs in the same order.
    .orderBy(users.id),
);

export const insertNotification = definePreparedInsert(notifications, [
  'id',
  'userId',
  'type',
  'targetType',
  'targetId',
  'actorId',
  'replyId',
  'announcementId',
  'moderationActionId',
  'isMailPending',
  'createdAt',
]);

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

export const markRepliesMailed = (db, userId, newestCreatedAt) =>
  db
    .update(notifications)
    .set({ isMailPending: false })
    .where(
      and(
        eq(notifications.userId, userId),
        isUnmailedReply,
        sql`${notifications.createdAt} <= ${newestCreatedAt}`,
      ),
    );

export const findEventFacts = async (db, viewer, eventId) => {
  const [event] = await db
    .select({ startLocal: events.startLocal, venue: events.venue })
    .from(events)
    .where(and(eq(events.id, eventId), buildVisibilityFilter(viewer, events)));
  return event;
};
