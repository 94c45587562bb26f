import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from './shapes.js';

// Parts of a table seen from above, each centred on the origin.

export const drawTable = (color, getRandom) => [
  drawRect(0, 0, 400, 300, color),
  drawRepeated(6, (index) => drawRect(0, 20 + index * 52, 400, 1.2, '#00000026')),
  drawRepeated(46, () =>
    drawRect(getRandom(-40, 400), getRandom(0, 300), getRandom(30, 110), 0.7, '#ffffff14'),
  ),
];

export const drawDish = (radius, rimColor, fill) => [
  drawCircle(radius * 0.06 + 1, radius * 0.08 + 1, radius + 1, '#00000038'),
  drawCircle(0, 0, radius, rimColor),
  drawCircle(0, 0, radius * 0.88, '#00000018'),
  drawCircle(0, 0, radius * 0.84, fill),
];

export const drawChopsticks = (color) => [
  drawLine('M2 -72L4 78M15 -72L9 78', '#00000030', 4),
  drawLine('M0 -75L2 75M13 -75L7 75', color, 3.6),
  drawLine('M0 -75L0.3 -55M13 -75L12.2 -55', '#e9bd5c', 4),
];

export const drawScallions = (count, spread, getRandom) =>
  drawRepeated(count, () =>
    drawGroup({ x: getRandom(-spread, spread), y: getRandom(-spread, spread) }, [
      drawCircle(0, 0, 2.8, '#3f9b3a'),
      drawCircle(0, 0, 1.4, '#c5ec9a'),
    ]),
  );

export const drawDumpling = (color) => [
  drawPath('M-24 10Q0 26 27 10Q20 -16 1 -16Q-18 -16 -24 10', '#00000026'),
  drawPath('M-26 7Q0 22 26 7Q20 -18 0 -18Q-20 -18 -26 7', color),
  drawEllipse(0, 6, 13, 4.5, '#ffffff70'),
  drawLine(
    'M-17 -8Q-13 -6 -12 -1M-9 -15Q-5 -10 -5 -4M1 -17Q3 -11 1 -5M10 -14Q10 -8 7 -3M18 -7Q16 -3 13 0',
    '#8a5a2b45',
    1.4,
  ),
];

export const drawLeaf = (color) => [
  drawPath('M0 0Q-20 -26 0 -52Q20 -26 0 0', color),
  drawLine('M0 2V-40M0 -14L-6 -24M0 -22L6 -32', '#ffffff55', 1.3),
];

export const drawChili = () => [
  drawPath('M-12 -3Q4 -7 16 4Q2 2 -12 4Q-15 0 -12 -3', '#e3261c'),
  drawLine('M-13 0L-18 -2', '#3f8a34', 2),
];

export const drawTeaCup = () => [
  drawDish(23, '#f6f2e7', '#c98a2e'),
  drawLine('M-12 -5Q-10 -11 -4 -13', '#ffffff90', 2),
];
