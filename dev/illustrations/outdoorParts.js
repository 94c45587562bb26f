import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from './shapes.js';

// The origin of a tree or a person is on the ground.

export const drawCloud = (x, y, scale) =>
  drawGroup(
    { x, y, scale },
    drawPath(
      'M-32 10A10 10 0 0 1 -24 -7A17 17 0 0 1 8 -12A13 13 0 0 1 27 -3A7 7 0 0 1 32 10Z',
      '#ffffffc8',
    ),
  );

export const drawBirds = (x, y) =>
  drawGroup(
    { x, y },
    drawLine(
      'M0 0Q4 -4 7 1Q10 -4 14 -1M22 -10Q25 -13 27 -9Q30 -13 33 -11M26 8Q29 5 31 9Q34 5 37 7',
      '#2b3550',
      1.2,
    ),
  );

export const drawTree = (color) => [
  drawEllipse(0, 0, 22, 3.5, '#00000020'),
  drawCircle(-17, -46, 19, color),
  drawCircle(17, -48, 20, color),
  drawCircle(0, -68, 23, color),
  drawCircle(0, -46, 18, color),
  drawCircle(-7, -73, 12, '#ffffff20'),
  drawCircle(20, -43, 13, '#00000012'),
  drawLine('M0 0V-54M0 -26L-13 -42M0 -34L12 -50', '#55341f', 3),
];

export const drawPine = (color) => [
  drawRect(-2, -10, 4, 10, '#45301f'),
  drawPath('M0 -72L13 -48H7L19 -28H11L25 -8H-25L-11 -28H-19L-7 -48H-13Z', color),
  drawPath('M0 -72L13 -48H7L19 -28H11L25 -8H0Z', '#00000020'),
];

export const drawPerson = (coatColor) => [
  drawEllipse(0, 1, 11, 2.4, '#00000028'),
  drawLine('M-3 -16L-4 -1M3 -16L4 -2', '#2b3046', 4.4),
  drawLine('M-7 -32L-10 -19M7 -32L10 -19', coatColor, 4),
  drawRect(-7.5, -36, 15, 22, coatColor, 5),
  drawRect(-5, -32, 10, 13, '#00000038', 3),
  drawCircle(0, -41, 5.5, '#2a201d'),
];

export const drawBuilding = ({ width, height, color }, getRandom) => [
  drawRect(0, -height, width, height, color),
  drawRepeated(Math.floor(height / 8) - 1, (row) =>
    drawRepeated(Math.floor((width - 3) / 6), (column) =>
      drawRect(
        3 + column * 6,
        5 + row * 8 - height,
        2.8,
        3.6,
        getRandom(0, 1) > 0.5 ? '#ffe3a0' : '#ffffff1c',
      ),
    ),
  ),
];
