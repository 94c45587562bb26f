import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { places, reviews } from '../../db/tables/places.js';
import { CITY_FIELDS } from '../cities/cityQueries.js';
import { selectMediaList } from '../media/mediaViews.js';
import { selectReviewPhotoLists } from '../media/placePhotos.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

export const MAX_REVIEW_PHOTO_COUNT = 9;

export const MARKER_FIELDS = {
  id: places.id,
  nameZh: places.nameZh,
  nameEn: places.nameEn,
  category: places.category,
  lat: places.lat,
  lng: places.lng,
};

export const SUMMARY_FIELDS = {
  ...MARKER_FIELDS,
  cityId: places.cityId,
  address: places.address,
  serviceLanguages: places.serviceLanguages,
  ratingAvg: places.ratingAvg,
  ratingCount: places.ratingCount,
  status: places.status,
  createdAt: places.createdAt,
};

export const isPlaceVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, places);
const isRequestedPlace = and(eq(places.id, sql.placeholder('placeId')), isPlaceVisible);
const isOwnReview = and(
  eq(reviews.placeId, places.id),
  eq(reviews.authorId, VIEWER_PLACEHOLDER.id),
);

export const selectPlaceDetail = definePreparedQuery('select_place_detail', (db) =>
  db
    .select({
      ...SUMMARY_FIELDS,
      city: CITY_FIELDS,
      geocodeId: places.geocodeId,
      website: places.website,
      phone: places.phone,
      createdBy: places.createdBy,
      ratingCounts: places.ratingCounts,
      photos: selectMediaList(places.id),
      reviewPhotoLists: selectReviewPhotoLists(VIEWER_PLACEHOLDER, MAX_REVIEW_PHOTO_COUNT),
      ownReviewStatus: sql`(select ${reviews.status} from ${reviews} where ${isOwnReview})`,
    })
    .from(places)
    .innerJoin(cities, eq(cities.id, places.cityId))
    .where(isRequestedPlace),
);

export const selectVisiblePlace = definePreparedQuery('select_visible_place', (db) =>
  db.select({ id: places.id }).from(places).where(isRequestedPlace),
);

/** Every write to a place or to one of its reviews takes this lock first. */
export const lockPlace = (db, placeId) =>
  db.select({ id: places.id }).from(places).where(eq(places.id, placeId)).for('no key update');

export const insertPlace = async (db, values) =>
  (await db.insert(places).values(values).returning())[0];

export const updatePlaceRow = async (db, placeId, changes) =>
  (await db.update(places).set(changes).where(eq(places.id, placeId)).returning())[0];
