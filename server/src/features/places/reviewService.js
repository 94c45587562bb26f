import { runTransaction } from '../../db/transaction.js';
import { attachMedia, deleteTargetMedia } from '../media/mediaAttachments.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { lockPlace } from './placeQueries.js';
import { requirePlace } from './placeViews.js';
import { recomputeRating } from './ratings.js';
import { findReviewRow, selectOwnReview, updateReviewRow, upsertReview } from './reviewQueries.js';
import { getOwnReview } from './reviewViews.js';

/** Creates the viewer's review of a place, or edits it. Returns `{review, isCreated}`. */
export const saveReview = (context, viewer, placeId, { rating, text, mediaIds }) =>
  runTransaction(context, async (tx) => {
    await lockPlace(tx.db, placeId);
    await requirePlace(tx.db, viewer, placeId);
    const [existingReview] = await selectOwnReview(tx.db, { placeId, viewerId: viewer.id });
    if (!existingReview) await consumeRateLimit(tx, 'reviews', viewer.id);

    const now = tx.clock.now();
    const { id } = await upsertReview(tx.db, {
      placeId,
      authorId: viewer.id,
      rating,
      text,
      hasPhotos: mediaIds && mediaIds.length > 0,
      createdAt: existingReview?.createdAt ?? now,
      updatedAt: now,
    });
    await indexContent(tx.db, 'review', id);
    await attachMedia(tx, viewer, { type: 'review', id }, mediaIds);
    await recomputeRating(tx.db, placeId);
    return { review: await getOwnReview(tx, viewer, placeId), isCreated: !existingReview };
  });

/**
 * The one way to change a review's status. `deleted` also erases its text and photos. On a deleted
 * review, `hidden` and `visible` decide the status that it gets when its author writes it again.
 */
export const setReviewStatus = async (tx, reviewId, status) => {
  const { placeId } = await findReviewRow(tx.db, reviewId);
  await lockPlace(tx.db, placeId);
  if (status === 'deleted') {
    await updateReviewRow(tx.db, reviewId, { isDeleted: true, text: '', hasPhotos: false });
    await deleteTargetMedia(tx, { type: 'review', id: reviewId });
  } else {
    await updateReviewRow(tx.db, reviewId, { isHidden: status === 'hidden' });
  }
  await recomputeRating(tx.db, placeId);
  await indexContent(tx.db, 'review', reviewId);
};

export const deleteReview = (context, viewer, placeId) =>
  runTransaction(context, async (tx) => {
    const review = await getOwnReview(tx, viewer, placeId);
    await setReviewStatus(tx, review.id, 'deleted');
  });
