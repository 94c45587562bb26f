import { buildScope, buildTsquery, markWordStarts } from '../searchIndex/tokens.js';
import { RESULT_TYPES } from './resultTypes.js';
import { selectPatternStatistics } from './searchQueries.js';

// A document from the token index is a random read, which costs as much as this many scanned rows.
const TOKEN_READ_COST = 8;

/** The fraction of documents with every pattern, if the patterns occur independently. */
const estimateMatchRate = (statistics) =>
  statistics.reduce((rate, { matchCount, sampleSize }) => (rate * matchCount) / sampleSize, 1);

/** Common terms fill a page from the newest documents. Rare terms need the token index. */
export const findMatches = async (db, viewer, { type, cityId, cursor, limit }, terms) => {
  const { queries, maxSampleSize } = RESULT_TYPES[type];
  const { selectNewestMatches, selectTokenMatches } = queries;
  const scope = buildScope(type, cityId);
  const patterns = terms.map(markWordStarts);
  const statistics = await selectPatternStatistics(db, {
    scope,
    patterns,
    scanRowCount: maxSampleSize,
  });
  const [{ pattern: leadPattern, matchCount, sampleSize, scopeToSampleRatio }] = statistics;
  const values = { scope, patterns, leadPattern, cityId, cursor, limit, viewerId: viewer.id };

  const isSmallScope = sampleSize < maxSampleSize;
  if (isSmallScope) return selectNewestMatches(db, { ...values, scanRowCount: null });

  // The scan stops when it has cost as much as the token index would.
  const tokenIndexCost = Math.round(matchCount * scopeToSampleRatio * TOKEN_READ_COST);
  const scanRowCount = Math.max(maxSampleSize, tokenIndexCost);
  if (scanRowCount * estimateMatchRate(statistics) > limit) {
    const page = await selectNewestMatches(db, { ...values, scanRowCount });
    if (page.nextCursor) return page;
  }

  const leadTerm = terms[patterns.indexOf(leadPattern)];
  return selectTokenMatches(db, { ...values, tsquery: buildTsquery(scope, leadTerm) });
};
