import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp } from '../columns.js';
import { defineUserId, users } from './users.js';

export const notifications = pgTable(
  'notifications',
  {
    id: defineId(),
    userId: defineUserId(),
    type: text().notNull(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    actorId: uuid().references(() => users.id),
    details: jsonb().notNull().default({}),
    createdAt: defineCreatedAt(),
    readAt: defineTimestamp(),
  },
  (table) => [index('notifications_user_index').on(table.userId, table.createdAt, table.id)],
);
