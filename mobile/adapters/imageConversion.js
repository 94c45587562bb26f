import { MAX_IMAGE_BYTES } from '@guzhi/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const UPLOADABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_UNCONVERTED_BYTES = 1024 * 1024;
const JPEG_QUALITY = 0.85;

// A limit on the long side would make a 1080 × 12000 screenshot unreadable.
const MAX_SHORT_SIDE = 1600;

export const needsConversion = ({ mimeType, byteCount }) => {
  // Conversion would keep only the first frame of an animation.
  if (mimeType === 'image/gif') return byteCount > MAX_IMAGE_BYTES;
  return !UPLOADABLE_MIME_TYPES.includes(mimeType) || byteCount > MAX_UNCONVERTED_BYTES;
};

export const convertToJpeg = async ({ uri, width, height }) => {
  const context = ImageManipulator.manipulate(uri);
  const shortSide = Math.min(width, height);
  if (shortSide > MAX_SHORT_SIDE) {
    context.resize({ width: Math.round((width * MAX_SHORT_SIDE) / shortSide) });
  }

  let bitmap;
  try {
    bitmap = await context.renderAsync();
    const jpeg = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { ...jpeg, mimeType: 'image/jpeg' };
  } finally {
    // Frees the native memory before the next photo is decoded.
    bitmap?.release();
    context.release();
  }
};
