import { cityQuerySchema, citySchema } from '@guzhi/contract/cities';
import { createPageSchema } from '@guzhi/contract/common';
import { homeSchema } from '@guzhi/contract/home';

import { createPage } from '../records.js';

const filterByName = (cities, searchText = '') =>
  cities.filter((city) =>
    `${city.nameEn} ${city.nameZh}`.toLowerCase().includes(searchText.toLowerCase()),
  );

const filterByCity = (records, cityId) => records.filter((record) => record.cityId === cityId);

export default [
  {
    method: 'GET',
    path: '/cities',
    query: cityQuerySchema,
    response: createPageSchema(citySchema),
    handle: ({ query, records }) => createPage(filterByName(records.cities, query.q), query),
  },
  {
    method: 'GET',
    path: '/cities/:id/home',
    response: homeSchema,
    handle: ({ params, records }) => ({
      article: records.articles.find(({ status }) => status === 'published') ?? null,
      events: filterByCity(records.events, params.id),
      posts: filterByCity(records.posts, params.id),
      topPlaces: filterByCity(records.places, params.id),
    }),
  },
];
