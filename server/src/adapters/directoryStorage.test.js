import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { defineStorageTests } from '../../test/storageSuite.js';
import { createDirectoryStorage } from './directoryStorage.js';

const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-storage-'));
const storage = createDirectoryStorage(path.join(directory, 'data', 'media'));

afterAll(() => rm(directory, { recursive: true }));

defineStorageTests(storage);

test('rejects a key that has a path separator', async () => {
  await expect(storage.getByteCount('../file.jpg')).rejects.toThrow('key must match');
});
