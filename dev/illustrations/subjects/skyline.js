import { drawBirds, drawBuilding } from '../outdoorParts.js';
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

const drawCnTower = (color) => [
  drawPath('M-10 0L-3.4 -116H3.4L10 0ZM-2.4 -130L-1.8 -160L0 -196L1.8 -160L2.4 -130Z', color),
  drawEllipse(0, -119, 13, 5.5, color),
  drawRect(-11, -131, 22, 11, color, 4),
  drawRect(-12, -125, 24, 2.2, '#ff8a7a', 1),
  drawEllipse(0, -156, 4.4, 3.4, color),
  drawLine('M0 -6V-110', '#ffffff50', 1.2),
];

export const drawSkyline = ({ pickVariant, getRandom }) => {
  const { sky, water, color } = pickVariant([
    { sky: ['#40397f', '#dd6b7f', '#fdc27a'], water: ['#b8627a', '#232552'], color: '#25234d' },
    { sky: ['#0a1233', '#1c3468', '#3f6b9e'], water: ['#22406e', '#080f28'], color: '#0c1530' },
    { sky: ['#3f9be0', '#93d0f2', '#f4f1da'], water: ['#4fa9cf', '#1a5f94'], color: '#33587f' },
  ]);
  return [
    drawGradient(sky, 0, 222),
    drawGlow(300, 96, 90, '#fff0c090'),
    drawCircle(300, 96, 20, '#fff3cf'),
    drawRepeated(6, () =>
      drawRect(getRandom(-20, 360), getRandom(24, 110), getRandom(50, 110), 4, '#ffffff22', 2),
    ),
    drawRepeated(20, (index) => drawRect(index * 20, getRandom(140, 190), 21, 82, `${color}55`)),
    drawGroup({ x: 172, y: 220 }, drawCnTower(color)),
    [4, 30, 56, 196, 222, 248, 274, 300, 326, 352, 378].map((x) =>
      drawGroup(
        { x, y: 220 },
        drawBuilding(
          {
            width: 23,
            height: getRandom(30, 56) + Math.max(0, 54 - Math.abs(x - 250) * 0.6),
            color,
          },
          getRandom,
        ),
      ),
    ),
    drawPath('M84 210C92 180 152 180 160 210Z', '#eee6ee'),
    drawLine('M102 209Q108 192 122 188M142 209Q136 192 122 188', `${color}50`, 1),
    drawRect(82, 208, 80, 12, color),
    drawGradient(water, 220, 80),
    drawRect(0, 218, 400, 4, color),
    drawRepeated(60, () =>
      drawRect(getRandom(0, 390), getRandom(225, 296), getRandom(8, 34), 1.2, '#ffe3b048', 1),
    ),
    drawGroup({ x: 92, y: 266 }, [
      drawPath('M0 -4V-38L20 -4ZM-3 -4V-30L-16 -4Z', '#fff8ee'),
      drawPath('M-20 -1H23L16 6H-14Z', color),
    ]),
    drawBirds(62, 84),
  ];
};
