import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineUserId } from './users.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: defineUserId(),
    resourceType: text().notNull(),
    key: text().notNull(),
    resourceId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.resourceType, table.key] })],
);
