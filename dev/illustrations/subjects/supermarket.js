import {
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawRect,
  drawRepeated,
} from '../shapes.js';
import { drawLeaf } from '../tableParts.js';

const drawFruit = (color) =>
  drawRepeated(12, (index) =>
    drawGroup(
      {
        x: 12 + (index % 4) * 18 + (Math.floor(index / 4) % 2) * 5,
        y: Math.floor(index / 4) * 12 - 28,
      },
      [
        drawCircle(0, 1, 10.6, '#00000030'),
        drawCircle(0, 0, 10, color),
        drawCircle(-3, -4, 2.6, '#ffffff60'),
        drawLine('M1 -8L4 -11', '#2f6b2f', 1.8),
      ],
    ),
  );

const drawGreens = (color) =>
  drawRepeated(6, (index) =>
    drawGroup({ x: 13 + index * 11, y: 6, angle: index * 6 - 15 }, [
      drawLeaf(index % 2 ? color : '#2f8443'),
      drawLine('M0 0V-16', '#eef7d9', 5),
    ]),
  );

const drawCrate = (produce) => [
  produce,
  drawRect(0, 0, 84, 36, '#d6a262', 3),
  drawLine('M2 12H82M2 24H82', '#a9753c', 1.2),
  drawRect(27, 7, 30, 19, '#fff6c9', 2),
  drawLine('M33 13H51M37 20H47', '#d4372a', 2.4),
];

export const drawSupermarket = ({ pickVariant }) => {
  const awningColor = pickVariant(['#d63c2f', '#23895a', '#ee9a26']);
  const produce = [
    drawFruit('#f7941e'),
    drawGreens('#6fc04f'),
    drawFruit('#dd3a32'),
    drawFruit('#f4d448'),
    drawGreens('#a5d46a'),
    drawFruit('#7d4a9e'),
    drawFruit('#f7a8a0'),
    drawGreens('#58b05a'),
  ];
  return [
    drawGradient(
      pickVariant([
        ['#1f3d36', '#38604f'],
        ['#4a3023', '#7a5236'],
        ['#22344d', '#3f5a78'],
      ]),
    ),
    drawGlow(200, 110, 210, '#ffe9b070'),
    drawRect(0, 168, 400, 8, '#6b4526'),
    drawRect(0, 262, 400, 38, '#6b4526'),
    produce.map((item, index) =>
      drawGroup({ x: 17 + (index % 4) * 94, y: 132 + Math.floor(index / 4) * 94 }, drawCrate(item)),
    ),
    drawRepeated(10, (index) => [
      drawRect(index * 40, -20, 40, 88, '#00000030', 20),
      drawRect(index * 40, -20, 40, 82, index % 2 ? '#fff6e6' : awningColor, 20),
    ]),
  ];
};
