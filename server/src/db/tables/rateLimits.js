import { bigint, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

export const rateLimits = pgTable(
  'rate_limits',
  {
    name: text().notNull(),
    subject: text().notNull(),
    usedAmount: bigint({ mode: 'number' }).notNull(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.name, table.subject] })],
);
