import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, RATE_LIMITS } from '@guzhi/contract/limits';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { drawImage, listStoredKeys, uploadFile } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { recordUsage } from '../rateLimits/rateLimitService.js';

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp41');
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

const server = await startTestServer({
  env: { LOG_LEVEL: 'silent' },
  adapters: { videoProcessor: null },
});
const uploader = await createTestUser(server);
const jpegBytes = await drawImage().jpeg().toBuffer();

// A directory of this file's own, so that the tests see only this server's temporary files.
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'guzhi-refusals-'));
vi.stubEnv('TMPDIR', temporaryDirectory);
const listTemporaryFiles = () => readdir(temporaryDirectory);

afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

const padBytes = (bytes, byteCount) => Buffer.concat([bytes], byteCount);

/** A small JPEG whose header declares a square of `side` pixels. */
const createOversizedJpeg = async (side) => {
  const bytes = await drawImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf('ffc0', 'hex');
  bytes.writeUInt16BE(side, frameHeaderOffset + 5);
  bytes.writeUInt16BE(side, frameHeaderOffset + 7);
  return bytes;
};

/** Sends `bytes` as the start of a file, and leaves the request open. */
const startUpload = (bytes, headers) => {
  const request = createRequest(`${server.baseUrl}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${uploader.token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  request.write(PART_HEADER);
  request.write(bytes);
  return request;
};

const getEarlyStatus = async (request) => {
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
};

test.each([
  ['an empty file', 'unsupported_media', ''],
  ['HTML', 'unsupported_media', '<html></html>'],
  ['SVG', 'unsupported_media', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['an ffmpeg playlist', 'unsupported_media', 'ffconcat version 1.0\nfile other.mp4\n'],
  ['HEIC', 'unsupported_media', HEIC_HEADER],
  ['a JPEG cut in its header', 'invalid_media', jpegBytes.subarray(0, 100)],
  ['a JPEG cut in its pixels', 'invalid_media', jpegBytes.subarray(0, -10)],
  ['an image of over 100 megapixels', 'too_large', await createOversizedJpeg(10_001)],
])('refuses %s with %s and leaves no file', async (_, expectedCode, bytes) => {
  const expectedKeys = await listStoredKeys(server);

  const { body } = await uploadFile(uploader, bytes, { name: 'photo.jpg', type: 'image/jpeg' });

  expect(body.error.code).toBe(expectedCode);
  expect(await listStoredKeys(server)).toEqual(expectedKeys);
  expect(await listTemporaryFiles()).toEqual([]);
});

test('accepts an image of exactly 25 MB', async () => {
  expect((await uploadFile(uploader, padBytes(jpegBytes, MAX_IMAGE_BYTES))).status).toBe(201);
});

test.each([
  ['an image', jpegBytes, MAX_IMAGE_BYTES],
  ['a video', MP4_HEADER, MAX_VIDEO_BYTES],
])('returns 413 as soon as %s exceeds its size limit', async (_, header, maxBytes) => {
  expect(await getEarlyStatus(startUpload(padBytes(header, maxBytes + 1)))).toBe(413);
});

test('returns 413 for an excessive Content-Length before the body arrives', async () => {
  const request = startUpload(MP4_HEADER, { 'content-length': 2 * MAX_VIDEO_BYTES });

  expect(await getEarlyStatus(request)).toBe(413);
});

test('deletes the temporary file of an aborted upload', async () => {
  const request = startUpload(jpegBytes);
  await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toHaveLength(1);

  await once(request.destroy(), 'error');

  await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toEqual([]);
});

test('returns 400 for a body that ends before the closing boundary', async () => {
  expect(await getEarlyStatus(startUpload(jpegBytes).end())).toBe(400);
});

test.each([
  ['a JSON body', {}],
  ['an empty form', new FormData()],
])('names the missing file field for %s', async (_, requestBody) => {
  const { body } = await uploader.api.post('/media', requestBody);

  expect(body.error.fields).toEqual({ file: { code: 'required' } });
});

test('returns video_unavailable when the server has no video processor', async () => {
  expect((await uploadFile(uploader, MP4_HEADER)).body.error.code).toBe('video_unavailable');
});

test('returns 503 and deletes the image when storage fails on its thumbnail', async () => {
  const expectedKeys = await listStoredKeys(server);
  const { writeFile } = server.storage;
  vi.spyOn(server.storage, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  expect((await uploadFile(uploader, jpegBytes)).status).toBe(503);
  await expect.poll(() => listStoredKeys(server), { timeout: 30_000 }).toEqual(expectedKeys);
});

test.each([
  ['uploads', 1],
  ['uploadBytes', jpegBytes.length],
])('returns 429 past the %s limit', async (limitName, amountPerUpload) => {
  const user = await createTestUser(server);
  await recordUsage(server, limitName, user.id, RATE_LIMITS[limitName].limit - amountPerUpload);

  expect((await uploadFile(user, jpegBytes)).status).toBe(201);
  expect((await uploadFile(user, jpegBytes)).status).toBe(429);
});
