import * as z from 'zod';

import { createPageSchema, idSchema, timestampSchema } from './common.js';
import { MAX_PAGE_SIZE } from './limits.js';
import { decisionReasonSchema } from './moderation.js';
import { userSummarySchema } from './users.js';

/** The kind of each notification type. A user has one switch for each kind and channel. */
export const NOTIFICATION_KIND_BY_TYPE = {
  reply_created: 'replies',
  rsvp_promoted: 'promotions',
  event_cancelled: 'cancellations',
  rsvp_removed: 'cancellations',
  event_changed: 'eventChanges',
  event_announcement: 'announcements',
  event_reminder: 'reminders',
  contact_requested: 'contacts',
  contact_accepted: 'contacts',
  content_under_review: 'moderation',
  content_hidden: 'moderation',
  content_restored: 'moderation',
  account_suspended: 'moderation',
  account_unsuspended: 'moderation',
  appeal_rejected: 'moderation',
  content_auto_hidden: 'moderation',
};

export const NOTIFICATION_KINDS = [...new Set(Object.values(NOTIFICATION_KIND_BY_TYPE))];
export const NOTIFICATION_CHANNELS = ['push', 'email'];

const kindSchema = z.enum(NOTIFICATION_KINDS);
const channelSchema = z.enum(NOTIFICATION_CHANNELS);

export const notificationSettingsSchema = z
  .record(kindSchema, z.record(channelSchema, z.boolean()))
  .meta({ id: 'NotificationSettings' });

export const updateNotificationSettingsSchema = z.partialRecord(
  kindSchema,
  z.partialRecord(channelSchema, z.boolean()),
);

/**
 * `title` and `imageUrl` describe the target, and are null when it is unavailable. `text` is an
 * excerpt of the reply, announcement or moderator's note, and `reason` is that of a hide or a
 * suspension. The socket's `notification:created` adds `isPushEnabled`.
 */
const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(Object.keys(NOTIFICATION_KIND_BY_TYPE)),
    targetType: z.string(),
    targetId: idSchema,
    title: z.string().nullable(),
    imageUrl: z.string().nullable(),
    actor: userSummarySchema.nullable(),
    text: z.string().nullable(),
    reason: decisionReasonSchema.nullish(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const MAX_UNREAD_COUNT = 100;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int().max(MAX_UNREAD_COUNT),
});

/** Without `ids`, every notification is marked as read. */
export const markReadSchema = z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional() });

/** The page checks the signature itself, so that a truncated link gets a page and not JSON. */
export const unsubscribeQuerySchema = z
  .object({ userId: z.string(), kind: z.string(), signature: z.string() })
  .partial();
