import { ne } from 'drizzle-orm';
import { check, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { defineCreatedAt } from '../columns.js';
import { defineUserId } from './users.js';

export const blocks = pgTable(
  'blocks',
  { blockerId: defineUserId(), blockedId: defineUserId(), createdAt: defineCreatedAt() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
    index('blocks_list_index').on(table.blockerId, table.createdAt, table.blockedId),
    check('blocks_distinct_users_check', ne(table.blockerId, table.blockedId)),
  ],
);
