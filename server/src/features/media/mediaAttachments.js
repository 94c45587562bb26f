import { MAX_ARTICLE_MEDIA_COUNT } from '@guzhi/contract/articles';
import { MAX_IMAGE_COUNT } from '@guzhi/contract/limits';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { enqueueFileDeletion } from './mediaFiles.js';
import {
  deleteTargetRows,
  deleteUnattachedRows,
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

/**
 * Makes `mediaIds` the media of `target`, in order, and deletes the rest. Undefined changes nothing.
 * The caller has inserted or locked the target's row, and has checked that `viewer` may edit it.
 */
export const attachMedia = async (tx, viewer, target, mediaIds) => {
  if (mediaIds === undefined) return;
  if (mediaIds.length > 0) {
    const rows = await lockAttachableMedia(tx.db, {
      mediaIds,
      target,
      uploaderId: viewer.id,
      createdAfter: getExpiryCutoff(tx.clock),
    });
    checkSelection(target.type, mediaIds, rows);
    await setMediaTarget(tx.db, mediaIds, target);
  }
  await enqueueRowFileDeletion(tx.db, await deleteTargetRows(tx.db, target, mediaIds));
};

/** `attachMedia` for an avatar or a cover. A null `mediaId` removes the image. */
export const attachImage = async (tx, viewer, target, mediaId) => {
  if (mediaId !== undefined) await attachMedia(tx, viewer, target, mediaId ? [mediaId] : []);
};

export const deleteTargetMedia = async (tx, target) =>
  enqueueRowFileDeletion(tx.db, await deleteTargetRows(tx.db, target, []));

export const deleteExpiredUploads = (context) =>
  runTransaction(context, async ({ db, clock }) =>
    enqueueRowFileDeletion(db, await deleteUnattachedRows(db, getExpiryCutoff(clock))),
  );
