import { createPageSchema } from '@guzhi/contract/common';
import { searchQuerySchema, searchResultSchema } from '@guzhi/contract/search';

import { searchContent } from './searchViews.js';

export const searchRoutes = [
  {
    method: 'get',
    path: '/search',
    summary: "Search a city's posts, places, events or articles",
    query: searchQuerySchema,
    response: createPageSchema(searchResultSchema),
    handle: (context, { viewer, query }) => searchContent(context, viewer, query),
  },
];
