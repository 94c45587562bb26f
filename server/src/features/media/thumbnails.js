import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encode } from 'blurhash';
import sharp from 'sharp';

import { fitSize } from './fitSize.js';

const MAX_THUMBNAIL_BYTES = 50_000;
const MAX_ASPECT_RATIO = 2;

// Tried in order until one is small enough. The last one is, even for pure noise.
const ENCODINGS = [
  { maxLongSide: 800, quality: 72 },
  { maxLongSide: 640, quality: 60 },
  { maxLongSide: 480, quality: 55 },
  { maxLongSide: 280, quality: 40 },
];

const BLURHASH_SAMPLE_SIDE = 24;
const BLURHASH_COMPONENT_COUNTS = [3, 3];

/** A long screenshot keeps its top, where the title is. A panorama keeps its centre. */
const getCropRegion = (size) => {
  const width = Math.min(size.width, size.height * MAX_ASPECT_RATIO);
  const height = Math.min(size.height, size.width * MAX_ASPECT_RATIO);
  return { left: Math.floor((size.width - width) / 2), top: 0, width, height };
};

const encodeThumbnail = async (imagePath, region) => {
  let thumbnail;
  for (const { maxLongSide, quality } of ENCODINGS) {
    thumbnail = await sharp(imagePath)
      .extract(region)
      .resize(fitSize(region, { maxLongSide }))
      .jpeg({ quality, quantisationTable: 3 })
      .toBuffer();
    if (thumbnail.length < MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
};

const computeBlurhash = async (image) => {
  const { data, info } = await sharp(image)
    .resize(BLURHASH_SAMPLE_SIDE, BLURHASH_SAMPLE_SIDE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encode(data, info.width, info.height, ...BLURHASH_COMPONENT_COUNTS);
};

/** `imagePath` is an upright, opaque image of `size`. */
export const createThumbnail = async (imagePath, size, outputDirectory) => {
  const thumbnail = await encodeThumbnail(imagePath, getCropRegion(size));
  const thumbPath = path.join(outputDirectory, 'thumbnail.jpg');
  await writeFile(thumbPath, thumbnail);
  return { thumbPath, blurhash: await computeBlurhash(thumbnail) };
};
