import { drawCircle, drawEllipse, drawGroup, drawLine, drawPath, drawRect } from './shapes.js';

// The lists have different lengths, so consecutive variants combine them differently.
const BACKGROUND_COLORS = [
  '#f7c9a8',
  '#a8d8cf',
  '#f5dc8c',
  '#b9c8f0',
  '#f3b4b8',
  '#c3e0a4',
  '#d5c0ec',
];
const SHIRT_COLORS = ['#d9483b', '#27587f', '#2f8468', '#fff8ee', '#3a3548'];
const SKIN_COLORS = ['#fbd9bd', '#f2c6a0', '#e6b48a'];

const HAIRSTYLES = {
  long: {
    back: 'M25 46C22 8 78 8 75 46L79 86H21Z',
    front: 'M29 48C26 14 74 14 71 48Q58 40 52 28Q44 42 29 48',
  },
  bob: {
    back: 'M24 46C22 10 78 10 76 46Q80 70 66 70H34Q20 70 24 46',
    front: 'M29 41C27 14 73 14 71 41Q50 36 29 41',
  },
  bun: {
    back: 'M39 16A11 11 0 1 1 61 16L56 26H44Z',
    front: 'M28 50C20 10 80 10 72 50Q66 36 50 30Q34 36 28 50',
  },
  short: { back: '', front: 'M29 49C20 22 36 16 46 17C66 10 80 26 71 49L67 36Q50 39 36 33Z' },
  parted: { back: '', front: 'M29 50C16 12 82 6 71 50Q68 38 60 30Q48 42 32 40Z' },
};

const drawMirrored = (children) => [children, drawGroup({ x: 100, scale: '-1 1' }, children)];

const drawPortrait = ({ style, hairColor = '#2a201d', hasGlasses }, pickVariant) => {
  const skinColor = pickVariant(SKIN_COLORS);
  return [
    drawPath(HAIRSTYLES[style].back, hairColor),
    drawPath('M14 100Q16 76 50 75Q84 76 86 100Z', pickVariant(SHIRT_COLORS)),
    drawRect(43, 62, 14, 21, skinColor, 7),
    drawEllipse(50, 69, 7, 5, '#00000018'),
    drawEllipse(50, 47, 20.5, 23, skinColor),
    drawMirrored([
      drawCircle(29.5, 51, 4, skinColor),
      drawEllipse(41.5, 49, 2, 2.5, '#2a201d'),
      drawEllipse(37, 57, 4, 2.4, '#f0807060'),
      hasGlasses ? drawLine('M50 48H48a6.5 6.5 0 1 0 0 1', '#4a3a34', 1.2) : '',
    ]),
    drawLine('M45 59Q50 64 55 59', '#b8503f', 1.7),
    drawPath(HAIRSTYLES[style].front, hairColor),
  ];
};

const drawCat = () => [
  drawEllipse(50, 100, 28, 26, '#ee9f45'),
  drawMirrored([
    drawPath('M20 46L22 16L46 32Z', '#ee9f45'),
    drawPath('M25 38L26 24L38 32Z', '#f9c9b8'),
  ]),
  drawEllipse(50, 54, 33, 27, '#f5ad55'),
  drawEllipse(50, 66, 15, 11, '#fff6e6'),
  drawMirrored([
    drawEllipse(37, 53, 3, 4, '#2a201d'),
    drawLine('M50 63Q48 70 43 67M28 61L13 58M28 66L14 68', '#6b4128', 1.2),
  ]),
  drawLine('M43 31V38M50 30V41M57 31V38', '#d17f28', 2.6),
  drawPath('M46 60H54L50 65Z', '#e06a62'),
];

const drawPanda = () => [
  drawEllipse(50, 102, 34, 28, '#26262b'),
  drawMirrored(drawCircle(25, 29, 11, '#26262b')),
  drawEllipse(50, 53, 33, 29, '#fffdf8'),
  drawMirrored([
    drawGroup({ x: 36, y: 52, angle: 25 }, drawEllipse(0, 0, 7.5, 10, '#26262b')),
    drawCircle(37.5, 50, 2.4, '#ffffff'),
    drawLine('M50 64Q49 71 43 69', '#26262b', 1.5),
  ]),
  drawEllipse(50, 62, 4.6, 3.2, '#26262b'),
];

const ANIMALS = { cat: drawCat, panda: drawPanda };

export const AVATAR_CANVAS_SIZE = 100;

/** `appearance.style` is a key of `HAIRSTYLES` or `ANIMALS`. */
export const drawAvatar = (appearance, { pickVariant }) => {
  const drawFigure = ANIMALS[appearance.style] ?? drawPortrait;
  return [
    drawRect(0, 0, AVATAR_CANVAS_SIZE, AVATAR_CANVAS_SIZE, pickVariant(BACKGROUND_COLORS)),
    drawFigure(appearance, pickVariant),
  ];
};
