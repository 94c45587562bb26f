import { createPageSchema } from '@guzhi/contract/common';
import { searchQuerySchema, searchResultSchema } from '@guzhi/contract/search';

import { createPage } from '../records.js';

const containsText = ({ titles, snippet }, searchText) =>
  [...titles, snippet].some((part) => part?.text.includes(searchText));

export default [
  {
    method: 'GET',
    path: '/search',
    query: searchQuerySchema,
    response: createPageSchema(searchResultSchema),
    handle: ({ query, records }) =>
      createPage(
        records.searchResults.filter(
          ({ type, match }) => type === query.type && containsText(match, query.q),
        ),
        query,
      ),
  },
];
