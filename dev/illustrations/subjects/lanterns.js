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
  drawRing,
} from '../shapes.js';

const drawLantern = () => [
  drawGlow(0, 0, 92, '#ff8a3c80'),
  drawLine('M0 -300V58', '#e9b44c', 1.4),
  drawEllipse(0, 0, 48, 39, '#e02d22'),
  drawGlow(0, 2, 38, '#ffc95c'),
  [16, 38, 56].map((bulge) =>
    drawLine(
      `M-6 -38C${-bulge} -28 ${-bulge} 28 -6 38M6 -38C${bulge} -28 ${bulge} 28 6 38`,
      '#ffd27a90',
      1,
    ),
  ),
  drawRect(-17, -43, 34, 8, '#f2bf4f', 2),
  drawRect(-17, 35, 34, 8, '#f2bf4f', 2),
  drawCircle(0, 55, 4, '#f2bf4f'),
  drawLine('M-2 60L-5 90M0 60V92M2 60L5 90', '#f0452f', 2.2),
];

const drawFirework = (color) =>
  drawRing(18, 10, (index) => [
    drawLine(`M0 0V${index % 2 ? -14 : -22}`, color, 1.2),
    drawCircle(0, index % 2 ? -19 : -28, 1.4, color),
  ]);

const LANTERN_POSITIONS = [
  [30, 62, 0.5],
  [372, 70, 0.55],
  [102, 128, 0.82],
  [302, 140, 0.88],
  [200, 108, 1.25],
];

export const drawLanterns = ({ pickVariant, getRandom }) => [
  drawGradient(
    pickVariant([
      ['#170f38', '#6b1f42'],
      ['#5c0d14', '#b8301f'],
      ['#08262e', '#1d5a55'],
    ]),
  ),
  drawRepeated(46, () =>
    drawCircle(getRandom(0, 400), getRandom(0, 280), getRandom(0.6, 3), '#ffd98a70'),
  ),
  drawGroup({ x: 44, y: 192 }, drawFirework('#ffd27a')),
  drawGroup({ x: 362, y: 204, scale: 0.8 }, drawFirework('#ff9fa8')),
  drawGroup({ x: 276, y: 40, scale: 0.7 }, drawFirework('#ffd27a')),
  [
    [60, 284],
    [340, 288],
    [200, 270],
  ].map(([x, y]) =>
    drawGroup({ x, y }, [
      drawPath(
        'M-84 -10Q-56 -4 -42 -28H42Q56 -4 84 -10Q76 4 58 4V40H-58V4Q-76 4 -84 -10',
        '#160a18',
      ),
      drawRepeated(5, (index) => drawRect(index * 20 - 46, 9, 12, 20, '#f7b24a', 1)),
    ]),
  ),
  LANTERN_POSITIONS.map(([x, y, scale]) => drawGroup({ x, y, scale }, drawLantern())),
];
