import { drawPerson, drawPine } from '../outdoorParts.js';
import {
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from '../shapes.js';

const drawLitWindow = (x, y) => [
  drawGlow(x + 9, y + 12, 26, '#ffd27a70'),
  drawRect(x, y, 18, 25, '#ffdf94', 1.5),
  drawLine(`M${x + 9} ${y}v25M${x} ${y + 12}h18`, '#6b4128', 1.2),
  drawRect(x - 2, y + 24, 22, 3.4, '#ffffff', 1.7),
];

const drawHouse = (color) => [
  drawRect(60, -146, 11, 34, '#4a3030'),
  drawPath('M0 0V-104L43 -146L86 -104V0Z', color),
  drawLine('M-2 -102L43 -147L88 -102', '#ffffff', 8),
  drawCircle(43, -116, 6.5, '#ffdf94'),
  drawLitWindow(15, -94),
  drawLitWindow(53, -94),
  drawLitWindow(15, -48),
  drawRect(51, -48, 22, 48, '#2a2433', 3),
  drawRect(58, -40, 8, 8, '#e23a2e', 1),
];

export const drawSnowStreet = ({ pickVariant, getRandom }) => [
  drawGradient(
    pickVariant([
      ['#17244f', '#6676b0'],
      ['#6f6aa8', '#f5bfae'],
      ['#7fb4dc', '#e8f1f8'],
    ]),
    0,
    230,
  ),
  ['#a8483a', '#356a70', '#c4894a', '#5c5488'].map((color, index) =>
    drawGroup({ x: 10 + index * 98, y: 222 + getRandom(0, 12) }, drawHouse(color)),
  ),
  drawPath('M0 218Q60 208 130 220T270 218T400 216V300H0Z', '#f4f7fd'),
  drawPath('M0 268Q140 244 400 270V300H0Z', '#d3def2'),
  drawGroup({ x: 26, y: 256, scale: 1.3 }, drawPine('#24574d')),
  drawGlow(302, 150, 54, '#ffe6a0c0'),
  drawLine('M302 254V156', '#232338', 3.4),
  drawCircle(302, 150, 8, '#fff6d0'),
  drawGroup({ x: 188, y: 262, scale: 1.2 }, drawPerson('#d63c2f')),
  drawGroup({ x: 213, y: 263, scale: 0.85 }, drawPerson('#f0b23a')),
  drawRepeated(130, () =>
    drawCircle(getRandom(0, 400), getRandom(0, 290), getRandom(0.6, 2), '#ffffffd0'),
  ),
];
