import { buildUser, TORONTO } from './factories.js';
import { createId, toUserSummary } from './records.js';

/** The record satisfies `placeSchema`, `placeCardSchema` and `placeMarkerSchema`. */
export const buildPlace = (overrides) => ({
  id: createId(),
  cityId: TORONTO.id,
  city: TORONTO,
  nameZh: '金龙酒楼',
  nameEn: 'Golden Dragon',
  category: 'restaurant',
  address: '280 Spadina Ave',
  lat: 43.6525,
  lng: -79.398,
  geocodeId: null,
  website: null,
  phone: null,
  serviceLanguages: [],
  ratingAvg: 0,
  ratingCount: 0,
  ratingCounts: [0, 0, 0, 0, 0],
  photos: [],
  reviewPhotos: [],
  hasOwnReview: false,
  canEdit: false,
  createdBy: createId(),
  status: 'visible',
  createdAt: new Date().toISOString(),
  ...overrides,
});

/** The record satisfies both `reviewSchema` and `authorReviewSchema`. */
export const buildReview = ({
  place = buildPlace(),
  author = buildUser({ displayName: 'Test Author' }),
  createdAt = new Date().toISOString(),
  ...overrides
} = {}) => ({
  id: createId(),
  placeId: place.id,
  place,
  authorId: author.id,
  author: toUserSummary(author),
  rating: 5,
  text: 'The shrimp dumplings are worth the queue.',
  photos: [],
  status: 'visible',
  createdAt,
  updatedAt: createdAt,
  ...overrides,
});
