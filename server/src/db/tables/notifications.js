import { isNotNull, isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp } from '../columns.js';
import { eventAnnouncements } from './events.js';
import { moderationActions } from './moderation.js';
import { replies } from './posts.js';
import { defineUserId, users } from './users.js';

/** Rows hold ids and no text, so an edited, hidden or deleted source never shows through them. */
export const notifications = pgTable(
  'notifications',
  {
    id: defineId(),
    userId: defineUserId(),
    type: text().notNull(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    replyId: uuid().references(() => replies.id),
    announcementId: uuid().references(() => eventAnnouncements.id, { onDelete: 'cascade' }),
    moderationActionId: uuid().references(() => moderationActions.id),
    isMailPending: boolean().notNull(),
    createdAt: defineCreatedAt(),
    readAt: defineTimestamp(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
    index('notifications_announcement_index')
      .on(table.announcementId)
      .where(isNotNull(table.announcementId)),
  ],
);
