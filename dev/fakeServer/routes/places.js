import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import { geocodeRequestSchema, geocodeResultSchema } from '@guzhi/contract/geocoding';
import {
  authorReviewQuerySchema,
  authorReviewSchema,
  createPlaceSchema,
  markerListSchema,
  markerQuerySchema,
  placeCardSchema,
  placeQuerySchema,
  placeSchema,
  reviewSchema,
  saveReviewSchema,
  updatePlaceSchema,
} from '@guzhi/contract/places';

import { FakeApiError } from '../FakeApiError.js';
import { buildPlace, buildReview } from '../placeFactories.js';
import { createPage, findRecord, removeRecord } from '../records.js';

const filterPlaces = (places, { cityId, category }) =>
  places.filter((place) => place.cityId === cityId && (!category || place.category === category));

const resolvePhotos = (records, { mediaIds = [], ...fields }) => ({
  ...fields,
  photos: mediaIds.map((id) => findRecord(records.media, id)),
});

const findOwnReview = ({ params, user, records }) =>
  records.reviews.find((review) => review.placeId === params.id && review.authorId === user.id);

export default [
  {
    method: 'POST',
    path: '/geocode',
    body: geocodeRequestSchema,
    response: geocodeResultSchema,
    handle: ({ body, records }) => {
      const match = records.addresses.find(({ address }) => address === body.address);
      if (!match) throw new FakeApiError('address_not_found');
      return match;
    },
  },
  {
    method: 'GET',
    path: '/places',
    query: placeQuerySchema,
    response: createPageSchema(placeCardSchema),
    handle: ({ query, records }) => createPage(filterPlaces(records.places, query), query),
  },
  {
    method: 'GET',
    path: '/places/markers',
    query: markerQuerySchema,
    response: markerListSchema,
    handle: ({ query, records }) => ({
      items: filterPlaces(records.places, query),
      isTruncated: false,
    }),
  },
  {
    method: 'POST',
    path: '/places',
    body: createPlaceSchema,
    status: 201,
    response: placeSchema,
    // A test lists the places that count as duplicates in `records.duplicatePlaces`.
    handle: ({ body, user, records }) => {
      if (records.duplicatePlaces.length > 0 && !body.skipDuplicateCheck) {
        throw new FakeApiError('possible_duplicate', {
          details: { candidates: records.duplicatePlaces },
        });
      }
      const place = buildPlace({ ...resolvePhotos(records, body), createdBy: user.id });
      records.places.unshift(place);
      return place;
    },
  },
  {
    method: 'GET',
    path: '/places/:id',
    response: placeSchema,
    handle: ({ params, records }) => findRecord(records.places, params.id),
  },
  {
    method: 'PATCH',
    path: '/places/:id',
    body: updatePlaceSchema,
    response: placeSchema,
    handle: ({ params, body, records }) =>
      Object.assign(findRecord(records.places, params.id), resolvePhotos(records, body)),
  },
  {
    method: 'GET',
    path: '/places/:id/reviews',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ params, query, records }) =>
      createPage(
        records.reviews.filter((review) => review.placeId === params.id),
        query,
      ),
  },
  {
    method: 'GET',
    path: '/places/:id/reviews/me',
    response: reviewSchema,
    handle: (request) => findRecord(request.records.reviews, findOwnReview(request)?.id),
  },
  {
    method: 'PUT',
    path: '/places/:id/reviews/me',
    body: saveReviewSchema,
    response: reviewSchema,
    handle: (request) => {
      const { params, body, user, records } = request;
      if (!findOwnReview(request)) {
        records.reviews.unshift(
          buildReview({ place: findRecord(records.places, params.id), author: user }),
        );
      }
      return Object.assign(findOwnReview(request), resolvePhotos(records, body));
    },
  },
  {
    method: 'DELETE',
    path: '/places/:id/reviews/me',
    handle: (request) => removeRecord(request.records.reviews, findOwnReview(request)?.id),
  },
  {
    method: 'GET',
    path: '/reviews',
    query: authorReviewQuerySchema,
    response: createPageSchema(authorReviewSchema),
    handle: ({ query, records }) =>
      createPage(
        records.reviews.filter((review) => review.authorId === query.authorId),
        query,
      ),
  },
];
