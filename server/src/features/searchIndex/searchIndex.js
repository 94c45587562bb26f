import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { buildPlaceholders, definePreparedQuery } from '../../db/preparedQuery.js';
import { searchDocuments } from '../../db/tables/search.js';
import { buildDocument, selectSourceRows } from './documents.js';
import { SOURCES } from './sources.js';

const ROW_QUERIES = Object.fromEntries(
  Object.entries(SOURCES).map(([sourceType, { table }]) => [
    sourceType,
    definePreparedQuery(`select_${sourceType}_to_index`, (db) =>
      selectSourceRows(db, sourceType, eq(table.id, sql.placeholder('id'))),
    ),
  ]),
);

const upsertDocument = definePreparedQuery('upsert_search_document', (db) => {
  const values = buildPlaceholders(Object.keys(getTableColumns(searchDocuments)));
  return db
    .insert(searchDocuments)
    .values(values)
    .onConflictDoUpdate({ target: searchDocuments.id, set: values });
});

/** Deleting a target's own document also deletes those of its replies. */
const deleteDocument = async (db, id) => {
  const { scope, targetTime, targetId } = searchDocuments;
  const [document] = await db
    .delete(searchDocuments)
    .where(eq(searchDocuments.id, id))
    .returning({ scope, targetTime, targetId });
  if (document?.targetId !== id) return;
  await db
    .delete(searchDocuments)
    .where(and(eq(scope, document.scope), eq(targetTime, document.targetTime), eq(targetId, id)));
};

/** Makes the index agree with one row. Call it in the transaction that wrote the row. */
export const indexContent = async (db, sourceType, id) => {
  const [row] = await ROW_QUERIES[sourceType](db, { id });
  if (row) await upsertDocument(db, buildDocument(sourceType, row));
  else await deleteDocument(db, id);
};
