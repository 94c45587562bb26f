import { once } from 'node:events';
import { readdir } from 'node:fs/promises';

import { MAX_JSON_BYTES } from '@guzhi/contract/limits';
import { createTestUser } from '@guzhi/server/test/factories.js';
import { createTestImage, drawImage, uploadFile } from '@guzhi/server/test/mediaFactories.js';
import { expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { measurePeakGrowth } from './support/measurePeakGrowth.js';
import { openRequest, startUpload } from './support/scenarios.js';

const MAX_MEMORY_GROWTH_MEGABYTES = 100;

const cluster = await createCluster();
const server = await cluster.startServer();
const user = await createTestUser(server);

const listTemporaryFiles = () => readdir(cluster.env.TMPDIR);

const waitForClose = (request) => new Promise((resolve) => request.once('close', resolve));

test('closes a stalled upload and deletes its temporary file', async () => {
  const request = await startUpload(server, user, 'partial file');
  await expect.poll(listTemporaryFiles).toHaveLength(1);

  await waitForClose(request);

  await expect.poll(listTemporaryFiles).toEqual([]);
});

test('closes a request whose JSON body stalls', async () => {
  const request = openRequest(server, user, '/posts');

  request.write('{"body":');

  await expect(once(request, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('accepts an image beside 400 MB of stalled uploads, in bounded memory', async () => {
  const bytes = Buffer.alloc(20_000_000);

  const growthMegabytes = await measurePeakGrowth(server.getResidentMegabytes, async () => {
    const requests = await Promise.all(
      Array.from({ length: 20 }, () => startUpload(server, user, bytes)),
    );
    await createTestImage(user);
    for (const request of requests) request.destroy();
  });

  expect(growthMegabytes).toBeLessThan(MAX_MEMORY_GROWTH_MEGABYTES);
});

test('returns 413 for a decompression bomb without decoding it', async () => {
  const bytes = await drawImage({ width: 11_000, height: 11_000 }).png().toBuffer();

  const growthMegabytes = await measurePeakGrowth(server.getResidentMegabytes, async () => {
    expect((await uploadFile(user, bytes)).status).toBe(413);
  });

  expect(growthMegabytes).toBeLessThan(MAX_MEMORY_GROWTH_MEGABYTES);
});

test.each([
  ['declares 1 GB', { 'content-length': 1_000_000_000 }, 1],
  ['passes the limit without a Content-Length', {}, MAX_JSON_BYTES + 1],
])('returns 413 before the end of a JSON body that %s', async (_, headers, sentByteCount) => {
  const request = openRequest(server, user, '/posts', headers);

  request.write(Buffer.alloc(sentByteCount, ' '));
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test('refuses 400 MB of JSON bodies in bounded memory', async () => {
  const bytes = Buffer.alloc(20_000_000, ' ');
  const sendBody = () => {
    const request = openRequest(server, user, '/posts');
    request.write(bytes);
    return waitForClose(request);
  };

  const growthMegabytes = await measurePeakGrowth(server.getResidentMegabytes, () =>
    Promise.all(Array.from({ length: 20 }, sendBody)),
  );

  expect(growthMegabytes).toBeLessThan(MAX_MEMORY_GROWTH_MEGABYTES);
});
