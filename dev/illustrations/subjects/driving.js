import { drawBuilding, drawCloud, drawTree } from '../outdoorParts.js';
import {
  drawCircle,
  drawEllipse,
  drawGradient,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawRing,
} from '../shapes.js';

const drawWheel = () => [
  drawCircle(0, 0, 21, '#20242c'),
  drawCircle(0, 0, 12, '#d9dee4'),
  drawRing(5, 7, () => drawCircle(0, 0, 2.2, '#7b8591')),
];

const drawCar = (color) => [
  drawEllipse(0, 20, 116, 7, '#00000040'),
  drawRect(-28, -94, 40, 16, '#ffd23f', 3),
  drawLine('M-20 -86H4', '#c9302a', 2.6),
  drawPath(
    'M-108 -6V-30Q-106 -42 -84 -44L-58 -74Q-54 -79 -44 -79H22Q32 -79 38 -73L64 -45Q108 -40 110 -20V-6Q110 2 102 2H-100Q-108 2 -108 -6',
    color,
  ),
  drawPath('M-70 -45L-50 -70H-14V-45ZM-7 -45V-70H27L51 -45Z', '#d5eefa'),
  drawCircle(12, -56, 7.5, '#2a201d'),
  drawLine('M-10 -42V-6M-2 -34H8M-56 -34H-46', '#00000035', 2),
  drawRect(96, -30, 13, 9, '#fff3bd', 4),
  drawRect(-109, -32, 8, 11, '#8f1d18', 2),
  [-62, 64].map((x) => drawGroup({ x }, drawWheel())),
];

const drawCone = () => [
  drawPath('M-3 -34H3L13 0H-13Z', '#fb7a2a'),
  drawPath('M-6.5 -22H6.5L9 -13H-9Z', '#ffffff'),
  drawRect(-17, -1, 34, 4, '#d95c14', 2),
];

export const drawDriving = ({ pickVariant, getRandom }) => [
  drawGradient(
    pickVariant([
      ['#6cbcec', '#e2f4f7'],
      ['#f7b48a', '#fdf0cf'],
    ]),
    0,
    200,
  ),
  drawCloud(78, 52, 1.1),
  drawCloud(316, 40, 0.8),
  drawRepeated(13, (index) =>
    drawGroup(
      { x: index * 31, y: 190 },
      drawBuilding({ width: 28, height: getRandom(44, 112), color: '#9dbdd3' }, getRandom),
    ),
  ),
  drawRect(0, 184, 400, 22, '#7dbb66'),
  [28, 92, 318, 376].map((x) =>
    drawGroup({ x, y: 196, scale: getRandom(0.7, 1) }, drawTree('#3f9a5a')),
  ),
  drawGradient(['#59616e', '#3a404b'], 204, 96),
  drawRect(0, 202, 400, 5, '#dfe2e4'),
  drawRepeated(6, (index) => drawRect(index * 74, 262, 42, 4, '#f7d354', 2)),
  drawGroup({ x: 200, y: 220 }, drawCar(pickVariant(['#e2483a', '#2f7fc4', '#f6f3ec']))),
  [48, 352].map((x) => drawGroup({ x, y: 286 }, drawCone())),
];
