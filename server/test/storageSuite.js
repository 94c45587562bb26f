import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { createMediaKey } from '../src/features/media/mediaFiles.js';
import { runInTemporaryDirectory } from '../src/features/media/temporaryDirectory.js';

const CONTENT = '0123456789';

/** The tests that every storage adapter must pass. */
export const defineStorageTests = (storage) => {
  const missingKey = createMediaKey('missing.jpg');

  const storeFile = () =>
    runInTemporaryDirectory(async (directory) => {
      const sourcePath = path.join(directory, 'source.jpg');
      const key = createMediaKey(sourcePath);
      await writeFile(sourcePath, CONTENT);
      await storage.writeFile(key, sourcePath);
      return key;
    });

  test('reads a file after its source is deleted', async () => {
    expect(await text(await storage.openReadStream(await storeFile()))).toBe(CONTENT);
  });

  test('reads a range with inclusive offsets', async () => {
    const stream = await storage.openReadStream(await storeFile(), { start: 2, end: 4 });

    expect(await text(stream)).toBe('234');
  });

  test('rejects a read of a missing key', async () => {
    await expect(storage.openReadStream(missingKey)).rejects.toThrow();
  });

  test('returns the byte count of a file', async () => {
    expect(await storage.getByteCount(await storeFile())).toBe(CONTENT.length);
  });

  test('returns a null byte count for a missing key', async () => {
    expect(await storage.getByteCount(missingKey)).toBeNull();
  });

  test('deletes only the given key', async () => {
    const [deletedKey, retainedKey] = [await storeFile(), await storeFile()];

    await storage.deleteFile(deletedKey);

    expect(await storage.getByteCount(deletedKey)).toBeNull();
    expect(await storage.getByteCount(retainedKey)).toBe(CONTENT.length);
  });

  test('ignores the deletion of a missing key', async () => {
    await expect(storage.deleteFile(missingKey)).resolves.toBeUndefined();
  });
};
