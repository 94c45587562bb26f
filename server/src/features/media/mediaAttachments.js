import { MAX_ARTICLE_MEDIA_COUNT } from '@guzhi/contract/articles';
import { MAX_IMAGE_COUNT } from '@guzhi/contract/limits';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { enqueueFileDeletion } from './mediaFiles.js';
import {
  deleteReleasedRows,
  deleteTargetRows,
  deleteUnattachedRows,
  deleteUploaderRows,
  detachTargetRows,
  lockAttachableMedia,
  setMediaTarget,
} from './mediaQueries.js';

const UPLOAD_TTL_MS = DAY_MS;
const MAX_MEDIA_COUNTS = {
  post: MAX_IMAGE_COUNT,
  review: MAX_IMAGE_COUNT,
  place: MAX_IMAGE_COUNT,
  article: MAX_ARTICLE_MEDIA_COUNT,
  event: 1,
  user: 1,
};

const getExpiryCutoff = (clock) => addMilliseconds(clock.now(), -UPLOAD_TTL_MS);

/** Every deletion of media rows passes them here, in the same transaction. */
const enqueueRowFileDeletion = async (db, deletedRows) => {
  const keys = deletedRows.flatMap((row) => [row.key, row.thumbKey, row.originalKey]);
  if (keys.length > 0) await enqueueFileDeletion(db, keys.filter(Boolean));
};

// A file that an open report holds is kept under new keys, which only moderators are given.
const removeTargetMedia = async (db, target, retainedIds) => {
  await enqueueRowFileDeletion(db, await deleteTargetRows(db, target, retainedIds));
  const reportedRows = await detachTargetRows(db, target, retainedIds);
  const mediaIds = reportedRows.map((row) => row.id);
  if (mediaIds.length > 0) await enqueueJob(db, 'rotateMediaKeys', { mediaIds });
};

const checkSelection = (targetType, mediaIds, rows) => {
  const missingId = mediaIds.find((id) => !rows.some((row) => row.id === id));
  if (missingId) {
    const message = `media ${missingId} is unknown, expired, attached or another user's`;
    throw new ApiError('media_not_found', message);
  }
  if (rows.length < mediaIds.length) throw new ApiError('invalid_input', 'mediaIds must be unique');

  const hasVideo = rows.some((row) => row.type === 'video');
  if (hasVideo && (targetType !== 'post' || rows.length > 1)) {
    throw new ApiError('invalid_input', 'a video must be the only media of a post');
  }
  const maxCount = MAX_MEDIA_COUNTS[targetType];
  if (rows.length > maxCount) {
    throw new ApiError('invalid_input', `image count (${rows.length}) must be <= ${maxCount}`);
  }
};

/** The rows of `mediaIds` that `target` already has, or that are unexpired uploads of `viewer`. */
export const lockAvailableMedia = (tx, viewer, target, mediaIds) =>
  lockAttachableMedia(tx.db, {
    mediaIds,
    target,
    uploaderId: viewer.id,
    createdAfter: getExpiryCutoff(tx.clock),
  });

/**
 * Makes `mediaIds` the media of `target`, in order, and deletes the rest. Undefined changes nothing.
 * The caller has inserted or locked the target's row, and has checked that `viewer` may edit it.
 */
export const attachMedia = async (tx, viewer, target, mediaIds) => {
  if (mediaIds === undefined) return;
  if (mediaIds.length > 0) {
    const rows = await lockAvailableMedia(tx, viewer, target, mediaIds);
    checkSelection(target.type, mediaIds, rows);
    await setMediaTarget(tx.db, mediaIds, target);
  }
  await removeTargetMedia(tx.db, target, mediaIds);
};

/** `attachMedia` for an avatar or a cover. A null `mediaId` removes the image. */
export const attachImage = async (tx, viewer, target, mediaId) => {
  if (mediaId !== undefined) await attachMedia(tx, viewer, target, mediaId ? [mediaId] : []);
};

export const deleteTargetMedia = (tx, target) => removeTargetMedia(tx.db, target, []);

/** Deletes those of `mediaIds` that were kept only for a report. */
export const deleteReleasedMedia = async (db, mediaIds) =>
  enqueueRowFileDeletion(db, await deleteReleasedRows(db, mediaIds));

/** Deletes reported files too. Only the images of articles stay, as they belong to the magazine. */
export const deleteUploaderMedia = async (tx, uploaderId) =>
  enqueueRowFileDeletion(tx.db, await deleteUploaderRows(tx.db, uploaderId));

export const deleteExpiredUploads = (context) =>
  runTransaction(context, async ({ db, clock }) =>
    enqueueRowFileDeletion(db, await deleteUnattachedRows(db, getExpiryCutoff(clock))),
  );
