import * as z from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { userSummarySchema } from './users.js';

export const blockParamsSchema = z.object({ userId: idSchema });

/** The blocked user. `blockedId` equals `id`, and `createdAt` is the time of the block. */
export const blockSchema = userSummarySchema
  .extend({ blockerId: idSchema, blockedId: idSchema, createdAt: timestampSchema })
  .meta({ id: 'Block' });
