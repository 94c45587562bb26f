import { drawBookshelf, drawMug, drawPendantLamp, drawPlant } from '../interiorParts.js';
import {
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
} from '../shapes.js';

const drawPage = () => [
  drawPath('M0 6L104 2L88 -66H0Z', '#9e342b'),
  drawPath('M0 2Q46 -12 98 -3L82 -74Q40 -86 0 -68Z', '#fff8e6'),
  drawPath('M0 2L9 -1V-72L0 -68Z', '#00000010'),
  drawRepeated(6, (index) =>
    drawLine(`M15 ${index * 9.5 - 62}q30 -9 ${58 + index * 2} -2`, '#b9ab90', 1.5),
  ),
];

export const drawBooks = ({ pickVariant, getRandom }) => [
  drawRect(0, 0, 400, 300, pickVariant(['#24443f', '#4a2c2a', '#2a3554'])),
  [58, 122, 186].map((y) => drawGroup({ y }, drawBookshelf(31, getRandom))),
  drawRect(0, 0, 400, 200, '#00000048'),
  drawGradient(['#b9814c', '#d9a86c'], 196, 104),
  drawGlow(200, 170, 170, '#ffe6a880'),
  drawPendantLamp(200, 62, '#f0b84a'),
  drawEllipse(200, 266, 118, 9, '#00000028'),
  drawGroup({ x: 200, y: 258 }, [drawPage(), drawGroup({ scale: '-1 1' }, drawPage())]),
  drawGroup({ x: 344, y: 254, scale: 1.2 }, drawMug('#f6f2e7')),
  drawGroup({ x: 48, y: 250 }, drawPlant('#e9e0cf')),
];
