import * as z from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_LENGTH, MAX_PAGE_SIZE } from './limits.js';
import { createTextSchema } from './text.js';

export const LANGUAGES = ['zh', 'en'];
export const CHINESE_SCRIPTS = ['simplified', 'traditional'];

export const getLocaleTag = ({ language, chineseScript }) => {
  if (language === 'en') return 'en';
  return chineseScript === 'traditional' ? 'zh-Hant' : 'zh-Hans';
};

/** The types that have a link, a preview card, a search tab and a save button. */
export const CONTENT_TYPES = ['post', 'place', 'event', 'article'];

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const searchTextSchema = createTextSchema({ min: 0, max: MAX_LENGTH.searchQuery });

export const idParamsSchema = z.object({ id: idSchema });

export const positionQueryShape = {
  lat: z.coerce.number().pipe(latitudeSchema).optional(),
  lng: z.coerce.number().pipe(longitudeSchema).optional(),
};

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

export const createPageSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

const fieldErrorSchema = z.object({
  code: z.string(),
  limit: z.number().optional(),
  position: z.int().optional(),
});

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), fieldErrorSchema).optional(),
    }),
  })
  .meta({ id: 'Error' });
