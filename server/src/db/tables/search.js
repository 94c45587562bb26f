import { customType, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

const defineTsvector = customType({ dataType: () => 'tsvector' });

/**
 * One row for each post, reply, place, review, event and article, under the id of that source row.
 * The target is what a search returns: a reply's post, a review's place, or else the source itself.
 */
export const searchDocuments = pgTable(
  'search_documents',
  {
    id: uuid().primaryKey(),
    sourceType: text().notNull(),
    scope: text().notNull(),
    targetId: uuid().notNull(),
    // The same in all of a target's documents, which keeps them adjacent in the order index.
    targetTime: defineTimestamp().notNull(),
    // Set for replies and reviews, which a block removes from a target that stays visible.
    authorId: uuid(),
    matchText: text().notNull(),
    // `[{text, locale?}]`: the text as typed, for snippets.
    passages: jsonb().notNull(),
    tokens: defineTsvector().notNull(),
  },
  (table) => [
    index('search_documents_order_index').on(table.scope, table.targetTime, table.targetId),
    // The write that fills the pending list merges it, which takes 2 s at the default of 4,096 KB.
    index('search_documents_token_index')
      .using('gin', table.tokens)
      .with({ gin_pending_list_limit: 256 }),
  ],
);
