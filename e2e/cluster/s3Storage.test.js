import { once } from 'node:events';
import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_VIDEO_BYTES } from '@guzhi/contract/limits';
import { createS3Storage } from '@guzhi/server/src/adapters/s3Storage.js';
import { createTestUser } from '@guzhi/server/test/factories.js';
import {
  createTestImage,
  drawImage,
  fetchFile,
  getFileStatus,
  uploadFile,
} from '@guzhi/server/test/mediaFactories.js';
import { defineStorageTests } from '@guzhi/server/test/storageSuite.js';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createCluster } from './support/cluster.js';
import { measurePeakGrowth } from './support/measurePeakGrowth.js';
import {
  enqueueTestTranscoding,
  SERVICE_UNAVAILABLE,
  uploadImageToEach,
} from './support/scenarios.js';
import { buildS3Env, startSeaweedfs } from './support/seaweedfs.js';
import { startTcpProxy } from './support/tcpProxy.js';

const { settings, setQuota } = await startSeaweedfs();
const s3Proxy = await startTcpProxy(settings.endpoint);
const cluster = await createCluster(buildS3Env({ ...settings, endpoint: s3Proxy.url }));
const servers = await cluster.startServerPair();
const [server, otherServer] = servers;
const uploader = await createTestUser(server);

afterEach(s3Proxy.restore);
afterAll(s3Proxy.stop);

const storage = createS3Storage(settings);

const storeLargeFile = async (key) => {
  const sourcePath = path.join(cluster.directory, key);
  await writeFile(sourcePath, '');
  await truncate(sourcePath, MAX_VIDEO_BYTES);
  await storage.writeFile(key, sourcePath);
};

describe('the adapter', () => {
  const countBytes = (stream) => stream.reduce((byteCount, chunk) => byteCount + chunk.length, 0);

  defineStorageTests(storage);

  test('rejects a lookup with a wrong secret, and does not report a missing key', async () => {
    const unauthorizedStorage = createS3Storage({ ...settings, secretAccessKey: 'wrong' });

    await expect(unauthorizedStorage.getByteCount('file.jpg')).rejects.toThrow('status 403');
  });

  test('writes and reads a video of the maximum size without buffering it', async () => {
    const growthBytes = await measurePeakGrowth(process.memoryUsage.rss, async () => {
      await storeLargeFile('large.mp4');
      expect(await countBytes(await storage.openReadStream('large.mp4'))).toBe(MAX_VIDEO_BYTES);
    });

    expect(growthBytes).toBeLessThan(MAX_VIDEO_BYTES / 2);
  });

  test('fails a read whose connection hangs after the response headers', async () => {
    await storeLargeFile('hung.mp4');
    const proxiedStorage = createS3Storage(server.config.s3);
    const stream = await proxiedStorage.openReadStream('hung.mp4');

    s3Proxy.hangConnections();

    await expect(countBytes(stream)).rejects.toThrow('aborted');
  });

  test('completes a read whose reader pauses past the idle timeout', async () => {
    await storeLargeFile('paused.mp4');
    const stream = await storage.openReadStream('paused.mp4');

    await once(stream.socket, 'timeout');

    expect(await countBytes(stream)).toBe(MAX_VIDEO_BYTES);
  });
});

describe('server processes on one bucket', () => {
  test("serves a byte range of another process's upload", async () => {
    const image = await createTestImage(uploader);

    const file = await fetchFile(otherServer, image.url, { headers: { range: 'bytes=0-1' } });

    expect(file).toMatchObject({ status: 206, bytes: Buffer.from('ffd8', 'hex') });
  });

  test('returns 503 for an upload with a wrong secret', async () => {
    const unauthorizedServer = await cluster.startServer({
      env: { S3_SECRET_ACCESS_KEY: 'wrong' },
    });
    const user = await createTestUser(unauthorizedServer);

    const response = await uploadFile(user, await drawImage().jpeg().toBuffer());

    expect(response).toMatchObject(SERVICE_UNAVAILABLE);
  });

  test('returns 503 for a download during an outage', async () => {
    const image = await createTestImage(uploader);

    s3Proxy.dropConnections();

    expect(await getFileStatus(server, image.url)).toBe(503);
  });

  test('finishes a failed transcoding after an outage', async () => {
    const { originalUrl, getVideoUrl } = await enqueueTestTranscoding(uploader);
    s3Proxy.dropConnections();
    await cluster.startWorker();
    await expect.poll(cluster.listFailedTaskNames).toEqual(['transcodeVideo']);

    s3Proxy.restore();

    await expect.poll(getVideoUrl).not.toBe(originalUrl);
    expect(await getFileStatus(server, await getVideoUrl())).toBe(200);
  });
});

describe.each([
  ['drops', s3Proxy.dropConnections],
  ['hangs', s3Proxy.hangConnections],
])('when the S3 connection %s', (_, startOutage) => {
  test('both processes return 503 for an upload', async () => {
    startOutage();

    const responses = await uploadImageToEach(servers, uploader);

    expect(responses).toMatchObject([SERVICE_UNAVAILABLE, SERVICE_UNAVAILABLE]);
  });

  test('both processes accept an upload after the outage', async () => {
    startOutage();
    await uploadImageToEach(servers, uploader);

    s3Proxy.restore();

    await expect
      .poll(() => uploadImageToEach(servers, uploader))
      .toMatchObject([{ status: 201 }, { status: 201 }]);
  });
});

describe('when the bucket is full', () => {
  let storedImage;

  const isBucketWritable = () =>
    storage.writeFile('probe.js', import.meta.filename).then(
      () => true,
      () => false,
    );

  // Repeated, because a bucket's size and its read-only flag each take a moment to propagate.
  const applyQuota = (megabytes, { isWritable }) =>
    vi.waitFor(
      async () => {
        await setQuota(megabytes);
        expect(await isBucketWritable()).toBe(isWritable);
      },
      { timeout: 120_000 },
    );

  const lowerQuota = () => applyQuota(1, { isWritable: false });
  const raiseQuota = () => applyQuota(100_000, { isWritable: true });

  beforeAll(async () => {
    storedImage = await createTestImage(uploader);
    await storeLargeFile('filler.mp4');
  });
  beforeEach(lowerQuota);
  afterAll(raiseQuota);

  test('both processes return 503 for an upload', async () => {
    const responses = await uploadImageToEach(servers, uploader);

    expect(responses).toMatchObject([SERVICE_UNAVAILABLE, SERVICE_UNAVAILABLE]);
  });

  test('the adapter rejects a video of the maximum size', async () => {
    await expect(storeLargeFile('refused.mp4')).rejects.toThrow();
  });

  test('both processes serve stored media after a refused upload', async () => {
    await uploadImageToEach(servers, uploader);

    expect(await getFileStatus(server, storedImage.url)).toBe(200);
    expect(await getFileStatus(otherServer, storedImage.url)).toBe(200);
  });

  test('both processes accept an upload once there is space', async () => {
    await uploadImageToEach(servers, uploader);

    await raiseQuota();

    const responses = await uploadImageToEach(servers, uploader);
    expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
  });
});
