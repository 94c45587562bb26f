import { geocodeRequestSchema, geocodeResultSchema } from '@guzhi/contract/geocoding';

import { geocodeAddress } from './geocodingService.js';

export const geocodingRoutes = [
  {
    method: 'post',
    path: '/geocode',
    summary: 'Find the position of an address near a city',
    body: geocodeRequestSchema,
    status: 200,
    response: geocodeResultSchema,
    handle: (context, { body }) => geocodeAddress(context, body),
  },
];
