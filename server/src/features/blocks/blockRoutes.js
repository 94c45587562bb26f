import { blockParamsSchema, blockSchema } from '@guzhi/contract/blocks';
import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';

import { blockUser, listBlocks, unblockUser } from './blockService.js';

export const blockRoutes = [
  {
    method: 'get',
    path: '/blocks',
    summary: 'List the users whom the viewer has blocked, newest first',
    query: pageQuerySchema,
    response: createPageSchema(blockSchema),
    handle: (context, { viewer, query }) => listBlocks(context, viewer, query),
  },
  {
    method: 'put',
    path: '/blocks/:userId',
    summary: 'Block a user',
    allowsSuspended: true,
    params: blockParamsSchema,
    handle: (context, { viewer, params }) => blockUser(context, viewer, params.userId),
  },
  {
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Remove an own block',
    allowsSuspended: true,
    params: blockParamsSchema,
    handle: (context, { viewer, params }) => unblockUser(context, viewer, params.userId),
  },
];
