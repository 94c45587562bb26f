import { drawGradient, drawGroup, drawLine, drawPath, drawRect, drawRepeated } from '../shapes.js';

const HEAD_RADIUS_X = 42;
const HEAD_RADIUS_Y = 54;

const drawStrings = () =>
  drawRepeated(11, (index) => {
    const offset = (index - 5) / 6;
    const extent = Math.sqrt(1 - offset ** 2);
    const vertical = `M${offset * HEAD_RADIUS_X} ${-extent * HEAD_RADIUS_Y}V${extent * HEAD_RADIUS_Y}`;
    const horizontal = `M${-extent * HEAD_RADIUS_X} ${offset * HEAD_RADIUS_Y}H${extent * HEAD_RADIUS_X}`;
    return drawLine(vertical + horizontal, '#ffffffb0', 0.8);
  });

const drawRacket = (color) => {
  const frame = `M0 ${HEAD_RADIUS_Y}a${HEAD_RADIUS_X} ${HEAD_RADIUS_Y} 0 1 1 0.1 0V150`;
  return [
    drawGroup({ x: 4, y: 5 }, drawLine(frame, '#00000030', 6)),
    drawStrings(),
    drawLine(frame, color, 5),
    drawRect(-6.5, 130, 13, 58, '#20242c', 4),
    drawRepeated(6, (index) => drawLine(`M-6 ${140 + index * 8}l12 -4`, '#ffffff50', 1)),
  ];
};

const drawShuttlecock = () => [
  [-22, 22, -11, 11, 0].map((angle) =>
    drawGroup({ y: 10, angle }, [
      drawPath('M-2 -8L-7 -46Q0 -62 7 -46L2 -8Z', Math.abs(angle) === 11 ? '#e2e9ee' : '#ffffff'),
      drawLine('M0 -10V-52', '#b9c4cc', 0.7),
    ]),
  ),
  drawPath('M-9 0H9V6A9 9 0 0 1 -9 6Z', '#fbf0dc'),
  drawRect(-9, -2, 18, 4.5, '#20242c'),
];

export const drawBadminton = ({ pickVariant }) => [
  drawGradient(
    pickVariant([
      ['#2a9d6f', '#156b4f'],
      ['#3a7fc9', '#1f4a8a'],
      ['#8a5fb8', '#523585'],
    ]),
  ),
  drawGroup(
    { x: 200, y: 150, angle: -12 },
    drawLine(
      'M-260 -104H260M-260 112H260M-150 -220V220M-178 -220V220M160 -220V220',
      '#ffffff90',
      4,
    ),
  ),
  drawGroup({ x: 146, y: 104, angle: -32 }, drawRacket('#ff6b4a')),
  drawGroup({ x: 256, y: 104, angle: 32 }, drawRacket('#ffd23f')),
  drawGroup({ x: 318, y: 232, angle: 35, scale: 1.1 }, drawShuttlecock()),
  drawGroup({ x: 84, y: 228, angle: -50, scale: 0.9 }, drawShuttlecock()),
];
