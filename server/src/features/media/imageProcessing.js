import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_IMAGE_PIXELS } from '@guzhi/contract/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../http/ApiError.js';
import { fitSize } from './fitSize.js';
import { createThumbnail } from './thumbnails.js';

// The long side is limited only by what phones can draw, so a long screenshot stays readable.
const SIZE_LIMITS = { maxShortSide: 1440, maxLongSide: 16_000 };

// These formats and progressive images are not decoded row by row: a megapixel takes 3.5 MB or more.
const FULLY_DECODED_FORMATS = ['gif', 'webp'];
const MEMORY_INTENSIVE_PIXELS = 10_000_000;

// Beyond either limit, an animation keeps only its first frame.
const MAX_ANIMATION_FRAME_COUNT = 500;
const MAX_ANIMATION_PIXELS = 40_000_000;

// Each upload is processed once, so a cache would only hold memory and file descriptors.
sharp.cache(false);
sharp.concurrency(1);
const runConcurrently = pLimit(2);
const runSerially = pLimit(1);

const throwDecodeError = () => {
  throw new ApiError('invalid_media', 'file is a corrupt or truncated image');
};

const readHeader = async (inputPath) => {
  const image = sharp(inputPath, { limitInputPixels: false });
  const metadata = await image.metadata().catch(throwDecodeError);
  const { autoOrient: size, pages: frameCount = 1, format, isProgressive } = metadata;

  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new ApiError('too_large', `pixel count (${pixelCount}) must be <= ${MAX_IMAGE_PIXELS}`);
  }
  const maxFrameCount = Math.min(MAX_ANIMATION_FRAME_COUNT, MAX_ANIMATION_PIXELS / pixelCount);
  const isFullyDecoded = isProgressive || FULLY_DECODED_FORMATS.includes(format);
  return {
    size,
    isAnimated: frameCount > 1 && frameCount <= maxFrameCount,
    isMemoryIntensive: isFullyDecoded && pixelCount > MEMORY_INTENSIVE_PIXELS,
  };
};

// sharp converts to sRGB and writes no metadata by default.
const encodeImage = (inputPath, size, isAnimated) => {
  // Some cameras write JPEG files that decode correctly but with warnings.
  const image = sharp(inputPath, { autoOrient: true, animated: isAnimated, failOn: 'error' })
    .resize({ ...size, fit: 'fill' })
    // Dark text on a transparent background would be invisible in the dark app.
    .flatten({ background: 'white' });
  const encoder = isAnimated ? image.webp({ effort: 1 }) : image.jpeg({ quality: 82 });
  return encoder.toBuffer().catch(throwDecodeError);
};

/** Writes the image to serve and its thumbnail into `outputDirectory`. */
export const processImage = async (inputPath, outputDirectory) => {
  const { size: inputSize, isAnimated, isMemoryIntensive } = await readHeader(inputPath);
  const size = fitSize(inputSize, SIZE_LIMITS);
  const filePath = path.join(outputDirectory, isAnimated ? 'image.webp' : 'image.jpg');

  const runTask = isMemoryIntensive ? runSerially : runConcurrently;
  return runTask(async () => {
    await writeFile(filePath, await encodeImage(inputPath, size, isAnimated));
    return { filePath, ...size, ...(await createThumbnail(filePath, size, outputDirectory)) };
  });
};
