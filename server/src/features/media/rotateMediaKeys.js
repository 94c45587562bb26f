import {
  createMediaKey,
  deleteMediaFiles,
  downloadFile,
  enqueueFileDeletion,
  storeFiles,
} from './mediaFiles.js';
import { findMedia, replaceMediaKeys } from './mediaQueries.js';
import { runInTemporaryDirectory } from './temporaryDirectory.js';

const rotateRowKeys = (context, row) =>
  runInTemporaryDirectory(async (directory) => {
    const oldKeys = [row.key, row.thumbKey, row.originalKey].filter(Boolean);
    const key = createMediaKey(row.key);
    const thumbKey = createMediaKey(row.thumbKey);
    const pathsByKey = {
      [key]: await downloadFile(context.storage, row.key, directory),
      [thumbKey]: await downloadFile(context.storage, row.thumbKey, directory),
    };

    await storeFiles(context, pathsByKey, async (tx) => {
      const isReplaced = await replaceMediaKeys(tx.db, row, { key, thumbKey });
      if (!isReplaced) throw new Error(`media ${row.id} changed during its key rotation`);
      await enqueueFileDeletion(tx.db, oldKeys);
    });
    await deleteMediaFiles(context, { keys: oldKeys });
  });

/** The task that moves files to new keys, so that every URL given out so far returns 404. */
export const rotateMediaKeys = async (context, { mediaIds }) => {
  for (const mediaId of mediaIds) {
    const row = await findMedia(context.db, mediaId);
    if (row) await rotateRowKeys(context, row);
  }
};
