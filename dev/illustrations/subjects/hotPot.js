import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawRing,
} from '../shapes.js';
import {
  drawChili,
  drawChopsticks,
  drawDish,
  drawLeaf,
  drawScallions,
  drawTable,
} from '../tableParts.js';

const drawMushroom = () => [
  drawCircle(0, 0, 11, '#6b4128'),
  drawLine('M-5 0H5M0 -5V5', '#f3e2c4', 2.2),
];

const drawBeefSlice = () => [
  drawRect(-8, -14, 16, 28, '#d9505a', 7),
  drawLine('M-3 -11Q1 -4 -3 3T-2 11M4 -9Q1 0 4 9', '#fde3de', 1.6),
];

const drawLotusRoot = () => [
  drawCircle(0, 0, 13, '#f3dfc0'),
  drawRing(7, 7.5, () => drawEllipse(0, 0, 1.8, 2.8, '#b9966a')),
];

const drawPot = (getRandom) => [
  drawRect(-122, -17, 244, 34, '#a9772f', 12),
  drawDish(106, '#dba84e', '#f5e5c3'),
  drawPath('M0 -89A89 89 0 0 0 0 89C-42 40 42 -40 0 -89', '#b71f12'),
  drawRepeated(30, () =>
    drawCircle(getRandom(-70, -16), getRandom(-50, 50), getRandom(1, 5), '#f2742680'),
  ),
  drawRepeated(10, (index) =>
    drawGroup(
      { x: getRandom(-58, -24), y: index * 12 - 56, angle: getRandom(0, 360), scale: 0.85 },
      drawChili(),
    ),
  ),
  drawLine('M0 89C-42 40 42 -40 0 -89', '#dba84e', 6),
  drawGroup({ x: 44, y: -48 }, drawMushroom()),
  drawGroup({ x: 16, y: 58, angle: 30 }, drawMushroom()),
  drawGroup({ x: 40, y: 56, angle: 32 }, drawLeaf('#58a846')),
  drawRect(22, -14, 20, 20, '#fffdf5', 3),
  drawRect(12, 14, 18, 18, '#fffdf5', 3),
  drawCircle(64, -14, 12, '#f5c330'),
  drawCircle(64, -14, 6, '#fbe9a5'),
  drawGroup({ x: 44, y: 0 }, drawScallions(9, 28, getRandom)),
];

export const drawHotPot = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#2e211c', '#1f3a3d', '#6a4027']), getRandom),
  drawGroup({ x: 46, y: 62 }, [drawDish(54, '#f6f2e7', '#fffdf7'), drawRing(9, 28, drawBeefSlice)]),
  drawGroup({ x: 358, y: 240 }, [
    drawDish(54, '#f6f2e7', '#fffdf7'),
    drawRing(9, 28, drawBeefSlice),
  ]),
  drawGroup({ x: 352, y: 52 }, [
    drawDish(46, '#2f6f73', '#3f8a8c'),
    drawRing(5, 21, drawLotusRoot),
  ]),
  drawGroup({ x: 50, y: 246 }, [
    drawDish(46, '#f6f2e7', '#fffdf7'),
    drawRing(7, -12, (index) => drawLeaf(index % 2 ? '#6cbb4f' : '#3f9443')),
  ]),
  drawGroup({ x: 200, y: 150, angle: pickVariant([0, 8, -8]) }, drawPot(getRandom)),
  drawGroup({ x: 205, y: 276, angle: 86 }, drawChopsticks('#c8362b')),
];
