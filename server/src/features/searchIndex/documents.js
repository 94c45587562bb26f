import { and, eq } from 'drizzle-orm';

import { foldText } from '../../text/foldText.js';
import { buildScope, listScopeTokens } from './scopes.js';
import { SOURCES } from './sources.js';
import { buildTsvector, markWordStarts } from './tokens.js';

/** Selects the rows of `sourceType` that pass `filter` and belong in the index. */
export const selectSourceRows = (db, sourceType, filter) => {
  const { table, target, targetIdColumn, isIndexed, fields } = SOURCES[sourceType];
  const query = db
    .select({
      ...fields,
      id: table.id,
      cityId: target.table.cityId,
      targetId: target.table.id,
      targetTime: target.timeColumn,
    })
    .from(table)
    .where(and(filter, isIndexed));
  return targetIdColumn
    ? query.innerJoin(target.table, eq(target.table.id, targetIdColumn))
    : query;
};

export const buildDocument = (sourceType, row) => {
  const { target, listKeywords, listPassages } = SOURCES[sourceType];
  const scope = buildScope(target.type, row.cityId);
  const passages = listPassages(row);
  const text = foldText(
    [...listKeywords(row), ...passages.map((passage) => passage.text)].join('\n'),
  );
  return {
    id: row.id,
    sourceType,
    scope,
    targetId: row.targetId,
    targetTime: row.targetTime,
    authorId: row.authorId ?? null,
    matchText: markWordStarts(text),
    passages,
    tokens: buildTsvector(listScopeTokens(scope, row.targetTime), text),
  };
};
