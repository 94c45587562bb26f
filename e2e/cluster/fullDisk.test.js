import { createTestUser } from '@guzhi/server/test/factories.js';
import {
  createTestImage,
  drawImage,
  getFileStatus,
  uploadFile,
} from '@guzhi/server/test/mediaFactories.js';
import { expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestTranscoding, SERVICE_UNAVAILABLE } from './support/scenarios.js';

const cluster = await createCluster();
const [server, fullServer] = await Promise.all([
  cluster.startServer(),
  cluster.startServer({ isDiskFull: true }),
]);
const jpegBytes = await drawImage().jpeg().toBuffer();

test('returns 503 for an upload', async () => {
  const uploader = await createTestUser(fullServer);

  expect(await uploadFile(uploader, jpegBytes)).toMatchObject(SERVICE_UNAVAILABLE);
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
