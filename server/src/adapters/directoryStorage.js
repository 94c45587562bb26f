import { copyFile, mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const KEY_PATTERN = /^[\w-]{2,}\.\w+$/;

// An acknowledged upload must survive a power loss, as its row does.
const flushFile = async (filePath) => {
  const file = await open(filePath, 'r+');
  await file.sync().finally(() => file.close());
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
      await mkdir(path.dirname(filePath), { recursive: true });
      await copyFile(sourcePath, filePath);
      await flushFile(filePath);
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
