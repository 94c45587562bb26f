import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import { savedItemParamsSchema, savedItemSchema } from '@guzhi/contract/savedItems';

import { listSavedItems, saveItem, unsaveItem } from './savedItemService.js';

export const savedItemRoutes = [
  {
    method: 'get',
    path: '/me/saved',
    summary: "List the viewer's saved items, newest first",
    query: pageQuerySchema,
    response: createPageSchema(savedItemSchema),
    handle: (context, { viewer, query }) => listSavedItems(context, viewer, query),
  },
  {
    method: 'put',
    path: '/me/saved/:type/:id',
    summary: 'Save a post, place, event or article',
    params: savedItemParamsSchema,
    response: savedItemSchema,
    handle: (context, { viewer, params }) => saveItem(context, viewer, params),
  },
  {
    method: 'delete',
    path: '/me/saved/:type/:id',
    summary: 'Remove a saved item',
    params: savedItemParamsSchema,
    handle: (context, { viewer, params }) => unsaveItem(context, viewer, params),
  },
];
