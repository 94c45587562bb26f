import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawLine,
  drawRect,
  drawRepeated,
  drawRing,
} from '../shapes.js';
import { drawTable } from '../tableParts.js';

const drawEggTart = () => [
  drawCircle(2, 3, 29, '#00000025'),
  drawRing(16, 24, () => drawCircle(0, 0, 5.6, '#d9984a')),
  drawCircle(0, 0, 24, '#efc07a'),
  drawCircle(0, 0, 19.5, '#fcc92f'),
  drawLine('M-12 -5Q-10 -11 -3 -13', '#fff3b8', 3),
];

const drawPineappleBun = () => [
  drawCircle(2, 4, 38, '#00000025'),
  drawCircle(0, 0, 38, '#f1cd8a'),
  drawCircle(0, 0, 33, '#e39a2d'),
  drawGlow(-6, -8, 28, '#fbd25c'),
  drawLine('M-29 -16H29M-33 0H33M-29 16H29M-16 -29V29M0 -33V33M16 -29V29', '#fbe5b0', 2.2),
];

const drawSwissRoll = (color) => [
  drawCircle(2, 3, 28, '#00000025'),
  drawCircle(0, 0, 28, color),
  drawLine('M0 0A4 4 0 0 1 8 1A10 10 0 0 1 -11 2A15 15 0 0 1 18 -6A20 20 0 0 1 4 22', '#fffaf0', 5),
];

export const drawBakery = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#4f9488', '#d98a80', '#3a4a6b']), getRandom),
  drawGroup({ x: 200, y: 150, angle: pickVariant([-6, -3, 8]) }, [
    drawRect(-156, -118, 322, 248, '#00000030', 14),
    drawRect(-162, -126, 324, 252, '#8f5d36', 14),
    drawRect(-152, -116, 304, 232, '#fbf1dc', 6),
    drawRepeated(4, (index) => drawGroup({ x: index * 72 - 108, y: -78 }, drawEggTart())),
    drawRepeated(3, (index) =>
      drawGroup({ x: index * 94 - 94, angle: getRandom(20, 60) }, drawPineappleBun()),
    ),
    ['#9cc069', '#f0a7ae', '#8a5636', '#f2c464'].map((color, index) =>
      drawGroup({ x: index * 72 - 108, y: 78 }, drawSwissRoll(color)),
    ),
  ]),
];
