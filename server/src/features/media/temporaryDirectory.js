import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback(directory)`, then deletes the directory whatever the outcome. */
export const runInTemporaryDirectory = async (callback) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-upload-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
};
