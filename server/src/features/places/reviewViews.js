import { mapPage } from '../../db/pagination.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { formatMedia } from '../media/mediaViews.js';
import { formatUserSummary } from '../users/userSummary.js';
import { requirePlace } from './placeViews.js';
import { selectAuthorReviewPage, selectOwnReview, selectPlaceReviewPage } from './reviewQueries.js';

const formatReview = (config, { author, photos, ...review }) => ({
  ...review,
  authorId: author.id,
  author: formatUserSummary(config, author),
  photos: photos.map((photo) => formatMedia(config, photo)),
});

export const listPlaceReviews = async ({ db, config }, viewer, placeId, query) => {
  await requirePlace(db, viewer, placeId);
  const page = await selectPlaceReviewPage(db, { ...query, placeId, viewerId: viewer.id });
  return mapPage(page, (row) => formatReview(config, row));
};

export const listAuthorReviews = async ({ db, config }, viewer, query) => {
  const page = await selectAuthorReviewPage(db, { ...query, viewerId: viewer.id });
  return mapPage(page, (row) => formatReview(config, row));
};

export const getOwnReview = async ({ db, config }, viewer, placeId) => {
  await requirePlace(db, viewer, placeId);
  const [row] = await selectOwnReview(db, { placeId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('own review of place', placeId);
  return formatReview(config, row);
};
