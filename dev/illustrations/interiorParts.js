import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from './shapes.js';
import { drawLeaf } from './tableParts.js';

export const drawWallAndFloor = (wallColor, floorColor, floorY = 232) => [
  drawRect(0, 0, 400, 300, wallColor),
  drawGlow(200, 90, 240, '#ffffff50'),
  drawRect(0, floorY, 400, 300 - floorY, floorColor),
  drawGradient(['#00000030', '#00000000'], floorY, 40),
  drawRect(0, floorY - 4, 400, 4, '#ffffffa0'),
];

export const drawWindow = (x, y) =>
  drawGroup({ x, y }, [
    drawRect(-5, -5, 110, 110, '#ffffff', 4),
    drawRect(0, 0, 100, 100, '#a9dcf2'),
    drawCircle(76, 24, 11, '#fff3bd'),
    drawPath(
      'M0 100V72H12V62H22V100H26L28 46H24V41H29L30 16L31 41H36V46H32L34 100H40V68H56V78H64V56H80V70H100V100',
      '#6fa9cc',
    ),
    drawLine('M50 0V100M0 52H100', '#ffffff', 3),
    drawRect(-10, 102, 120, 6, '#f1ece2', 2),
  ]);

/** The origin is under the pot. */
export const drawPlant = (potColor) => [
  drawEllipse(2, 0, 22, 4, '#00000025'),
  [-52, 50, -26, 24, 0].map((angle, index) =>
    drawGroup(
      { y: -28, angle, scale: 0.85 + index * 0.11 },
      drawLeaf(index % 2 ? '#3f9d62' : '#27794d'),
    ),
  ),
  drawPath('M-18 -32H18L13 0H-13Z', potColor),
  drawRect(-20, -35, 40, 7, potColor, 2),
  drawRect(-17, -28, 34, 2, '#00000020'),
];

export const drawPendantLamp = (x, y, color) =>
  drawGroup({ x, y }, [
    drawGlow(0, 22, 62, '#fff0b890'),
    drawLine(`M0 0V${-y}`, '#3b3230', 1.4),
    drawCircle(0, 18, 6, '#fff6d0'),
    drawPath('M-20 18A20 19 0 0 1 20 18Z', color),
  ]);

export const drawFramedPicture = (x, y) =>
  drawGroup({ x, y }, [
    drawRect(0, 0, 44, 54, '#7a5638', 2),
    drawRect(3, 3, 38, 48, '#fbf3e2'),
    drawCircle(29, 17, 6, '#e8743b'),
    drawPath('M3 51V40L15 24L26 40L32 33L41 44V51Z', '#3f7d6b'),
  ]);

/** The origin is under the mug. */
export const drawMug = (color) => [
  drawEllipse(2, 0, 20, 3.5, '#00000028'),
  drawLine('M14 -24C29 -24 29 -8 13 -8', color, 4),
  drawRect(-15, -31, 30, 31, color, 6),
  drawEllipse(0, -29, 13, 2.6, '#6b3d1e'),
  drawLine('M-5 -38Q-11 -46 -5 -53T-5 -66M6 -38Q0 -46 6 -53', '#ffffffa0', 2),
];

const BOOK_COLORS = ['#c9483b', '#e9b44c', '#2f7f73', '#f3e6cd', '#35558a', '#d9794a', '#7b5aa6'];

export const drawBookshelf = (bookCount, getRandom) => [
  drawRepeated(bookCount, (index) => {
    const height = getRandom(32, 50);
    return [
      drawRect(
        index * 13,
        -height,
        12,
        height,
        BOOK_COLORS[Math.floor(getRandom(0, BOOK_COLORS.length))],
        1.5,
      ),
      drawRect(index * 13 + 2, 6 - height, 8, 2, '#ffffff90'),
      drawRect(index * 13 + 4, 12 - height, 4, 12, '#00000025'),
    ];
  }),
  drawRect(-6, 0, bookCount * 13 + 11, 6, '#8a5d3b', 1),
];
