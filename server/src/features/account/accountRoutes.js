import { accountExportSchema, deleteAccountQuerySchema } from '@guzhi/contract/account';

import { deleteAccount } from './deletionService.js';
import { exportAccount } from './exportService.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me/export',
    summary: "Export the signed-in user's data",
    response: accountExportSchema,
    handle: (context, { viewer }) => exportAccount(context, viewer),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account; deleteContent=true also deletes its posts, replies and reviews',
    access: 'session',
    allowsSuspended: true,
    endsSession: true,
    query: deleteAccountQuerySchema,
    handle: (context, { viewer, query }) =>
      deleteAccount(context, {
        userId: viewer.id,
        shouldDeleteContent: query.deleteContent === 'true',
      }),
  },
];
