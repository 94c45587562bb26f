import { drawCircle, drawGroup, drawLine, drawRect, drawRing } from '../shapes.js';
import {
  drawChopsticks,
  drawDish,
  drawDumpling,
  drawScallions,
  drawTable,
  drawTeaCup,
} from '../tableParts.js';

const drawSteamer = (children) => [
  drawDish(68, '#e2b56f', '#b98242'),
  drawRing(28, 64, () => drawRect(-0.6, -3, 1.2, 6, '#a8743a')),
  drawCircle(0, 0, 52, '#6f9e4f'),
  children,
];

const drawSiuMai = () => [
  drawCircle(1, 2, 20, '#00000022'),
  drawRing(10, 14, () => drawCircle(0, 0, 6, '#f2c53d')),
  drawCircle(0, 0, 13.5, '#e2a585'),
  drawRing(6, 3.4, () => drawCircle(0, 0, 2.2, '#f0561d')),
];

const drawSoupBun = () => [
  drawCircle(1, 2, 22, '#00000022'),
  drawCircle(0, 0, 22, '#fffaf0'),
  drawRing(11, 3, () => drawLine('M0 0Q6 -5 4 -14', '#dcc7a2', 1.3)),
  drawCircle(0, 0, 2.6, '#d9a866'),
];

export const drawDimSum = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#8f2a24', '#17493f', '#4a2f22']), getRandom),
  drawGroup(
    { x: 132, y: 96 },
    drawSteamer(drawRing(4, 29, () => drawGroup({ scale: 0.92 }, drawDumpling('#fbd9c8')))),
  ),
  drawGroup({ x: 273, y: 104, angle: 20 }, drawSteamer(drawRing(4, 29, drawSiuMai))),
  drawGroup({ x: 195, y: 222 }, drawSteamer(drawRing(3, 26, drawSoupBun))),
  drawGroup({ x: 74, y: 218 }, drawTeaCup()),
  drawGroup({ x: 28, y: 160 }, drawTeaCup()),
  drawGroup({ x: 304, y: 226 }, [
    drawDish(24, '#f6f2e7', '#b82a14'),
    drawScallions(4, 8, getRandom),
  ]),
  drawGroup({ x: 356, y: 214, angle: 12 }, drawChopsticks('#f3e7cf')),
];
