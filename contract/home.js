import * as z from 'zod';

import { eventCardSchema } from './events.js';
import { placeCardSchema } from './places.js';
import { postCardSchema } from './posts.js';

export const homeSchema = z
  .object({
    posts: z.array(postCardSchema),
    topPlaces: z.array(placeCardSchema),
    events: z.array(eventCardSchema),
  })
  .meta({ id: 'Home' });
