import {
  BUBBLE_RADIUS_STOPS,
  CLUSTER_RADIUS,
  BUBBLE_HALO,
} from '@guzhi/mobile/adapters/map/mapStyle';
import { colors } from '@guzhi/mobile/constants/theme';

const clusterCells = (cells) => {
  const clusters = [];
  for (const { id, x, y, count } of cells.toSorted((a, b) => b.count - a.count)) {
    const cluster = clusters.find((other) => Math.hypot(other.x - x, other.y - y) < CLUSTER_RADIUS);
    if (cluster) {
      cluster.ids.push(id);
      cluster.count += count;
    } else {
      clusters.push({ ids: [id], x, y, count });
    }
  }
  return clusters;
};

const getDiameter = (count) =>
  2 * BUBBLE_RADIUS_STOPS.findLast(([minCount]) => count >= minCount)[1];

const CellBubbles = ({ cells, onPress }) =>
  clusterCells(cells).map(({ ids, x, y, count }) => (
    <button
      key={ids[0]}
      onClick={() => onPress?.(ids)}
      style={{ ...bubbleStyle, left: x, top: y, width: getDiameter(count) }}
    >
      {count}
    </button>
  ));

const bubbleStyle = {
  position: 'absolute',
  translate: '-50% -50%',
  aspectRatio: 1,
  padding: 0,
  border: 'none',
  borderRadius: '50%',
  boxShadow: `0 0 0 ${BUBBLE_HALO.width}px ${BUBBLE_HALO.color}`,
  background: colors.primary,
  color: colors.onPrimary,
  font: '700 14px system-ui, sans-serif',
  cursor: 'pointer',
};

export default CellBubbles;
