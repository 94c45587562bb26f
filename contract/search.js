import * as z from 'zod';

import { articleCardSchema } from './articles.js';
import { CONTENT_TYPES, idSchema, pageQuerySchema, searchTextSchema } from './common.js';
import { eventCardSchema } from './events.js';
import { placeCardSchema } from './places.js';
import { postCardSchema } from './posts.js';

export const searchQuerySchema = pageQuerySchema.extend({
  cityId: idSchema,
  q: searchTextSchema,
  type: z.enum(CONTENT_TYPES).default('post'),
});

const highlightedTextSchema = z.object({
  text: z.string(),
  highlights: z
    .array(z.object({ start: z.int(), end: z.int() }))
    .describe('Ordered, disjoint ranges of text, in UTF-16 units; end is exclusive'),
});

const matchSchema = z
  .object({
    titles: z.array(highlightedTextSchema).describe("The card's titles or names that match"),
    snippet: highlightedTextSchema
      .extend({ source: z.enum([...CONTENT_TYPES, 'reply', 'review']) })
      .nullable(),
  })
  .meta({ id: 'SearchMatch' });

const createResultSchema = (type, cardSchema) =>
  cardSchema.extend({ type: z.literal(type), match: matchSchema });

export const searchResultSchema = z.discriminatedUnion('type', [
  createResultSchema('post', postCardSchema),
  createResultSchema('place', placeCardSchema),
  createResultSchema('event', eventCardSchema),
  createResultSchema('article', articleCardSchema),
]);
