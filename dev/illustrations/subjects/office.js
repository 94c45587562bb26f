import {
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawRing,
} from '../shapes.js';
import { drawDish, drawLeaf, drawTable } from '../tableParts.js';

const drawReport = () => [
  drawRect(-66, -88, 138, 184, '#00000028', 4),
  drawRect(-70, -92, 138, 184, '#fffdf8', 4),
  drawRect(-56, -76, 62, 8, '#2b4a6f', 2),
  drawRepeated(4, (index) =>
    drawRect(-56, -56 + index * 11, 58 - (index % 2) * 14, 3.4, '#c5ccd4', 1.5),
  ),
  drawCircle(34, -42, 21, '#3fa37f'),
  drawPath('M34 -42V-63A21 21 0 0 1 54 -35Z', '#f5b942'),
  [20, 32, 27, 46, 58].map((height, index) =>
    drawRect(-54 + index * 22, 52 - height, 15, height, index === 4 ? '#ee7752' : '#6ea8d9', 2),
  ),
  drawLine('M-54 76Q-46 60 -43 73T-32 71T-14 72', '#2b4a6f', 1.6),
];

const drawCalculator = () => [
  drawRect(-37, -52, 80, 114, '#00000030', 9),
  drawRect(-40, -57, 80, 114, '#2a3340', 9),
  drawRect(-32, -48, 64, 22, '#c8e3c5', 3),
  drawLine('M2 -42h5v10h-5Zm0 5h5M12 -42h5v10h-5ZM22 -42h5v10h-5Zm0 5h5', '#2a3340', 1.6),
  drawRepeated(16, (index) =>
    drawRect(
      -32 + (index % 4) * 17,
      -18 + Math.floor(index / 4) * 17,
      13,
      13,
      index % 4 === 3 ? '#f59a42' : '#e8ecf0',
      3.5,
    ),
  ),
];

export const drawOffice = ({ pickVariant, getRandom }) => [
  drawTable(pickVariant(['#2f5d7c', '#c9975f', '#3f6b5a']), getRandom),
  drawGroup({ x: 160, y: 152, angle: -14 }, drawRect(-78, -100, 156, 200, '#f0c35f', 6)),
  drawGroup({ x: 176, y: 150, angle: -3, scale: 1.08 }, drawReport()),
  drawGroup({ x: 312, y: 190, angle: 12 }, drawCalculator()),
  drawGroup({ x: 322, y: 62 }, [
    drawRect(20, -6, 24, 12, '#f6f2e7', 6),
    drawDish(30, '#f6f2e7', '#5a3118'),
  ]),
  drawGroup({ x: 52, y: 214, angle: -16 }, [
    drawRect(-4, -56, 8, 100, '#d9483b', 3),
    drawPath('M-4 43H4L0 58Z', '#f3dcb4'),
  ]),
  drawGroup(
    { x: 22, y: 26 },
    drawRing(9, 0, (index) => drawLeaf(index % 2 ? '#58b072' : '#2f8a57')),
  ),
];
