import { readdir } from 'node:fs/promises';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import sharp from 'sharp';

/** A sharp instance of one colour. */
export const drawImage = ({ width = 64, height = 48, background = 'red' } = {}) =>
  sharp({ create: { width, height, channels: 4, background } });

export const uploadFile = (user, bytes, { name = 'upload', type } = {}) => {
  const formData = new FormData();
  formData.append('file', new Blob([bytes], { type }), name);
  return user.api.post('/media', formData);
};

export const createTestImage = async (user) =>
  requireSuccess(uploadFile(user, await drawImage().jpeg().toBuffer()));

/** Requests a media URL from the test server, which does not listen at `PUBLIC_URL`. */
export const fetchFile = async (server, url, options) => {
  const response = await fetch(`${server.baseUrl}${new URL(url).pathname}`, options);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
};

export const getFileStatus = async (server, url) => (await fetchFile(server, url)).status;

export const listStoredKeys = async ({ config }) => {
  const entries = await readdir(config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
};

/** Returns `red`, `green` or `blue` for the pixel at `{left, top}`. */
export const getStrongestChannel = async (bytes, position) => {
  const pixel = await sharp(bytes)
    .extract({ ...position, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
};
