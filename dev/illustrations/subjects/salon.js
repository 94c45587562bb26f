import { drawPendantLamp, drawPlant, drawWallAndFloor } from '../interiorParts.js';
import { drawEllipse, drawGroup, drawLine, drawRect, drawRepeated } from '../shapes.js';

const drawStation = (chairColor) => [
  drawRect(-46, 42, 92, 132, '#dcb060', 46),
  drawRect(-42, 46, 84, 124, '#dff0f2', 42),
  drawLine('M-22 104L14 68M-14 116L24 78', '#ffffff', 4),
  drawRect(-58, 172, 116, 7, '#fff8ee', 3),
  drawRect(-54, 152, 9, 20, '#e8745a', 3),
  drawRect(45, 148, 9, 24, '#3f7d6b', 3),
  drawEllipse(0, 272, 42, 7, '#00000028'),
  drawEllipse(0, 268, 32, 6, '#aab2b8'),
  drawRect(-5, 232, 10, 36, '#c7ced3'),
  drawRect(-32, 160, 64, 66, chairColor, 16),
  drawLine('M-12 170V212M12 170V212', '#00000022', 1.6),
  drawRect(-40, 216, 80, 20, chairColor, 9),
  drawRect(-40, 226, 80, 10, '#00000022', 5),
  drawLine('M-44 200V222M44 200V222', '#3a2e2b', 8),
];

export const drawSalon = ({ pickVariant }) => {
  const [wallColor, chairColor] = pickVariant([
    ['#e9aaa2', '#1f6b5e'],
    ['#2f5d57', '#c9793f'],
    ['#c9bce0', '#3a3f63'],
  ]);
  return [
    drawWallAndFloor(wallColor, '#e9dac4'),
    drawRepeated(25, (index) => drawRect(index * 16 + 4, 0, 1.4, 228, '#00000010')),
    [112, 288].map((x) => drawGroup({ x }, drawStation(chairColor))),
    [24, 200, 376].map((x) => drawPendantLamp(x, 40, '#dcb060')),
    drawGroup({ x: 200, y: 248 }, drawPlant('#fff8ee')),
  ];
};
