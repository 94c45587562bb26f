import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { ApiError } from '../../http/ApiError.js';

const checkHealth = async ({ db }) => {
  try {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  } catch {
    throw new ApiError('service_unavailable', 'the database does not answer');
  }
};

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  },
];
