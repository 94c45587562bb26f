import { constants, copyFile, link, mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const KEY_PATTERN = /^[\w-]{2,}\.\w+$/;

const flushPath = async (fileOrDirectoryPath) => {
  const handle = await open(fileOrDirectoryPath);
  await handle.sync().finally(() => handle.close());
};

/** Stores files under `rootDirectory`. server/test/storageSuite.js specifies the interface. */
export const createDirectoryStorage = (rootDirectory) => {
  // Subdirectories by key prefix keep each directory small.
  const getPath = (key) => {
    if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}`);
    return path.join(rootDirectory, key.slice(0, 2), key);
  };

  return {
    async writeFile(key, sourcePath) {
      const filePath = getPath(key);
      const subdirectory = path.dirname(filePath);
      await mkdir(subdirectory, { recursive: true });
      // A hard link copies no bytes, but needs both paths on one file system that supports it.
      await link(sourcePath, filePath).catch(() =>
        copyFile(sourcePath, filePath, constants.COPYFILE_EXCL),
      );
      // The bytes and both directory entries must survive a power loss, as the upload's row does.
      await Promise.all([filePath, subdirectory, rootDirectory].map(flushPath));
    },

    async getByteCount(key) {
      try {
        return (await stat(getPath(key))).size;
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async openReadStream(key, range) {
      return (await open(getPath(key))).createReadStream(range);
    },

    async deleteFile(key) {
      await rm(getPath(key), { force: true });
    },
  };
};
