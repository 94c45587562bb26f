import { drawBirds, drawCloud, drawPine } from '../outdoorParts.js';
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
} from '../shapes.js';

const drawCanoe = () => [
  drawEllipse(0, 13, 66, 4, '#00000028'),
  [
    [-24, '#f5c242'],
    [22, '#f6f2e7'],
  ].map(([x, color]) => [drawRect(x - 7, -22, 14, 24, color, 6), drawCircle(x, -28, 6, '#2a201d')]),
  drawPath('M-66 -10Q0 4 66 -10Q60 12 40 12H-40Q-60 12 -66 -10', '#d63c2f'),
  drawLine('M-14 -20L-38 18M32 -20L8 18', '#7a4a26', 2.4),
];

export const drawLake = ({ pickVariant, getRandom }) => {
  const { sky, water, hillColor } = pickVariant([
    { sky: ['#58b0e6', '#e6f5f2'], water: ['#7fd0d2', '#17708f'], hillColor: '#4f8f8f' },
    { sky: ['#8a6fb5', '#f79f80', '#fde2a0'], water: ['#f2b088', '#46508f'], hillColor: '#6b5a8f' },
  ]);
  return [
    drawGradient(sky, 0, 166),
    drawGlow(232, 88, 80, '#fff6d0'),
    drawCircle(232, 88, 18, '#fffbe6'),
    drawCloud(96, 50, 1),
    drawCloud(330, 62, 0.7),
    drawPath('M0 126Q60 80 130 118T260 124T400 100V166H0Z', `${hillColor}80`),
    drawPath('M0 140Q90 116 190 150Q300 120 400 138V166H0Z', hillColor),
    drawGradient(water, 164, 136),
    drawPath('M0 164H400V186Q300 200 190 174Q90 202 0 184Z', `${hillColor}50`),
    drawRepeated(44, () =>
      drawRect(getRandom(0, 390), getRandom(172, 296), getRandom(10, 40), 1.3, '#ffffff50', 1),
    ),
    drawPath(
      'M0 176Q70 170 122 196Q60 208 0 206ZM400 168Q340 166 306 182Q350 190 400 188Z',
      '#3a5a48',
    ),
    [10, 36, 62, 88].map((x) =>
      drawGroup({ x, y: 192, scale: 1.6 - x / 100 }, drawPine('#1f6048')),
    ),
    [338, 362, 388].map((x) =>
      drawGroup({ x, y: 180, scale: getRandom(0.6, 1) }, drawPine('#2a6f55')),
    ),
    drawGroup({ x: 214, y: 228 }, drawCanoe()),
    drawBirds(150, 76),
  ];
};
