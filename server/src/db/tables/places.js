import { PLACE_CATEGORIES, RATINGS } from '@guzhi/contract/places';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { buildEarthPoint, defineCube } from '../earthPoint.js';
import { defineCityId } from './cities.js';
import { defineUserId } from './users.js';

export const places = pgTable(
  'places',
  {
    id: defineId(),
    cityId: defineCityId(),
    nameZh: text(),
    nameEn: text(),
    category: text().notNull(),
    address: text().notNull(),
    // The geocoder finds a place's address under this key.
    addressKey: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    point: defineCube().generatedAlwaysAs(buildEarthPoint(sql`lat`, sql`lng`)),
    geocodeId: text(),
    website: text(),
    phone: text(),
    serviceLanguages: text().array().notNull().default([]),
    // Only recomputeRating writes the four rating columns.
    ratingCounts: integer().array().notNull().default([0, 0, 0, 0, 0]),
    ratingCount: integer().notNull().default(0),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingScore: doublePrecision().notNull().default(0),
    createdBy: defineUserId(),
    status: text().notNull().default('visible'),
    createdAt: defineCreatedAt(),
  },
  ({
    id,
    cityId,
    category,
    ratingScore,
    createdAt,
    createdBy,
    point,
    addressKey,
    status,
    nameZh,
    nameEn,
  }) => [
    index('places_rating_index').on(cityId, ratingScore, createdAt, id),
    index('places_newest_index').on(cityId, createdAt, id),
    index('places_distance_index').using('gist', cityId, point),
    index('places_category_rating_index').on(cityId, category, ratingScore, createdAt, id),
    index('places_category_newest_index').on(cityId, category, createdAt, id),
    index('places_category_distance_index').using('gist', cityId, category, point),
    index('places_creator_index').on(createdBy),
    index('places_address_key_index').on(cityId, addressKey),
    defineValueCheck('places_status_check', status, ['visible', 'hidden']),
    defineValueCheck('places_category_check', category, PLACE_CATEGORIES),
    check('places_name_check', sql`coalesce(${nameZh}, ${nameEn}) is not null`),
  ],
);

export const reviews = pgTable(
  'reviews',
  {
    id: defineId(),
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    authorId: defineUserId(),
    rating: integer().notNull(),
    text: text().notNull(),
    hasPhotos: boolean().notNull().default(false),
    // Two flags, so that a hidden review that is deleted and written again is still hidden.
    isHidden: boolean().notNull().default(false),
    isDeleted: boolean().notNull().default(false),
    status: text().generatedAlwaysAs(
      sql`case when is_deleted then 'deleted' when is_hidden then 'hidden' else 'visible' end`,
    ),
    createdAt: defineCreatedAt(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  ({ id, placeId, authorId, rating, hasPhotos, createdAt }) => [
    uniqueIndex('reviews_author_place_index').on(authorId, placeId),
    index('reviews_place_index').on(placeId, createdAt, id),
    index('reviews_photo_index')
      .on(placeId, createdAt)
      .where(sql`${hasPhotos}`),
    index('reviews_author_index').on(authorId, createdAt, id),
    defineValueCheck('reviews_rating_check', rating, RATINGS),
  ],
);
