import { link, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll, expect, test, vi } from 'vitest';

import { defineStorageTests } from '../../test/storageSuite.js';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, link: vi.fn(original.link) };
});

// Another test file may have loaded the adapter without the mock.
vi.resetModules();
const { createDirectoryStorage } = await import('./directoryStorage.js');

const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-storage-'));
const storage = createDirectoryStorage(path.join(directory, 'data', 'media'));

afterAll(() => rm(directory, { recursive: true }));

const createSourceFile = async (fileName) => {
  const sourcePath = path.join(directory, fileName);
  await writeFile(sourcePath, 'content');
  return sourcePath;
};

defineStorageTests(storage);

test('links a source on the same file system', async () => {
  const sourcePath = await createSourceFile('linked.jpg');

  await storage.writeFile('linked.jpg', sourcePath);

  expect((await stat(sourcePath)).nlink).toBe(2);
});

test('copies a source on another file system', async () => {
  link.mockRejectedValueOnce(Object.assign(new Error('cross-device link'), { code: 'EXDEV' }));
  const sourcePath = await createSourceFile('copied.jpg');

  await storage.writeFile('copied.jpg', sourcePath);

  expect((await stat(sourcePath)).nlink).toBe(1);
  expect(await text(await storage.openReadStream('copied.jpg'))).toBe('content');
});

test('refuses to replace the bytes of a key', async () => {
  await storage.writeFile('existing.jpg', await createSourceFile('first.jpg'));

  const replacement = storage.writeFile('existing.jpg', await createSourceFile('second.jpg'));

  await expect(replacement).rejects.toMatchObject({ code: 'EEXIST' });
});

test('rejects a key that has a path separator', async () => {
  await expect(storage.getByteCount('../file.jpg')).rejects.toThrow('key must match');
});
