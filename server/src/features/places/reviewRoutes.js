import { createPageSchema, idParamsSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  authorReviewQuerySchema,
  authorReviewSchema,
  reviewSchema,
  saveReviewSchema,
} from '@guzhi/contract/places';

import { deleteReview, saveReview } from './reviewService.js';
import { getOwnReview, listAuthorReviews, listPlaceReviews } from './reviewViews.js';

export const reviewRoutes = [
  {
    method: 'get',
    path: '/places/:id/reviews',
    summary: 'List the reviews of a place, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: (context, { viewer, params, query }) =>
      listPlaceReviews(context, viewer, params.id, query),
  },
  {
    method: 'get',
    path: '/places/:id/reviews/me',
    summary: 'Read the own review of a place',
    params: idParamsSchema,
    response: reviewSchema,
    handle: (context, { viewer, params }) => getOwnReview(context, viewer, params.id),
  },
  {
    method: 'put',
    path: '/places/:id/reviews/me',
    summary: 'Create (201) or edit (200) the own review of a place',
    params: idParamsSchema,
    body: saveReviewSchema,
    response: reviewSchema,
    handle: async (context, { c, viewer, params, body }) => {
      const { review, isCreated } = await saveReview(context, viewer, params.id, body);
      return c.json(review, isCreated ? 201 : 200);
    },
  },
  {
    method: 'delete',
    path: '/places/:id/reviews/me',
    summary: 'Delete the own review of a place',
    params: idParamsSchema,
    handle: (context, { viewer, params }) => deleteReview(context, viewer, params.id),
  },
  {
    method: 'get',
    path: '/reviews',
    summary: 'List the reviews of an author, newest first',
    query: authorReviewQuerySchema,
    response: createPageSchema(authorReviewSchema),
    handle: (context, { viewer, query }) => listAuthorReviews(context, viewer, query),
  },
];
