import { createPageSchema, idParamsSchema } from '@guzhi/contract/common';
import {
  createPlaceSchema,
  markerListSchema,
  markerQuerySchema,
  MAX_MARKER_COUNT,
  placeCardSchema,
  placeQuerySchema,
  placeSchema,
  updatePlaceSchema,
} from '@guzhi/contract/places';

import { createPlace, updatePlace } from './placeService.js';
import { getPlace, listMarkers, listPlaces } from './placeViews.js';

export const placeRoutes = [
  {
    method: 'get',
    path: '/places',
    summary: 'List the places of a city',
    query: placeQuerySchema,
    response: createPageSchema(placeCardSchema),
    handle: (context, { viewer, query }) => listPlaces(context, viewer, query),
  },
  // Listed before /places/:id, which also matches this path.
  {
    method: 'get',
    path: '/places/markers',
    summary: `Read the first ${MAX_MARKER_COUNT} places of a list as map markers`,
    query: markerQuerySchema,
    response: markerListSchema,
    handle: (context, { viewer, query }) => listMarkers(context, viewer, query),
  },
  {
    method: 'post',
    path: '/places',
    summary: 'Add a place, or get 409 with `candidates` when it may be listed already',
    isIdempotent: true,
    body: createPlaceSchema,
    status: 201,
    response: placeSchema,
    handle: (context, { viewer, body, idempotencyKey }) =>
      createPlace(context, viewer, body, idempotencyKey),
  },
  {
    method: 'get',
    path: '/places/:id',
    summary: 'Read a place',
    params: idParamsSchema,
    response: placeSchema,
    handle: (context, { viewer, params }) => getPlace(context, viewer, params.id),
  },
  {
    method: 'patch',
    path: '/places/:id',
    summary: 'Edit a place: a moderator always, its creator until another user reviews it',
    params: idParamsSchema,
    body: updatePlaceSchema,
    response: placeSchema,
    handle: (context, { viewer, params, body }) => updatePlace(context, viewer, params.id, body),
  },
];
