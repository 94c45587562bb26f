import * as z from 'zod';

import { articleCardSchema } from './articles.js';
import { eventCardSchema } from './events.js';
import { placeCardSchema } from './places.js';
import { postCardSchema } from './posts.js';

export const homeSchema = z
  .object({
    article: articleCardSchema.nullable(),
    posts: z.array(postCardSchema),
    topPlaces: z.array(placeCardSchema),
    events: z.array(eventCardSchema),
  })
  .meta({ id: 'Home' });
