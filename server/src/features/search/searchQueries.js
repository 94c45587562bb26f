import { and, eq, getTableName, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { definePageQuery } from '../../db/pagination.js';
import { buildInArrayFilter, definePreparedQuery } from '../../db/preparedQuery.js';
import { searchDocuments } from '../../db/tables/search.js';
import {
  buildBlockFilter,
  buildVisibilityFilter,
  VIEWER_PLACEHOLDER,
} from '../visibility/visibilityFilter.js';

// A pattern is a term in the form that `matchText` has. The lead pattern is the rarest one.
const patterns = sql`unnest(${sql.placeholder('patterns')}::text[]) as pattern`;
const hasLeadPattern = sql`strpos(match_text, ${sql.placeholder('leadPattern')}) > 0`;
const newestFirst = sql`order by target_time desc, target_id desc`;

const candidates = alias(searchDocuments, 'candidates');
const targetDocuments = alias(searchDocuments, 'target_documents');
const hasPattern = sql`strpos(${targetDocuments.matchText}, pattern) > 0`;

/** The FROM and WHERE clauses for the documents of `row`'s target that the viewer may read. */
const buildTargetDocumentsClause = (row) =>
  sql`from ${searchDocuments} ${targetDocuments} where ${and(
    eq(targetDocuments.scope, sql.placeholder('scope')),
    eq(targetDocuments.targetTime, row.targetTime),
    eq(targetDocuments.targetId, row.targetId),
    or(
      isNull(targetDocuments.authorId),
      buildBlockFilter(VIEWER_PLACEHOLDER, targetDocuments.authorId),
    ),
  )}`;

// Each term can be in another document: one in the question, one in an answer.
const hasEveryPattern = sql`(
  select bool_and(strpos(target_text, pattern) > 0) from (
    select string_agg(match_text, chr(10)) as target_text ${buildTargetDocumentsClause(candidates)}
  ) as target, ${patterns}
)`;

const bestDocument = sql`(
  select json_build_object('sourceType', source_type, 'passages', passages)
  ${buildTargetDocumentsClause(searchDocuments)}
  order by (select count(*) from ${patterns} where ${hasPattern}) desc, id = target_id desc, id
  limit 1
)`;

// A null `scanRowCount` reads the whole scope.
const selectNewestDocuments = (cursorFilter) => sql`(
  select target_time, target_id, match_text from ${searchDocuments}
  where ${and(eq(searchDocuments.scope, sql.placeholder('scope')), cursorFilter)}
  ${newestFirst} limit ${sql.placeholder('scanRowCount')}
)`;

// The scope is one of the tokens, and OFFSET 0 hides the outer order. Either would otherwise let
// the planner walk the order index, which reads the whole city for an absent word.
const selectWindowDocuments = (cursorFilter) => sql`(
  select target_time, target_id, match_text from (
    select * from ${searchDocuments} where tokens @@ window_query offset 0
  ) as ${searchDocuments}
  where ${cursorFilter ?? sql`true`}
)`;

// OFFSET 0 sorts the candidates first, so that the checks stop when the page is full.
// CASE fixes their order, so that only a match costs a read of the target's own table.
const selectMatchingIds = (documents, { isCandidateVisible, rowCount }) => sql`array(
  select target_id from (
    select distinct target_time, target_id from ${documents} as documents
    where ${hasLeadPattern} ${newestFirst} offset 0
  ) as ${candidates}
  where case when ${hasEveryPattern} then ${isCandidateVisible} end
  ${newestFirst} limit ${rowCount}
)`;

const selectIdsByScan = (page) => selectMatchingIds(selectNewestDocuments(page.cursorFilter), page);

// LIMIT 1 stops at the first window that fills the page. The last window is the whole scope.
const selectIdsByTokens = (page) => {
  const windowQueries = sql`${sql.placeholder('windowQueries')}::tsquery[]`;
  const windowIds = selectMatchingIds(selectWindowDocuments(page.cursorFilter), page);
  return sql`(
    select ids
    from unnest(${windowQueries}) with ordinality as windows(window_query, window_number),
      lateral (select ${windowIds} as ids offset 0) as matches
    where cardinality(ids) = ${page.rowCount} or window_number = cardinality(${windowQueries})
    limit 1
  )::uuid[]`;
};

const defineMatchQuery = (name, selectIds, isCandidateVisible) =>
  definePageQuery({
    name,
    sortColumns: { targetTime: searchDocuments.targetTime, id: searchDocuments.targetId },
    buildQuery: (db, cursorFilter, rowCount) => {
      const matchingIds = selectIds({ cursorFilter, isCandidateVisible, rowCount });
      return db
        .select({
          id: searchDocuments.targetId,
          targetTime: searchDocuments.targetTime,
          document: bestDocument,
        })
        .from(searchDocuments)
        .where(sql`${searchDocuments.id} = any(${matchingIds})`);
    },
  });

export const defineSearchQueries = ({ table, isListed, selectCards }) => {
  const name = `search_${getTableName(table)}`;
  const isVisible = and(isListed, buildVisibilityFilter(VIEWER_PLACEHOLDER, table));
  const isCandidateVisible = sql`(select ${isVisible} from ${table} where ${eq(table.id, candidates.targetId)})`;
  return {
    selectNewestMatches: defineMatchQuery(`${name}_newest`, selectIdsByScan, isCandidateVisible),
    selectTokenMatches: defineMatchQuery(
      `${name}_by_tokens`,
      selectIdsByTokens,
      isCandidateVisible,
    ),
    selectCardsByIds: definePreparedQuery(`${name}_cards`, (db) =>
      selectCards(db).where(and(buildInArrayFilter(table.id, 'ids'), isVisible)),
    ),
  };
};

/** Counts each pattern in the newest documents. The rarest is first, and the longer wins a tie. */
export const selectPatternStatistics = definePreparedQuery('select_pattern_statistics', (db) => {
  const matchCount = sql`count(*) filter (where strpos(match_text, pattern) > 0)::int`;
  return db
    .select({
      pattern: sql`pattern`,
      matchCount,
      sampleSize: sql`count(match_text)::int`,
      newestTime: sql`max(target_time)`.mapWith(searchDocuments.targetTime),
    })
    .from(sql`${patterns} left join ${selectNewestDocuments()} as documents on true`)
    .groupBy(sql`pattern`)
    .orderBy(matchCount, sql`octet_length(pattern) desc`);
});
