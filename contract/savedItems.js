import * as z from 'zod';

import { CONTENT_TYPES, idSchema, timestampSchema } from './common.js';
import { contentSummarySchema } from './links.js';

export const MAX_SAVED_ITEM_COUNT = 500;

export const savedItemParamsSchema = z.object({ type: z.enum(CONTENT_TYPES), id: idSchema });

export const savedItemSchema = contentSummarySchema
  .extend({ savedAt: timestampSchema })
  .meta({ id: 'SavedItem' });
