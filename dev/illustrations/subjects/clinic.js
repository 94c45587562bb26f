import { drawPlant, drawWallAndFloor } from '../interiorParts.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from '../shapes.js';

const TOOTH_OUTLINE =
  'M0 -58C22 -78 68 -72 68 -22C68 8 54 22 50 50C46 82 22 86 17 54C13 26 -13 26 -17 54C-22 86 -46 82 -50 50C-54 22 -68 8 -68 -22C-68 -72 -22 -78 0 -58';

const drawSparkle = () => drawPath('M0 -12Q2 -2 12 0Q2 2 0 12Q-2 2 -12 0Q-2 -2 0 -12', '#fff3b0');

const drawTooth = () => [
  drawEllipse(0, 78, 66, 8, '#00000022'),
  drawGroup({ x: 5, y: 2 }, drawPath(TOOTH_OUTLINE, '#cfe4ee')),
  drawPath(TOOTH_OUTLINE, '#ffffff'),
  [-1, 1].map((side) => [
    drawCircle(side * 22, -18, 5, '#27384a'),
    drawEllipse(side * 38, -4, 9, 5.5, '#fbc0bb'),
  ]),
  drawLine('M-11 -5Q0 8 11 -5', '#27384a', 3.4),
];

const drawToothbrush = () => [
  drawRect(-6, -170, 12, 168, '#f9785a', 6),
  drawRepeated(6, (index) =>
    drawRect(-25, -165 + index * 6.4, 20, 4.6, index % 2 ? '#bfe9f5' : '#ffffff', 2),
  ),
  drawRect(-3, -104, 6, 34, '#ffffff80', 3),
];

export const drawClinic = ({ pickVariant }) => [
  drawWallAndFloor(
    ...pickVariant([
      ['#4fb7b3', '#d9f1ec'],
      ['#5b9bdc', '#e0edf9'],
      ['#9a8bd6', '#ece7f8'],
    ]),
    226,
  ),
  drawCircle(200, 134, 104, '#ffffff30'),
  drawCircle(58, 62, 27, '#ffffff'),
  drawLine('M58 49V75M45 62H71', '#2fa877', 9),
  drawGroup({ x: 200, y: 160, scale: 1.12 }, drawTooth()),
  drawGroup({ x: 326, y: 248, angle: 7 }, drawToothbrush()),
  drawPath('M302 184H358L352 254H308Z', '#ffffffb0'),
  drawGroup({ x: 62, y: 254, scale: 1.1 }, drawPlant('#f4b860')),
  drawGroup({ x: 278, y: 70, scale: 1.4 }, drawSparkle()),
  drawGroup({ x: 122, y: 78 }, drawSparkle()),
  drawGroup({ x: 248, y: 46, scale: 0.7 }, drawSparkle()),
];
