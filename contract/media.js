import * as z from 'zod';

import { idSchema } from './common.js';
import { MAX_IMAGE_COUNT, MAX_VIDEO_DURATION_SEC } from './limits.js';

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

/** Rounds first, because a clip trimmed to 3:00 usually lasts a few frames longer. */
export const isVideoTooLong = (durationSec) => Math.round(durationSec) > MAX_VIDEO_DURATION_SEC;
