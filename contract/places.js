import * as z from 'zod';

import { citySchema } from './cities.js';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  positionQueryShape,
  timestampSchema,
} from './common.js';
import { MAX_LENGTH, MIN_REVIEW_LENGTH } from './limits.js';
import { createOptionalListSchema } from './lists.js';
import { mediaIdsSchema, mediaSchema } from './media.js';
import { phoneSchema, websiteSchema } from './placeContacts.js';
import { createOptionalTextSchema, createTextSchema } from './text.js';
import { userSummarySchema } from './users.js';

export const PLACE_CATEGORIES = ['restaurant', 'shopping', 'experience', 'service'];
export const PLACE_SORTS = ['rating', 'distance', 'newest'];
export const SERVICE_LANGUAGES = ['mandarin', 'cantonese'];
export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_MARKER_COUNT = 200;

const categorySchema = z.enum(PLACE_CATEGORIES);
const serviceLanguageSchema = z.enum(SERVICE_LANGUAGES);
const serviceLanguageListSchema = z
  .array(serviceLanguageSchema)
  .max(SERVICE_LANGUAGES.length)
  .transform((values) => SERVICE_LANGUAGES.filter((language) => values.includes(language)));
const nameSchema = createOptionalTextSchema({ max: MAX_LENGTH.title });

export const hasPlaceName = (place) => Boolean(place.nameZh || place.nameEn);

const placeInputSchema = z.object({
  nameZh: nameSchema,
  nameEn: nameSchema,
  category: categorySchema,
  address: createTextSchema({ max: MAX_LENGTH.address, isIndexed: true }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  geocodeId: createOptionalTextSchema({ max: MAX_LENGTH.address }),
  website: websiteSchema,
  phone: phoneSchema,
  serviceLanguages: createOptionalListSchema(serviceLanguageListSchema),
  mediaIds: createOptionalListSchema(mediaIdsSchema),
});

export const createPlaceSchema = placeInputSchema
  .extend({ cityId: idSchema, skipDuplicateCheck: z.boolean().nullish() })
  .refine(hasPlaceName, { path: ['nameZh'], params: { code: 'required' } });

export const updatePlaceSchema = placeInputSchema.partial();

/** Without `lat` and `lng`, the sort `distance` measures from the city centre. */
export const markerQuerySchema = z.object({
  cityId: idSchema,
  category: categorySchema.optional(),
  serviceLanguage: serviceLanguageSchema.optional(),
  sort: z.enum(PLACE_SORTS).default('rating'),
  ...positionQueryShape,
});

export const placeQuerySchema = pageQuerySchema.extend(markerQuerySchema.shape);

const placeNameSchema = z.object({
  id: idSchema,
  nameZh: z.string().nullable(),
  nameEn: z.string().nullable(),
});

const markerShape = {
  ...placeNameSchema.shape,
  category: categorySchema,
  lat: z.number(),
  lng: z.number(),
};

const placeMarkerSchema = z.object(markerShape).meta({ id: 'PlaceMarker' });

export const markerListSchema = z.object({
  items: z.array(placeMarkerSchema),
  isTruncated: z.boolean(),
});

const cardShape = {
  ...markerShape,
  cityId: idSchema,
  address: z.string(),
  serviceLanguages: z.array(serviceLanguageSchema),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  photos: z.array(mediaSchema),
  status: z.enum(['visible', 'hidden']),
  createdAt: timestampSchema,
};

/** A card's `photos` holds one photo at most: the place's first, or else a review's. */
export const placeCardSchema = z.object(cardShape).meta({ id: 'PlaceCard' });

/** `photos` are the place's own. `ratingCounts[0]` counts the 1-star reviews. */
export const placeSchema = z
  .object({
    ...cardShape,
    city: citySchema,
    geocodeId: z.string().nullable(),
    website: z.string().nullable(),
    phone: z.string().nullable(),
    createdBy: idSchema,
    ratingCounts: z.array(z.int()).length(RATINGS.length),
    reviewPhotos: z.array(mediaSchema),
    hasOwnReview: z.boolean(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'Place' });

export const saveReviewSchema = z.object({
  rating: z.int().min(RATINGS[0]).max(RATINGS.at(-1)),
  text: createTextSchema({ min: MIN_REVIEW_LENGTH, max: MAX_LENGTH.review }),
  mediaIds: createOptionalListSchema(mediaIdsSchema),
});

export const authorReviewQuerySchema = pageQuerySchema.extend({ authorId: idSchema });

const reviewShape = {
  id: idSchema,
  placeId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  rating: z.int(),
  text: z.string(),
  photos: z.array(mediaSchema),
  status: z.enum(['visible', 'hidden']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const reviewSchema = z.object(reviewShape).meta({ id: 'Review' });

export const authorReviewSchema = z
  .object({ ...reviewShape, place: placeNameSchema })
  .meta({ id: 'AuthorReview' });
