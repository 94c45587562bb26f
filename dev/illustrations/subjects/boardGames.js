import { drawCircle, drawGroup, drawPath, drawRect, drawRepeated, drawRing } from '../shapes.js';
import { drawDish, drawTable, drawTeaCup } from '../tableParts.js';

const TILE_COLORS = ['#5aa85a', '#f0c24a', '#d9774a', '#9aa5b1', '#2f7d4f', '#a8d46a'];
const PLAYER_COLORS = ['#e23a2e', '#2f6fd0', '#fffaf0', '#7b4ab8'];

const drawTile = (color) => [
  drawPath('M0 -27L23.4 -13.5V13.5L0 27L-23.4 13.5V-13.5Z', color),
  drawCircle(0, 0, 7.5, '#fbf0d5'),
  drawCircle(0, 0, 2, '#8a5d3b'),
];

const drawPawn = (color) => {
  const outline = 'M-5 -8A7 7 0 1 1 5 -8L15 -2L13 3L7 2L12 15H3L0 9L-3 15H-12L-7 2L-13 3L-15 -2Z';
  return [drawGroup({ x: 2, y: 3 }, drawPath(outline, '#00000050')), drawPath(outline, color)];
};

const drawDie = (pipCount) => [
  drawRect(-15, -14, 34, 34, '#00000035', 7),
  drawRect(-17, -17, 34, 34, '#fffdf8', 7),
  drawGroup(
    { angle: 45 },
    drawRing(pipCount, 11, () => drawCircle(0, 0, 3.4, '#c9302a')),
  ),
];

const drawCard = (color) => [
  drawRect(-23, -82, 48, 70, '#00000030', 5),
  drawRect(-24, -84, 48, 70, '#fffdf8', 5),
  drawRect(-20, -80, 40, 62, color, 3),
  drawPath('M0 -63L10 -49L0 -35L-10 -49Z', '#ffffffc0'),
];

export const drawBoardGames = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#7a4a2c', '#28384f', '#c99a62']), getRandom),
  drawGroup({ x: 200, y: 150 }, [
    drawDish(140, '#2f86b8', '#efdcae'),
    [3, 4, 5, 4, 3].map((tileCount, row) =>
      drawRepeated(tileCount, (column) =>
        drawGroup(
          { x: (column - (tileCount - 1) / 2) * 49, y: (row - 2) * 42.5 },
          drawTile(TILE_COLORS[Math.floor(getRandom(0, TILE_COLORS.length))]),
        ),
      ),
    ),
    drawRing(7, 62, (index) =>
      drawGroup({ y: getRandom(-24, 24) }, drawPawn(PLAYER_COLORS[index % 4])),
    ),
  ]),
  drawRepeated(4, (index) =>
    drawGroup({ x: 26, y: 304, angle: index * 19 }, drawCard(TILE_COLORS[index])),
  ),
  drawRepeated(3, (index) =>
    drawGroup({ x: 384, y: -6, angle: 192 + index * 20 }, drawCard(TILE_COLORS[index])),
  ),
  drawGroup({ x: 362, y: 222, angle: 18 }, drawDie(4)),
  drawGroup({ x: 334, y: 266, angle: -20 }, drawDie(2)),
  drawGroup({ x: 38, y: 44 }, drawTeaCup()),
];
