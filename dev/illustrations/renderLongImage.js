import sharp from 'sharp';

import { renderIllustration } from './renderImages.js';

const SUBJECTS = ['hotPot', 'dumplings', 'supermarket', 'skyline', 'lanterns'];

/** Resolves to a JPEG with the proportions of a long screenshot. */
export const renderLongImage = async () => {
  const images = await Promise.all(SUBJECTS.map((subject) => renderIllustration(subject)));
  return sharp(images, { join: { across: 1 } })
    .jpeg()
    .toBuffer();
};
