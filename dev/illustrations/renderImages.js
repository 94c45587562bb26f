import sharp from 'sharp';

import { AVATAR_CANVAS_SIZE, drawAvatar } from './avatars.js';
import { CANVAS_HEIGHT, CANVAS_WIDTH, drawGroup, joinMarkup } from './shapes.js';
import { SUBJECTS } from './subjects/index.js';

const PIXELS_PER_UNIT = 3;

// A Lehmer generator with a fixed seed, so that a variant looks the same on every run.
const createVariation = (variant) => {
  const modulus = 2 ** 31 - 1;
  let state = 123_456 * (variant + 1);
  return {
    pickVariant: (options) => options[variant % options.length],
    getRandom: (min, max) => {
      state = (state * 48_271) % modulus;
      return min + (state / modulus) * (max - min);
    },
  };
};

const renderJpeg = (width, height, children) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}">${joinMarkup(children)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
};

/** Resolves to a JPEG. Variants differ in colours and details, and the odd ones are mirrored. */
export const renderIllustration = (subject, variant = 0) => {
  if (!SUBJECTS[subject]) {
    throw new Error(`subject (${subject}) must be one of: ${Object.keys(SUBJECTS).join(', ')}`);
  }
  const transform = variant % 2 ? { x: CANVAS_WIDTH, scale: '-1 1' } : {};
  const scene = SUBJECTS[subject](createVariation(variant));
  return renderJpeg(CANVAS_WIDTH, CANVAS_HEIGHT, drawGroup(transform, scene));
};

export const renderAvatar = (appearance, variant) =>
  renderJpeg(
    AVATAR_CANVAS_SIZE,
    AVATAR_CANVAS_SIZE,
    drawAvatar(appearance, createVariation(variant)),
  );
