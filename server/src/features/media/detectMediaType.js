import { fileTypeFromFile } from 'file-type';

import { ApiError } from '../../http/ApiError.js';

const MEDIA_TYPES_BY_MIME_TYPE = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/gif': 'image',
  'video/mp4': 'video',
  'video/quicktime': 'video',
  'video/x-m4v': 'video',
  'video/3gpp': 'video',
};

/** Returns `image` or `video` from the file's bytes. Throws a 415 for any other format. */
export const detectMediaType = async (filePath) => {
  const mimeType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  const mediaType = MEDIA_TYPES_BY_MIME_TYPE[mimeType];
  if (mediaType) return mediaType;

  const allowedTypes = Object.keys(MEDIA_TYPES_BY_MIME_TYPE).join(', ');
  throw new ApiError('unsupported_media', `file type (${mimeType}) must be one of ${allowedTypes}`);
};
