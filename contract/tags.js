import * as z from 'zod';

import { idSchema, pageQuerySchema, searchTextSchema } from './common.js';
import { MAX_LENGTH, MAX_TAG_COUNT } from './limits.js';
import { createTextSchema } from './text.js';

const MAX_TYPED_TAG_COUNT = 50;

export const normalizeTag = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    // Weibo users close a tag with a second "#", which a tag such as "c#" must keep.
    .replace(/^#+(.*?)#*$/s, '$1')
    .replace(/\s+/g, ' ')
    .trim();

export const tagSchema = createTextSchema({ max: MAX_LENGTH.title })
  .transform(normalizeTag)
  .pipe(createTextSchema({ max: MAX_LENGTH.tag, isIndexed: true }));

export const tagListSchema = z
  .array(tagSchema)
  .max(MAX_TYPED_TAG_COUNT)
  .transform((tags) => [...new Set(tags)])
  .pipe(z.array(z.string()).max(MAX_TAG_COUNT));

export const tagQuerySchema = pageQuerySchema.extend({
  cityId: idSchema,
  q: searchTextSchema.optional(),
});

export const tagUsageSchema = z.object({ name: z.string(), useCount: z.int() }).meta({ id: 'Tag' });
