import { drawCircle, drawGroup, drawRing } from '../shapes.js';
import {
  drawChopsticks,
  drawDish,
  drawDumpling,
  drawScallions,
  drawTable,
  drawTeaCup,
} from '../tableParts.js';

export const drawDumplings = ({ pickVariant, getRandom }) => {
  const doughColors = pickVariant([['#fdf1da'], ['#fdf1da', '#bfdc94', '#f7bf7c'], ['#f5d596']]);
  const drawItem = (index) => drawDumpling(doughColors[index % doughColors.length]);
  return [
    drawTable(pickVariant(['#b8372c', '#d8b07a', '#37505c']), getRandom),
    drawGroup({ x: 184, y: 150 }, [
      drawDish(126, '#f4f1e8', pickVariant(['#23477f', '#2c3335', '#7fb5a2'])),
      drawRing(36, 118, () => drawCircle(0, 0, 2.2, '#23477f')),
      drawRing(9, 80, drawItem),
      drawRing(4, 35, drawItem),
      drawScallions(18, 62, getRandom),
    ]),
    drawGroup({ x: 346, y: 62 }, [
      drawDish(34, '#f6f2e7', '#3b1c10'),
      drawScallions(6, 13, getRandom),
    ]),
    drawGroup({ x: 346, y: 200, angle: 14 }, drawChopsticks('#2b1b14')),
    drawGroup({ x: 32, y: 262 }, drawTeaCup()),
  ];
};
