import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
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
  drawTeaCup,
} from '../tableParts.js';

const drawEgg = () => [
  drawEllipse(1, 2, 16, 21, '#00000028'),
  drawEllipse(0, 0, 16, 21, '#fff7e8'),
  drawCircle(0, 3, 10, '#f7a521'),
];

const drawBeef = () => [
  drawRect(-19, -14, 38, 28, '#5f2f1c', 10),
  drawRect(-17, -13, 34, 23, '#8d4c30', 9),
  drawLine('M-10 -5Q0 -9 10 -2M-9 4Q0 0 8 5', '#d9a679', 1.4),
];

const drawNoodle = (radius) => {
  const pathData = `M${-radius} 0A${radius} ${radius * 0.85} 0 0 1 ${radius} 0`;
  return [drawLine(pathData, '#c9963f', 5.4), drawLine(pathData, '#fbe3a1', 3.8)];
};

export const drawNoodles = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#d5a56a', '#27434f', '#7e2f26']), getRandom),
  drawGroup({ x: 196, y: 150 }, [
    drawDish(
      124,
      pickVariant(['#24508f', '#b9352b', '#1f2426']),
      pickVariant(['#a9481c', '#e0b56e', '#c23616']),
    ),
    drawRing(30, 117, () => drawLine('M-6 3V-3H4V2H-1', '#ffffffc0', 1.2)),
    drawRepeated(44, () =>
      drawGroup(
        { x: getRandom(-24, 10), y: getRandom(-8, 24), angle: getRandom(0, 360) },
        drawNoodle(getRandom(22, 62)),
      ),
    ),
    [-62, -40, -18].map((angle) =>
      drawGroup(
        { x: -22, y: -34, angle, scale: 1.15 },
        drawLeaf(angle === -40 ? '#62b34c' : '#348a3e'),
      ),
    ),
    drawRepeated(4, (index) =>
      drawGroup(
        { x: 22 + index * 15, y: -64 + index * 21, angle: 25 + index * 12, scale: 1.15 },
        drawBeef(),
      ),
    ),
    drawGroup({ x: 44, y: 56, angle: -30 }, drawEgg()),
    drawGroup({ x: 10, y: 72, angle: -8 }, drawEgg()),
    drawScallions(24, 22, getRandom),
  ]),
  drawGroup({ x: 350, y: 160, angle: 5, scale: 1.35 }, drawChopsticks('#2b1b14')),
  drawGroup({ x: 38, y: 250 }, [drawDish(28, '#f6f2e7', '#7d1a0c'), drawChili()]),
  drawGroup({ x: 40, y: 48 }, drawTeaCup()),
];
