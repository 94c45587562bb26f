import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import { savedItemSchema } from '@guzhi/contract/savedItems';

import { createPage, findRecord } from '../records.js';
import { buildSavedItem } from '../savedItemFactories.js';

const omitItem = (items, id) => items.filter((item) => item.id !== id);

export default [
  {
    method: 'GET',
    path: '/me/saved',
    query: pageQuerySchema,
    response: createPageSchema(savedItemSchema),
    handle: ({ query, records }) => createPage(records.savedItems, query),
  },
  {
    method: 'PUT',
    path: '/me/saved/:type/:id',
    response: savedItemSchema,
    handle: ({ params: { type, id }, records }) => {
      const item = buildSavedItem(type, findRecord(records[`${type}s`], id));
      records.savedItems = [item, ...omitItem(records.savedItems, id)];
      return item;
    },
  },
  {
    method: 'DELETE',
    path: '/me/saved/:type/:id',
    handle: ({ params, records }) => {
      records.savedItems = omitItem(records.savedItems, params.id);
    },
  },
];
