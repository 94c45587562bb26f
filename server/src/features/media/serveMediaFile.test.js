import { expect, test } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { createTestImage, fetchFile } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const uploader = await createTestUser(server);
const { url } = await createTestImage(uploader);
const file = await fetchFile(server, url);
const byteCount = file.bytes.length;

const fetchRange = (range) => fetchFile(server, url, { headers: { range } });

test('serves a file without a session, with private immutable caching', () => {
  expect(file.headers).toMatchObject({
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=31536000, immutable',
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
  });
});

test('gives identical uploads different keys', async () => {
  expect((await createTestImage(uploader)).url).not.toBe(url);
});

test('answers HEAD with the length of the file', async () => {
  const { headers } = await fetchFile(server, url, { method: 'HEAD' });

  expect(headers['content-length']).toBe(String(byteCount));
});

test.each([
  ['bytes=0-0', 0, 0],
  ['bytes=10-19', 10, 19],
  ['bytes=10-', 10, byteCount - 1],
  ['bytes=10-999999', 10, byteCount - 1],
  ['bytes=-5', byteCount - 5, byteCount - 1],
  ['bytes=-999999', 0, byteCount - 1],
])('returns 206 for %s', async (range, start, end) => {
  const { status, headers, bytes } = await fetchRange(range);

  expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/${byteCount}`]);
  expect(bytes).toEqual(file.bytes.subarray(start, end + 1));
});

test.each(['bytes=999999-', 'bytes=9-5', 'bytes=-0'])('returns 416 for %s', async (range) => {
  const { status, headers } = await fetchRange(range);

  expect([status, headers['content-range']]).toEqual([416, `bytes */${byteCount}`]);
});

test.each(['bytes=0-1,5-6', 'bytes=-', 'lines=1-2'])('ignores the range %s', async (range) => {
  expect(await fetchRange(range)).toMatchObject({ status: 200, bytes: file.bytes });
});

test.each([`${'a'.repeat(16)}.jpg`, '..%2Fa.jpg', '%00.jpg'])('returns 404 for %s', async (key) => {
  expect((await server.anonymousApi.get(`/media/${key}`)).status).toBe(404);
});
