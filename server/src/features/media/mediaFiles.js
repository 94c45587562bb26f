import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob, removeJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, DAY_MS } from '../../time.js';

// 96 bits cannot be guessed, and a feed page holds 60 keys.
const KEY_RANDOM_BYTES = 12;

export const MEDIA_KEY_PATTERN = /^[\w-]{16}\.(jpg|webp|mp4)$/;

export const createMediaKey = (filePath) =>
  `${randomBytes(KEY_RANDOM_BYTES).toString('base64url')}${path.extname(filePath)}`;

/** Copies a stored file into `directory`, and returns the copy's path. */
export const downloadFile = async (storage, key, directory) => {
  const filePath = path.join(directory, key);
  await writeFile(filePath, await storage.openReadStream(key));
  return filePath;
};

/** The task that deletes files from storage. */
export const deleteMediaFiles = async ({ storage }, { keys }) => {
  for (const key of keys) await storage.deleteFile(key);
};

export const enqueueFileDeletion = (db, keys, jobOptions) =>
  enqueueJob(db, 'deleteMediaFiles', { keys }, jobOptions);

/** Calls `operation(storage)`, and turns its failure into a 503. */
export const runStorageOperation = async ({ storage, logger }, operation) => {
  try {
    return await operation(storage);
  } catch (error) {
    logger.error({ error }, 'media storage failed');
    throw new ApiError('service_unavailable', 'media storage is full or unavailable');
  }
};

const writeFiles = async (storage, pathsByKey) => {
  try {
    for (const [key, filePath] of Object.entries(pathsByKey)) {
      await storage.writeFile(key, filePath);
    }
  } catch (error) {
    // Not awaited: hung storage would double the request's wait. The queued job deletes them too.
    Promise.allSettled(Object.keys(pathsByKey).map((key) => storage.deleteFile(key)));
    throw error;
  }
};

/**
 * Writes files to storage, then calls `saveKeys(tx)`. Their deletion is enqueued first and is
 * cancelled in that transaction, so a crash at any point leaves no file without a row.
 */
export const storeFiles = async (context, pathsByKey, saveKeys) => {
  const keys = Object.keys(pathsByKey);
  const jobKey = `deleteMediaFiles:${keys[0]}`;
  const runAt = addMilliseconds(context.clock.now(), DAY_MS);
  await enqueueFileDeletion(context.db, keys, { jobKey, runAt });

  await runStorageOperation(context, (storage) => writeFiles(storage, pathsByKey));
  await runTransaction(context, async (tx) => {
    await saveKeys(tx);
    await removeJob(tx.db, jobKey);
  });
};
