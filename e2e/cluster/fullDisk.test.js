import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestUser } from '@guzhi/server/test/factories.js';
import {
  createTestImage,
  drawImage,
  getFileStatus,
  uploadFile,
} from '@guzhi/server/test/mediaFactories.js';
import { expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import {
  enqueueTestTranscoding,
  SERVICE_UNAVAILABLE,
  uploadImageToEach,
} from './support/scenarios.js';

const cluster = await createCluster();
const [server, fullServer] = await Promise.all([
  cluster.startServer(),
  cluster.startServer({ isDiskFull: true }),
]);
const jpegBytes = await drawImage().jpeg().toBuffer();

test('returns 503 for an upload only on the process whose disk is full', async () => {
  const responses = await uploadImageToEach([fullServer, server], await createTestUser(server));

  expect(responses).toMatchObject([SERVICE_UNAVAILABLE, { status: 201 }]);
});

test('returns 503 on both processes until the media directory is writable again', async () => {
  const uploader = await createTestUser(server);
  const mediaDirectory = path.join(cluster.directory, 'unwritable-media');
  const servers = await cluster.startServerPair({ env: { MEDIA_DIRECTORY: mediaDirectory } });
  // A file at the directory's path, because permissions do not stop root.
  await writeFile(mediaDirectory, '');

  const faultResponses = await uploadImageToEach(servers, uploader);
  await rm(mediaDirectory);
  const recoveryResponses = await uploadImageToEach(servers, uploader);

  expect(faultResponses).toMatchObject([SERVICE_UNAVAILABLE, SERVICE_UNAVAILABLE]);
  expect(recoveryResponses).toMatchObject([{ status: 201 }, { status: 201 }]);
});

test('serves stored media after a refused upload', async () => {
  const image = await createTestImage(await createTestUser(server));

  await uploadFile(await createTestUser(fullServer), jpegBytes);

  expect(await getFileStatus(fullServer, image.url)).toBe(200);
});

test('finishes a failed transcoding once there is disk space', async () => {
  const { originalUrl, getVideoUrl } = await enqueueTestTranscoding(await createTestUser(server));
  const fullRunner = await cluster.startServer({ isDiskFull: true, env: { JOB_CONCURRENCY: '1' } });
  await expect.poll(cluster.listFailedTaskNames).toEqual(['transcodeVideo']);

  await fullRunner.kill('SIGTERM');
  await cluster.startWorker();

  await expect.poll(getVideoUrl).not.toBe(originalUrl);
});
