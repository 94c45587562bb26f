import { MAX_MARKER_COUNT } from '@guzhi/contract/places';

import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { requireCity } from '../cities/cityQueries.js';
import { formatMedia } from '../media/mediaViews.js';
import { haveSimilarNames } from './nameSimilarity.js';
import { selectCardPage, selectCardsWithinRadius, selectMarkerPage } from './placeListQueries.js';
import { MAX_REVIEW_PHOTO_COUNT, selectPlaceDetail, selectVisiblePlace } from './placeQueries.js';

const DUPLICATE_SEARCH = { radiusMeters: 50, limit: 500 };
const MAX_DUPLICATE_COUNT = 3;

export const formatPlaceCard = (config, row) => ({
  id: row.id,
  cityId: row.cityId,
  nameZh: row.nameZh,
  nameEn: row.nameEn,
  category: row.category,
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  photos: row.cover ? [formatMedia(config, row.cover)] : [],
  serviceLanguages: row.serviceLanguages,
  ratingAvg: row.ratingAvg,
  ratingCount: row.ratingCount,
  status: row.status,
  createdAt: row.createdAt,
});

const formatMarker = ({ ratingScore, distance, createdAt, ...marker }) => marker;

const buildListValues = async (db, viewer, { serviceLanguage, ...query }) => {
  const needsCityCentre = query.sort === 'distance' && [query.lat, query.lng].includes(undefined);
  const { lat, lng } = needsCityCentre ? await requireCity(db, query.cityId) : query;
  return {
    ...query,
    lat,
    lng,
    serviceLanguages: serviceLanguage ? [serviceLanguage] : null,
    viewerId: viewer.id,
  };
};

export const listPlaces = async ({ db, config }, viewer, query) => {
  const page = await selectCardPage(db, await buildListValues(db, viewer, query));
  return mapPage(page, (row) => formatPlaceCard(config, row));
};

export const listMarkers = async ({ db }, viewer, query) => {
  const values = await buildListValues(db, viewer, { ...query, limit: MAX_MARKER_COUNT });
  const { items, nextCursor } = await selectMarkerPage(db, values);
  return { items: items.map(formatMarker), isTruncated: nextCursor !== null };
};

export const listDuplicates = async ({ db, config }, viewer, place) => {
  const { cityId, lat, lng } = place;
  const rows = await selectCardsWithinRadius(db, {
    ...DUPLICATE_SEARCH,
    cityId,
    lat,
    lng,
    viewerId: viewer.id,
  });
  return rows
    .filter((row) => haveSimilarNames(place, row))
    .slice(0, MAX_DUPLICATE_COUNT)
    .map((row) => formatPlaceCard(config, row));
};

const canEditPlace = (viewer, { createdBy, ratingCount, ownReviewStatus }) => {
  const otherReviewCount = ratingCount - Number(ownReviewStatus === 'visible');
  return viewer.role === 'moderator' || (viewer.id === createdBy && otherReviewCount === 0);
};

export const getPlace = async ({ db, config }, viewer, placeId) => {
  const [row] = await selectPlaceDetail(db, { placeId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('place', placeId);

  const { photos, reviewPhotoLists, ownReviewStatus, ...place } = row;
  const reviewPhotos = reviewPhotoLists.flat().slice(0, MAX_REVIEW_PHOTO_COUNT);
  return {
    ...place,
    photos: photos.map((photo) => formatMedia(config, photo)),
    reviewPhotos: reviewPhotos.map((photo) => formatMedia(config, photo)),
    hasOwnReview: ['visible', 'hidden'].includes(ownReviewStatus),
    canEdit: canEditPlace(viewer, row),
  };
};

export const requirePlace = async (db, viewer, placeId) => {
  const [place] = await selectVisiblePlace(db, { placeId, viewerId: viewer.id });
  if (!place) throw createNotFoundError('place', placeId);
};
