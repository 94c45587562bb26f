import { getLocaleTag } from '@guzhi/contract/common';

import { buildScope, buildTsquery, markWordStarts } from '../searchIndex/tokens.js';
import { highlightText } from './highlights.js';
import { RESULT_TYPES } from './resultTypes.js';
import { selectRarestPattern } from './searchQueries.js';
import { buildSnippet } from './snippets.js';
import { parseTerms } from './terms.js';

const SCAN_ROW_COUNT = 2000;
// The token index is slow for a common term, so a query of several common terms scans further.
const SCAN_ROWS_PER_SAMPLED_MATCH = 250;

const planSearch = async (db, scope, patterns) => {
  if (patterns.length === 1) return { leadPattern: patterns[0], scanRowCount: SCAN_ROW_COUNT };
  const [rarest] = await selectRarestPattern(db, { scope, patterns, scanRowCount: SCAN_ROW_COUNT });
  return {
    leadPattern: rarest.pattern,
    scanRowCount: rarest.documentCount * SCAN_ROWS_PER_SAMPLED_MATCH,
  };
};

/** A common term fills its page from the newest documents. A rare one needs the token index. */
const findMatches = async (db, viewer, { type, cityId, cursor, limit }, terms) => {
  const { selectNewestMatches, selectTokenMatches } = RESULT_TYPES[type].queries;
  const scope = buildScope(type, cityId);
  const patterns = terms.map(markWordStarts);
  const plan = await planSearch(db, scope, patterns);
  const values = { ...plan, scope, patterns, cityId, cursor, limit, viewerId: viewer.id };

  const page = await selectNewestMatches(db, values);
  if (page.nextCursor) return page;
  const leadTerm = terms[patterns.indexOf(plan.leadPattern)];
  return selectTokenMatches(db, { ...values, tsquery: buildTsquery(scope, leadTerm) });
};

const highlightTitles = (titles, terms) =>
  [...new Set(titles.filter(Boolean))]
    .map((title) => highlightText(title, terms))
    .filter(({ highlights }) => highlights.length > 0);

// Within a page, a place with that name comes before the places whose reviews mention it.
const getRank = ({ document }) => Number(document.sourceType === 'review');

export const searchContent = async ({ db, config, clock }, viewer, query) => {
  const { type, cityId, q } = query;
  const terms = parseTerms(q);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const { queries, formatCard, titleFields } = RESULT_TYPES[type];
  const { items: matches, nextCursor } = await findMatches(db, viewer, query, terms);
  const ids = matches.map((match) => match.id);
  const rows = await queries.selectCardsByIds(db, { ids, cityId, viewerId: viewer.id });
  const cards = new Map(rows.map((row) => [row.id, formatCard(config, row, clock.now())]));

  const formatResult = ({ id, document }) => {
    const card = cards.get(id);
    const titles = highlightTitles(
      titleFields.map((field) => card[field]),
      terms,
    );
    const snippet = buildSnippet(document, terms, getLocaleTag(viewer));
    return { ...card, type, match: { titles, snippet } };
  };

  // A target that was deleted between the two queries has no card.
  const items = matches
    .filter(({ id }) => cards.has(id))
    .sort((a, b) => getRank(a) - getRank(b))
    .map(formatResult);
  return { items, nextCursor };
};
