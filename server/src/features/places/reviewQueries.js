import { and, count, eq, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { places, reviews } from '../../db/tables/places.js';
import { users } from '../../db/tables/users.js';
import { selectMediaList } from '../media/mediaViews.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';
import { isPlaceVisible } from './placeQueries.js';

const SORT_COLUMNS = { createdAt: reviews.createdAt, id: reviews.id };

const isReviewVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, reviews);
const isOfRequestedPlace = eq(reviews.placeId, sql.placeholder('placeId'));

const selectReviews = (db, extraFields) =>
  db
    .select({
      id: reviews.id,
      placeId: reviews.placeId,
      author: USER_SUMMARY_FIELDS,
      rating: reviews.rating,
      text: reviews.text,
      photos: selectMediaList(reviews.id),
      status: reviews.status,
      createdAt: reviews.createdAt,
      updatedAt: reviews.updatedAt,
      ...extraFields,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId));

export const selectPlaceReviewPage = definePageQuery({
  name: 'place_reviews',
  sortColumns: SORT_COLUMNS,
  buildQuery: (db, cursorFilter) =>
    selectReviews(db).where(and(isOfRequestedPlace, cursorFilter, isReviewVisible)),
});

export const selectAuthorReviewPage = definePageQuery({
  name: 'author_reviews',
  sortColumns: SORT_COLUMNS,
  buildQuery: (db, cursorFilter) =>
    selectReviews(db, { place: { id: places.id, nameZh: places.nameZh, nameEn: places.nameEn } })
      .innerJoin(places, and(eq(places.id, reviews.placeId), isPlaceVisible))
      .where(and(eq(reviews.authorId, sql.placeholder('authorId')), cursorFilter, isReviewVisible)),
});

export const selectOwnReview = definePreparedQuery('select_own_review', (db) =>
  selectReviews(db).where(
    and(isOfRequestedPlace, eq(reviews.authorId, VIEWER_PLACEHOLDER.id), isReviewVisible),
  ),
);

export const findReviewRow = async (db, reviewId) =>
  (await db.select().from(reviews).where(eq(reviews.id, reviewId)))[0];

/** Inserts the review, or overwrites the author's earlier one, even if that was deleted. */
export const upsertReview = async (db, values) => {
  const [review] = await db
    .insert(reviews)
    .values(values)
    .onConflictDoUpdate({
      target: [reviews.authorId, reviews.placeId],
      set: { ...values, isDeleted: false },
    })
    .returning();
  return review;
};

export const updateReviewRow = (db, reviewId, changes) =>
  db.update(reviews).set(changes).where(eq(reviews.id, reviewId));

export const countVisibleRatings = (db, placeId) =>
  db
    .select({ rating: reviews.rating, reviewCount: count() })
    .from(reviews)
    .where(and(eq(reviews.placeId, placeId), eq(reviews.status, 'visible')))
    .groupBy(reviews.rating);
