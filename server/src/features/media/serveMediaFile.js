import { finished } from 'node:stream';

import { getMimeType } from 'hono/utils/mime';

import { createNotFoundError } from '../../http/ApiError.js';
import { MEDIA_KEY_PATTERN, runStorageOperation } from './mediaFiles.js';

const FILE_HEADERS = {
  'Accept-Ranges': 'bytes',
  // `private` keeps shared caches from serving a file after its deletion.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'X-Content-Type-Options': 'nosniff',
};

/** Returns inclusive offsets. RFC 9110 lets a server ignore any other form of `Range`. */
const parseSingleRange = (header, byteCount) => {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header) ?? [];
  const maxOffset = byteCount - 1;
  if (first) return { start: Number(first), end: Math.min(Number(last || maxOffset), maxOffset) };
  if (last) return { start: Math.max(0, byteCount - Number(last)), end: maxOffset };
  return undefined;
};

const openBody = async (context, c, key, range) => {
  if (c.req.method === 'HEAD') return null;
  const stream = await runStorageOperation(context, (storage) =>
    storage.openReadStream(key, range),
  );
  // A player drops its connection at each seek.
  finished(c.env.outgoing, () => stream.destroy());
  return ReadableStream.from(stream);
};

export const serveMediaFile = async (context, c, key) => {
  const byteCount = MEDIA_KEY_PATTERN.test(key)
    ? await runStorageOperation(context, (storage) => storage.getByteCount(key))
    : null;
  if (byteCount === null) throw createNotFoundError('media file', key);

  const range = parseSingleRange(c.req.header('range') ?? '', byteCount);
  if (range && range.start > range.end) {
    return c.body(null, 416, { 'Content-Range': `bytes */${byteCount}` });
  }

  return c.body(await openBody(context, c, key, range), range ? 206 : 200, {
    ...FILE_HEADERS,
    'Content-Type': getMimeType(key),
    'Content-Length': String(range ? range.end - range.start + 1 : byteCount),
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${byteCount}` }),
  });
};
