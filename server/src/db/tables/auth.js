import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { defineUserId } from './users.js';

export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull(),
  language: text().notNull(),
  chineseScript: text().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().notNull(),
    subject: text().notNull(),
    userId: defineUserId(),
    refreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user_index').on(table.userId),
    defineValueCheck('identities_provider_check', table.provider, ['apple', 'google']),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: defineUserId(),
    lastUsedAt: defineTimestamp().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);
