import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';
import { defineUserId } from './users.js';

export const termsAcceptances = pgTable(
  'terms_acceptances',
  { userId: defineUserId(), version: text().notNull(), acceptedAt: defineTimestamp().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);
