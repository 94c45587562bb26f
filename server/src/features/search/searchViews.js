import { getLocaleTag } from '@guzhi/contract/common';

import { findMatches } from './findMatches.js';
import { highlightText } from './highlights.js';
import { RESULT_TYPES } from './resultTypes.js';
import { buildSnippet } from './snippets.js';
import { parseTerms } from './terms.js';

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
