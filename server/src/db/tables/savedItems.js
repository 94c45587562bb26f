import { CONTENT_TYPES } from '@guzhi/contract/common';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineValueCheck } from '../columns.js';
import { defineUserId } from './users.js';

export const savedItems = pgTable(
  'saved_items',
  {
    userId: defineUserId(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.targetId] }),
    index('saved_items_user_index').on(table.userId, table.createdAt, table.targetId),
    defineValueCheck('saved_items_target_type_check', table.targetType, CONTENT_TYPES),
  ],
);
