import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../../http/ApiError.js';
import { runWithBodyTimeout } from '../../http/httpServer.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { detectMediaType } from './detectMediaType.js';
import { processImage } from './imageProcessing.js';
import { createMediaKey, downloadFile, runStorageOperation, storeFiles } from './mediaFiles.js';
import { findMedia, insertMedia } from './mediaQueries.js';
import { formatMedia } from './mediaViews.js';
import { receiveUpload } from './receiveUpload.js';
import { runInTemporaryDirectory } from './temporaryDirectory.js';
import { enqueueTranscoding } from './transcodeService.js';
import { processVideo } from './videoProcessing.js';

const saveMedia = async (context, uploaderId, type, processedMedia) => {
  const { filePath, thumbPath, needsTranscoding, ...properties } = processedMedia;
  const key = createMediaKey(filePath);
  const thumbKey = createMediaKey(thumbPath);
  const columns = { id: randomUUID(), type, key, thumbKey, durationSec: null, ...properties };

  await storeFiles(context, { [key]: filePath, [thumbKey]: thumbPath }, async (tx) => {
    await insertMedia(tx.db, { ...columns, uploaderId, createdAt: tx.clock.now() });
    if (needsTranscoding) await enqueueTranscoding(tx.db, columns.id);
  });
  return formatMedia(context.config, columns);
};

/** Stores a processed copy of a local file as an unattached upload, and deletes the file. */
const createMediaFromFile = (context, uploaderId, inputPath) =>
  runInTemporaryDirectory(async (outputDirectory) => {
    const type = await detectMediaType(inputPath);
    const processedMedia =
      type === 'image'
        ? await processImage(inputPath, outputDirectory)
        : await processVideo(context.videoProcessor, inputPath, outputDirectory);
    // Deleting a large file is slow, so it overlaps the wait for storage.
    const [media] = await Promise.all([
      saveMedia(context, uploaderId, type, processedMedia),
      rm(inputPath),
    ]);
    return media;
  });

/** A refused file also counts toward the rate limits, because it costs the same work. */
export const uploadMedia = async (context, viewer, request) => {
  await consumeRateLimit(context, 'uploads', viewer.id);
  // Zero bytes: refuses a user who is already over the limit before the body is read.
  await consumeRateLimit(context, 'uploadBytes', viewer.id, 0);

  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'upload');
    const byteCount = await runWithBodyTimeout(request, () => receiveUpload(request, filePath));
    await consumeRateLimit(context, 'uploadBytes', viewer.id, byteCount);
    return createMediaFromFile(context, viewer.id, filePath);
  });
};

/** Makes a new upload from one of the viewer's images, because an upload has only one target. */
export const copyImage = async (context, viewer, mediaId) => {
  const row = await findMedia(context.db, mediaId);
  if (row?.uploaderId !== viewer.id || row.type !== 'image') {
    throw new ApiError('media_not_found', `media ${mediaId} is not an image of user ${viewer.id}`);
  }
  await consumeRateLimit(context, 'uploads', viewer.id);

  const { type, key, thumbKey, blurhash, width, height } = row;
  return runInTemporaryDirectory(async (directory) => {
    const [filePath, thumbPath] = await runStorageOperation(context, async (storage) => [
      await downloadFile(storage, key, directory),
      await downloadFile(storage, thumbKey, directory),
    ]);
    return saveMedia(context, viewer.id, type, { filePath, thumbPath, blurhash, width, height });
  });
};
