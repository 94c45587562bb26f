import { and, eq, gt, notExists, sql } from 'drizzle-orm';

import { insertMissingRows } from '../../db/bulkInsert.js';
import { searchDocuments } from '../../db/tables/search.js';
import { buildDocument, selectSourceRows } from './documents.js';
import { SOURCES } from './sources.js';

const BATCH_SIZE = 1000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Compares two primary keys, both from `afterId` on, and reads no text. */
const listUnindexedIds = async (db, table, afterId) => {
  const document = db
    .select({ id: searchDocuments.id })
    .from(searchDocuments)
    .where(and(eq(searchDocuments.id, table.id), gt(searchDocuments.id, afterId)));
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(gt(table.id, afterId), notExists(document)))
    .orderBy(table.id)
    .limit(BATCH_SIZE);
  return rows.map((row) => row.id);
};

const indexBatch = (db, sourceType, ids) =>
  db.transaction(async (tx) => {
    // GIN merges its pending list in bulk, which is faster the longer the list is.
    await tx.execute(sql`set local gin_pending_list_limit = '64MB'; set local work_mem = '128MB'`);
    const { table } = SOURCES[sourceType];
    const isInBatch = sql`${table.id} = any(${sql.param(ids)})`;
    // The lock keeps a running server from deleting a row between this read and the insert.
    const rows = await selectSourceRows(tx, sourceType, isInBatch).for('share', { of: table });
    return insertMissingRows(
      tx,
      searchDocuments,
      rows.map((row) => buildDocument(sourceType, row)),
    );
  });

/** Indexes every row that has no document, and returns the number of new documents. */
export const indexMissingContent = async (db) => {
  let documentCount = 0;
  for (const [sourceType, { table }] of Object.entries(SOURCES)) {
    let ids = await listUnindexedIds(db, table, NIL_UUID);
    while (ids.length > 0) {
      documentCount += await indexBatch(db, sourceType, ids);
      ids = await listUnindexedIds(db, table, ids.at(-1));
    }
  }
  if (documentCount > 0) {
    await db.execute(sql`select gin_clean_pending_list('search_documents_token_index')`);
    await db.execute(sql`analyze ${searchDocuments}`);
  }
  return documentCount;
};
