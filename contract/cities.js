import * as z from 'zod';

import { idSchema, pageQuerySchema, positionQueryShape, searchTextSchema } from './common.js';

export const citySchema = z
  .object({
    id: idSchema,
    nameZh: z.string(),
    nameZhHant: z.string(),
    nameEn: z.string(),
    region: z.string().nullable(),
    regionZh: z.string().nullable(),
    regionZhHant: z.string().nullable(),
    countryCode: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'City' });

export const citySummarySchema = citySchema.pick({
  id: true,
  nameZh: true,
  nameZhHant: true,
  nameEn: true,
});

export const cityQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  ...positionQueryShape,
});
