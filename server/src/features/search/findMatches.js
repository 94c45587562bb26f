import { buildScope, listWindows } from '../searchIndex/scopes.js';
import { buildTsquery, markWordStarts } from '../searchIndex/tokens.js';
import { RESULT_TYPES } from './resultTypes.js';
import { selectPatternStatistics } from './searchQueries.js';

/** The fraction of documents with every pattern, if the patterns occur independently. */
const estimateMatchRate = (statistics) =>
  statistics.reduce((rate, { matchCount, sampleSize }) => (rate * matchCount) / sampleSize, 1);

/** Searches ever more of the newest documents, until a page is full or the scope is exhausted. */
export const findMatches = async (db, viewer, { type, cityId, cursor, limit }, terms) => {
  const { queries, maxSampleSize } = RESULT_TYPES[type];
  const { selectNewestMatches, selectTokenMatches } = queries;
  const scope = buildScope(type, cityId);
  const patterns = terms.map(markWordStarts);
  const sample = { scope, patterns, scanRowCount: maxSampleSize };
  const statistics = await selectPatternStatistics(db, sample);
  const [{ pattern: leadPattern, sampleSize, newestTime }] = statistics;
  const values = { ...sample, leadPattern, cityId, cursor, limit, viewerId: viewer.id };

  const isSmallScope = sampleSize < maxSampleSize;
  if (isSmallScope) return selectNewestMatches(db, { ...values, scanRowCount: null });

  if (sampleSize * estimateMatchRate(statistics) > limit) {
    const page = await selectNewestMatches(db, values);
    if (page.nextCursor) return page;
  }

  const leadTerm = terms[patterns.indexOf(leadPattern)];
  const windowQueries = listWindows(scope, newestTime).map((scopeTokens) =>
    buildTsquery(scopeTokens, leadTerm),
  );
  return selectTokenMatches(db, { ...values, windowQueries });
};
