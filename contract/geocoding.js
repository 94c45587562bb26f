import * as z from 'zod';

import { idSchema, latitudeSchema, longitudeSchema } from './common.js';
import { MAX_LENGTH } from './limits.js';
import { createTextSchema } from './text.js';

export const geocodeRequestSchema = z.object({
  address: createTextSchema({ max: MAX_LENGTH.address, isIndexed: true }),
  cityId: idSchema,
});

export const geocodeResultSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    geocodeId: z.string(),
    precision: z
      .enum(['address', 'street', 'postcode'])
      .describe('Only `address` is certain. The user confirms the pin for the others.'),
  })
  .meta({ id: 'GeocodeResult' });
