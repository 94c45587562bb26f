import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';

import { AwsClient } from 'aws4fetch';
import { getMimeType } from 'hono/utils/mime';

// Below the app's request timeout, so that the app receives the 503.
const IDLE_TIMEOUT_MS = 10_000;

// The log keeps an error's code and drops its message.
const createS3Error = (code, message) => Object.assign(new Error(message), { code });

/** Listens on the socket, because a request emits only its first timeout. */
const abortWhenIdle = (request, socket) => {
  let response;
  const handleTimeout = () => {
    // With unread bytes it is the reader that is idle, as a paused video player is.
    if (response?.readableLength > 0) return socket.setTimeout(IDLE_TIMEOUT_MS);
    const message = `S3 ${request.method} was idle for ${IDLE_TIMEOUT_MS} ms`;
    request.destroy(createS3Error('ETIMEDOUT', message));
  };
  socket.on('timeout', handleTimeout);
  request.once('response', (stream) => (response = stream));
  request.once('close', () => socket.off('timeout', handleTimeout));
};

/** Uses `node:http`, because `fetch` has no idle timeout. Resolves to the response stream. */
const sendRequest = ({ url, method, headers }, sourcePath) =>
  new Promise((resolve, reject) => {
    const options = { method, headers: Object.fromEntries(headers), timeout: IDLE_TIMEOUT_MS };
    const request = (url.startsWith('https:') ? https : http).request(url, options, resolve);
    request.on('error', reject);
    request.once('socket', (socket) => abortWhenIdle(request, socket));
    if (sourcePath) pipeline(createReadStream(sourcePath), request).catch(reject);
    else request.end();
  });

/** Stores files in an S3-compatible bucket. server/test/storageSuite.js specifies the interface. */
export const createS3Storage = ({ endpoint, bucket, region, accessKeyId, secretAccessKey }) => {
  const client = new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey });

  const requestObject = async (method, key, { headers, sourcePath, expectedStatuses }) => {
    const url = `${endpoint}/${bucket}/${encodeURIComponent(key)}`;
    const response = await sendRequest(await client.sign(url, { method, headers }), sourcePath);
    const { statusCode } = response;
    if (!expectedStatuses.includes(statusCode)) {
      response.destroy();
      throw createS3Error(`S3_${statusCode}`, `S3 ${method} ${key} returned status ${statusCode}`);
    }
    // A connection is reused only after its response has been read.
    if (method !== 'GET') response.resume();
    return response;
  };

  return {
    async writeFile(key, sourcePath) {
      const { size } = await stat(sourcePath);
      const headers = { 'Content-Length': String(size), 'Content-Type': getMimeType(key) };
      await requestObject('PUT', key, { headers, sourcePath, expectedStatuses: [200] });
    },

    async getByteCount(key) {
      const response = await requestObject('HEAD', key, { expectedStatuses: [200, 404] });
      return response.statusCode === 404 ? null : Number(response.headers['content-length']);
    },

    openReadStream(key, range) {
      const headers = range && { Range: `bytes=${range.start}-${range.end}` };
      return requestObject('GET', key, { headers, expectedStatuses: [range ? 206 : 200] });
    },

    async deleteFile(key) {
      await requestObject('DELETE', key, { expectedStatuses: [200, 204, 404] });
    },
  };
};
