import path from 'node:path';

import { enqueueJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { createMediaKey, downloadFile, enqueueFileDeletion, storeFiles } from './mediaFiles.js';
import { findMedia, replaceMediaKeys } from './mediaQueries.js';
import { runInTemporaryDirectory } from './temporaryDirectory.js';
import { getPlaybackSize } from './videoProcessing.js';

// Feeds that phones have cached still name the original.
const ORIGINAL_RETENTION_MS = 7 * DAY_MS;

// A named queue runs serially, so transcoding never takes the workers that mail needs.
export const enqueueTranscoding = (db, mediaId) =>
  enqueueJob(db, 'transcodeVideo', { mediaId }, { queueName: 'transcodeVideo', maxAttempts: 8 });

const switchToTranscodedFile = async (tx, row, key, size) => {
  if (await replaceMediaKeys(tx.db, row, { key, originalKey: row.key, ...size })) {
    const runAt = addMilliseconds(tx.clock.now(), ORIGINAL_RETENTION_MS);
    await enqueueFileDeletion(tx.db, [row.key], { runAt });
  } else {
    await enqueueFileDeletion(tx.db, [key]);
    // A video whose keys were rotated meanwhile still needs transcoding.
    await enqueueTranscoding(tx.db, row.id);
  }
};

/** The task that replaces a video with H.264 at 720p, under a new key. */
export const transcodeVideo = async (context, { mediaId }) => {
  const { db, storage, videoProcessor } = context;
  const row = await findMedia(db, mediaId);
  if (!row || row.originalKey) return;

  await runInTemporaryDirectory(async (directory) => {
    const inputPath = await downloadFile(storage, row.key, directory);
    const outputPath = path.join(directory, 'transcoded.mp4');
    const video = await videoProcessor.probeVideo(inputPath);
    const size = getPlaybackSize(video);
    await videoProcessor.transcodeVideo(video, size, outputPath);

    const key = createMediaKey(outputPath);
    await storeFiles(context, { [key]: outputPath }, (tx) =>
      switchToTranscodedFile(tx, row, key, size),
    );
  });
};
