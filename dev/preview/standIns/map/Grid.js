import { colors, withAlpha } from '@guzhi/mobile/constants/theme';
import { useRef } from 'react';

const MAX_TAP_DISTANCE = 5;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

const LINE_SETS = [
  { interval: 160, width: 2, color: withAlpha(colors.primary, 0.14) },
  { interval: 32, width: 1, color: withAlpha(colors.primary, 0.07) },
];

const drawBackground = ({ x, y }) => {
  const lines = LINE_SETS.flatMap(({ interval, width, color }) =>
    ['right', 'bottom'].map(
      (direction) =>
        `linear-gradient(to ${direction}, ${color} ${width}px, transparent 0) ` +
        `${-x % interval}px ${-y % interval}px / ${interval}px ${interval}px`,
    ),
  );
  return [...lines, `radial-gradient(${colors.surface}, ${colors.background} 150%)`].join();
};

/** The surface that replaces map tiles. Reports taps, drags and wheel turns. */
const Grid = ({ origin, onTap, onDrag, onZoom }) => {
  const dragDistance = useRef(0);

  const handlePointerMove = ({ buttons, movementX, movementY }) => {
    if (buttons === 0) return;
    dragDistance.current += Math.hypot(movementX, movementY);
    onDrag({ x: movementX, y: movementY });
  };

  const handleClick = ({ nativeEvent }) => {
    if (dragDistance.current > MAX_TAP_DISTANCE) return;
    onTap({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
  };

  return (
    <div
      onPointerDown={() => {
        dragDistance.current = 0;
      }}
      onPointerMove={handlePointerMove}
      onClick={handleClick}
      onWheel={(event) => onZoom(-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)}
      style={{ ...gridStyle, background: drawBackground(origin) }}
    />
  );
};

const gridStyle = { position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' };

export default Grid;
