import { eq } from 'drizzle-orm';

import { posts, replies } from '../../db/tables/posts.js';
import { saveCase } from './caseQueries.js';
import { findScamPhrases } from './findScamPhrases.js';

const TABLES = { post: posts, reply: replies };

/**
 * Makes the caution and the queue item of a post or reply agree with the text in `row`.
 * The caller holds the post's row lock.
 */
export const syncScamWarning = async (tx, type, row) => {
  const { id, authorId, title, body, tags = [] } = row;
  const scamPhrases = findScamPhrases([title, body, ...tags].filter(Boolean));
  const hasScamWarning = scamPhrases.length > 0;
  if (!hasScamWarning && !row.hasScamWarning) return;

  const table = TABLES[type];
  await tx.db.update(table).set({ hasScamWarning }).where(eq(table.id, id));
  await saveCase(tx, { type, id, authorId }, { scamPhrases });
};
