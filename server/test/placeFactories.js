import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { runTransaction } from '../src/db/transaction.js';
import { setPlaceStatus } from '../src/features/places/placeService.js';
import { setReviewStatus } from '../src/features/places/reviewService.js';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const TEST_POSITION = { lat: 43.6525, lng: -79.398 };

export const offsetNorth = (meters, { lat, lng } = TEST_POSITION) => ({
  lat: lat + meters / METERS_PER_DEGREE_OF_LATITUDE,
  lng,
});

export const sendPlace = (creator, fields, headers) =>
  creator.api.post(
    '/places',
    {
      cityId: creator.cityId,
      nameEn: 'Test place',
      category: 'restaurant',
      address: '1 Test Street',
      ...TEST_POSITION,
      ...fields,
    },
    headers,
  );

export const createTestPlace = (creator, fields) =>
  requireSuccess(sendPlace(creator, { skipDuplicateCheck: true, ...fields }));

export const readPlace = (viewer, place) => requireSuccess(viewer.api.get(`/places/${place.id}`));

export const sendReview = (author, place, fields) =>
  author.api.put(`/places/${place.id}/reviews/me`, {
    rating: 5,
    text: 'Test review text',
    ...fields,
  });

export const createTestReview = (author, place, fields) =>
  requireSuccess(sendReview(author, place, fields));

export const setTestPlaceStatus = (server, place, status) =>
  runTransaction(server, (tx) => setPlaceStatus(tx, place.id, status));

export const setTestReviewStatus = (server, review, status) =>
  runTransaction(server, (tx) => setReviewStatus(tx, review.id, status));
