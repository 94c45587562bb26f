import { drawFramedPicture, drawPlant, drawWallAndFloor, drawWindow } from '../interiorParts.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
} from '../shapes.js';

const drawBed = (blanketColor) => [
  drawEllipse(0, 108, 104, 8, '#00000025'),
  drawRect(-76, -8, 152, 70, '#a9754a', 12),
  drawLine('M-82 92V106M82 92V106', '#7a5030', 7),
  drawPath('M-74 34H74L92 72H-92Z', '#fffaf0'),
  drawRect(-64, 14, 58, 28, '#ffffff', 11),
  drawRect(6, 14, 58, 28, '#ffffff', 11),
  drawRect(-18, 22, 36, 25, '#f0b84a', 8),
  drawPath('M-82 48H82L94 72V92Q94 98 88 98H-88Q-94 98 -94 92V72Z', blanketColor),
  drawPath('M-82 48H82L87 58H-87Z', '#ffffff60'),
  drawRect(-94, 74, 188, 24, '#00000018', 5),
];

const drawNightstand = () => [
  drawGlow(0, -68, 52, '#fff0b0'),
  drawRect(-21, -40, 42, 34, '#c28d5a', 3),
  drawLine('M-16 -6V2M16 -6V2M-4 -24H4M0 -41V-58', '#6b4526', 3),
  drawPath('M-10 -82H10L17 -58H-17Z', '#fff3cf'),
];

export const drawRoom = ({ pickVariant }) => {
  const [wallColor, accentColor] = pickVariant([
    ['#e9d3b8', '#3f8577'],
    ['#b4cfc6', '#d9735a'],
    ['#c5cde6', '#3d5488'],
  ]);
  return [
    drawWallAndFloor(wallColor, '#d2a673', 214),
    drawWindow(262, 50),
    drawRect(244, 40, 24, 136, accentColor, 5),
    drawRect(356, 40, 24, 136, accentColor, 5),
    drawLine('M238 40H386', '#6b4526', 3),
    drawFramedPicture(108, 58),
    drawCircle(194, 84, 19, '#fffaf0'),
    drawLine('M194 72V84L203 89', '#4a3a30', 2),
    drawEllipse(196, 266, 166, 24, '#f6ecd9'),
    drawGroup({ x: 164, y: 150 }, drawBed(accentColor)),
    drawGroup({ x: 42, y: 230 }, drawNightstand()),
    drawGroup({ x: 322, y: 250 }, drawPlant('#d9794a')),
  ];
};
