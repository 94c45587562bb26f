import * as z from 'zod';

import { idSchema } from './common.js';
import { MAX_IMAGE_COUNT } from './limits.js';

export const mediaSchema = z
  .object({
    id: idSchema,
    type: z.enum(['image', 'video']),
    url: z.string(),
    thumbUrl: z.string(),
    blurhash: z.string(),
    durationSec: z.int().nullable(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Media' });

export const mediaIdsSchema = z.array(idSchema).max(MAX_IMAGE_COUNT);
