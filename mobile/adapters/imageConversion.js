import { MAX_IMAGE_BYTES } from '@guzhi/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const UPLOADABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_UNCONVERTED_BYTES = 1024 * 1024;
const QUALITY = 0.85;

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const JPEG = { format: SaveFormat.JPEG, mimeType: 'image/jpeg' };
const WEBP = { format: SaveFormat.WEBP, mimeType: 'image/webp' };

// A low limit on the long side would make a 1080 × 12000 screenshot unreadable.
const MAX_SHORT_SIDE = 1600;
// WebP cannot encode a side over 16,383 pixels.
const MAX_LONG_SIDE = 16_000;

export const needsConversion = ({ mimeType, byteCount }) => {
  // Conversion would keep only the first frame of an animation.
  if (mimeType === 'image/gif') return byteCount > MAX_IMAGE_BYTES;
  return !UPLOADABLE_MIME_TYPES.includes(mimeType) || byteCount > MAX_UNCONVERTED_BYTES;
};

export const convertImage = async ({ uri, mimeType, width, height }) => {
  // Android's JPEG encoder makes transparent pixels black. WebP keeps them for the server to flatten.
  const encoding = PHOTO_MIME_TYPES.includes(mimeType) ? JPEG : WEBP;
  const scale = Math.min(
    MAX_SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  const context = ImageManipulator.manipulate(uri);
  // Android's picker reports -1 × -1 for a format that only the manipulator can decode.
  if (width > 0 && scale < 1) context.resize({ width: Math.round(width * scale) });

  let bitmap;
  try {
    bitmap = await context.renderAsync();
    const image = await bitmap.saveAsync({ format: encoding.format, compress: QUALITY });
    return { ...image, mimeType: encoding.mimeType };
  } finally {
    // Frees the native memory before the next photo is decoded.
    bitmap?.release();
    context.release();
  }
};
