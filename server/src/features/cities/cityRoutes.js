import { cityQuerySchema, citySchema } from '@guzhi/contract/cities';
import { createPageSchema } from '@guzhi/contract/common';

import { searchCities } from './citySearch.js';

export const cityRoutes = [
  {
    method: 'get',
    path: '/cities',
    summary: 'List cities by name, by position or by popularity',
    query: cityQuerySchema,
    response: createPageSchema(citySchema),
    handle: ({ db }, { query }) => searchCities(db, query),
  },
];
