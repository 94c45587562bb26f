import { drawWallAndFloor } from '../interiorParts.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from '../shapes.js';
import { drawLeaf } from '../tableParts.js';

const drawCup = ([teaColor, strawColor], getRandom) => [
  drawEllipse(5, 0, 42, 7, '#00000025'),
  drawLine('M4 -120L14 -172', strawColor, 9),
  drawPath('M-42 -130H42L32 -8Q31 0 23 0H-23Q-31 0 -32 -8Z', teaColor),
  drawPath('M-42 -130H42L39.6 -102Q24 -90 10 -101T-16 -99T-39.6 -102Z', '#fff8ec'),
  drawRepeated(15, (index) =>
    drawGroup(
      {
        x: (index % 5) * 11.5 - 23 + getRandom(-2, 2),
        y: -9 - Math.floor(index / 5) * 11 + getRandom(-2, 2),
      },
      [drawCircle(0, 0, 5.4, '#33190f'), drawCircle(-1.6, -1.8, 1.3, '#ffffff80')],
    ),
  ),
  drawCircle(0, -68, 17, '#fffdf7'),
  drawGroup({ x: -6, y: -58, angle: 30, scale: 0.45 }, drawLeaf('#3f9443')),
  drawLine('M-33 -116L-27 -46', '#ffffff70', 4),
  drawRect(-46, -136, 92, 8, '#ffffff', 4),
];

export const drawBubbleTea = ({ pickVariant, getRandom }) => {
  const milkTea = ['#cf9a63', '#e8553f'];
  const matcha = ['#94bd68', '#f5c04a'];
  const taro = ['#b79ad6', '#3f8f8a'];
  const mango = ['#f9b233', '#d9487a'];
  return [
    drawWallAndFloor(
      ...pickVariant([
        ['#f5a9a0', '#fbe3cf'],
        ['#79c2b0', '#f6ead2'],
        ['#35507a', '#e7c79a'],
      ]),
      214,
    ),
    drawCircle(200, 128, 84, '#ffffff45'),
    drawRepeated(18, () =>
      drawCircle(getRandom(0, 400), getRandom(0, 190), getRandom(2, 7), '#ffffff50'),
    ),
    drawGroup(
      { x: 100, y: 246, scale: 0.92 },
      drawCup(pickVariant([matcha, milkTea, taro]), getRandom),
    ),
    drawGroup(
      { x: 300, y: 246, scale: 0.92 },
      drawCup(pickVariant([taro, taro, mango]), getRandom),
    ),
    drawGroup(
      { x: 200, y: 264, scale: 1.2 },
      drawCup(pickVariant([milkTea, mango, matcha]), getRandom),
    ),
  ];
};
