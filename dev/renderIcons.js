// Draws the app's icons and the logo of the public pages. Needs the Noto Serif CJK font.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const ROOT_DIRECTORY = new URL('../', import.meta.url);

const DEFINITIONS = `
  <linearGradient id="jade" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#9be8b4"/>
    <stop offset="0.45" stop-color="#50c878"/>
    <stop offset="1" stop-color="#23965a"/>
  </linearGradient>
  <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#0d4436"/>
    <stop offset="1" stop-color="#061c17"/>
  </linearGradient>
  <mask id="engraving" maskUnits="userSpaceOnUse" x="-500" y="-500" width="1000" height="1000">
    <rect x="-500" y="-500" width="1000" height="1000" rx="190" fill="#fff"/>
    <rect x="-432" y="-432" width="864" height="864" rx="128"
      fill="none" stroke="#000" stroke-width="18"/>
    <text transform="scale(1 1.62)" y="141" text-anchor="middle" letter-spacing="-6"
      font-family="Noto Serif CJK SC" font-weight="700" font-size="380"
      stroke="#000" stroke-width="9" stroke-linejoin="round">故知</text>
  </mask>`;

const drawSquare = (attributes) =>
  `<rect x="-500" y="-500" width="1000" height="1000" ${attributes}/>`;

const drawSeal = ({ scale = 1, fill = 'url(#jade)', hasBackground = false }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-500 -500 1000 1000">
    <defs>${DEFINITIONS}</defs>
    ${hasBackground ? drawSquare('fill="url(#background)"') : ''}
    <g transform="scale(${scale})">${drawSquare(`fill="${fill}" mask="url(#engraving)"`)}</g>
  </svg>`;

const IMAGES = [
  { filePath: 'mobile/assets/logo.png', size: 512 },
  // Every public page inlines this one, and a palette makes it smaller.
  { filePath: 'server/src/http/logo.png', size: 96, hasPalette: true },
  { filePath: 'mobile/assets/icon.png', size: 1024, scale: 0.7, hasBackground: true },
  // Android masks these two to a circle of 61% and 67% of their width.
  { filePath: 'mobile/assets/adaptive-icon.png', size: 1024, scale: 0.47 },
  { filePath: 'mobile/assets/splash-icon.png', size: 1024, scale: 0.52 },
  // Android draws only the alpha channel of a notification icon.
  { filePath: 'mobile/assets/notification-icon.png', size: 96, scale: 0.9, fill: '#fff' },
];

for (const { filePath, size, hasPalette = false, ...options } of IMAGES) {
  const image = sharp(Buffer.from(drawSeal(options))).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (options.hasBackground) image.removeAlpha();
  await image
    .png({ compressionLevel: 9, palette: hasPalette })
    .toFile(fileURLToPath(new URL(filePath, ROOT_DIRECTORY)));
}
