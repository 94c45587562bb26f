import { ne, sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { defineUserId, users } from './users.js';

/** One row for a pair of users. It outlives a withdrawal, so that a decline does too. */
export const contacts = pgTable(
  'contacts',
  {
    id: defineId(),
    senderId: defineUserId(),
    recipientId: defineUserId(),
    state: text().notNull(),
    // This user no longer receives the other's requests.
    declinedBy: uuid().references(() => users.id),
    note: text(),
    senderDetails: jsonb(),
    recipientDetails: jsonb(),
    updatedAt: defineTimestamp().notNull(),
  },
  ({ id, senderId, recipientId, state, updatedAt }) => [
    uniqueIndex('contacts_pair_index').on(
      sql`least(${senderId}, ${recipientId})`,
      sql`greatest(${senderId}, ${recipientId})`,
    ),
    index('contacts_sender_index').on(senderId, state, updatedAt, id),
    index('contacts_recipient_index').on(recipientId, state, updatedAt, id),
    defineValueCheck('contacts_state_check', state, ['pending', 'accepted', 'withdrawn']),
    check('contacts_distinct_users_check', ne(senderId, recipientId)),
  ],
);
