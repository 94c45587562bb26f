import { open } from 'node:fs/promises';
import { finished } from 'node:stream';

import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@guzhi/contract/limits';
import busboy from 'busboy';

import { ApiError } from '../../http/ApiError.js';
import { detectMediaType } from './detectMediaType.js';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const createSizeError = (mediaType, maxBytes) =>
  new ApiError('too_large', `${mediaType} size must be <= ${maxBytes} bytes`);

const openFilePart = (request) =>
  new Promise((resolve, reject) => {
    const parser = busboy({ headers: request.headers, limits: { files: 1, fields: 0 } });
    parser.on('file', (fieldName, stream) => {
      stream.on('error', reject);
      if (fieldName === 'file') resolve(stream);
      else reject();
    });
    parser.on('error', reject).on('close', reject);
    // `pipeline` would destroy the socket on a parser error, before the response is sent.
    request.pipe(parser);
    finished(request, (error) => error && parser.destroy(error));
  }).catch(() => {
    throw new ApiError('invalid_input', 'the body must be multipart with one file named "file"', {
      fields: { file: { code: 'required' } },
    });
  });

// Separates the client's read errors from this server's write errors.
async function* readChunks(filePart) {
  try {
    yield* filePart;
  } catch {
    throw new ApiError('invalid_media', 'the request ended before the end of file');
  }
}

/** Streams the multipart field `file` of a Node request to `filePath`. Returns its byte count. */
export const receiveUpload = async (request, filePath) => {
  if (Number(request.headers['content-length']) > MAX_VIDEO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError('video', MAX_VIDEO_BYTES);
  }

  const file = await open(filePath, 'w');
  let byteCount = 0;
  let mediaType;
  try {
    for await (const chunk of readChunks(await openFilePart(request))) {
      byteCount += chunk.length;
      if (byteCount > MAX_IMAGE_BYTES) {
        mediaType ??= await detectMediaType(filePath);
        if (mediaType === 'image') throw createSizeError(mediaType, MAX_IMAGE_BYTES);
        if (byteCount > MAX_VIDEO_BYTES) throw createSizeError(mediaType, MAX_VIDEO_BYTES);
      }
      await file.appendFile(chunk);
    }
    return byteCount;
  } finally {
    request.unpipe();
    await file.close();
  }
};
