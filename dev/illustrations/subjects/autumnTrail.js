import { drawCloud, drawPerson, drawTree } from '../outdoorParts.js';
import {
  drawCircle,
  drawGlow,
  drawGradient,
  drawGroup,
  drawPath,
  drawRepeated,
} from '../shapes.js';
import { drawLeaf } from '../tableParts.js';

const TREE_POSITIONS = [
  [150, 172, 0.7],
  [268, 174, 0.8],
  [104, 190, 1.1],
  [312, 198, 1.3],
  [34, 240, 2.1],
  [378, 256, 2.3],
];

export const drawAutumnTrail = ({ pickVariant, getRandom }) => {
  const leafColors = pickVariant([
    ['#f2b134', '#e8742a', '#cf3a27'],
    ['#d9482b', '#f5c542', '#ee8f2e'],
    ['#8fb04a', '#f0c23f', '#e0862c'],
  ]);
  return [
    drawGradient(
      pickVariant([
        ['#8ecbe6', '#fdf0cf'],
        ['#f9c58d', '#fff4d9'],
      ]),
      0,
      180,
    ),
    drawGlow(210, 84, 90, '#fffbe0'),
    drawCloud(150, 46, 0.8),
    drawPath('M0 130Q80 84 170 124T400 106V200H0Z', '#d9a27a'),
    drawRepeated(34, (index) =>
      drawCircle(index * 12, getRandom(140, 160), getRandom(11, 18), `${leafColors[index % 3]}d0`),
    ),
    drawGradient(['#c4a846', '#7f6a2a'], 162, 138),
    drawPath(
      'M208 162C160 186 236 200 170 236Q126 262 104 300H292C262 262 290 236 262 210C240 190 196 184 218 162Z',
      '#f3dcae',
    ),
    TREE_POSITIONS.map(([x, y, scale], index) =>
      drawGroup({ x, y, scale }, drawTree(leafColors[index % 3])),
    ),
    drawGroup({ x: 200, y: 254, scale: 1.15 }, drawPerson('#2a7f8f')),
    drawGroup({ x: 230, y: 248 }, drawPerson('#d63c2f')),
    drawRepeated(54, (index) =>
      drawGroup(
        {
          x: getRandom(0, 400),
          y: getRandom(index < 14 ? 40 : 230, 300),
          angle: getRandom(0, 360),
          scale: 0.17,
        },
        drawLeaf(leafColors[index % 3]),
      ),
    ),
  ];
};
