import { MARKER_RADIUS, SELECTED_MARKER_RADIUS } from '@guzhi/mobile/adapters/map/mapStyle';
import { colors } from '@guzhi/mobile/constants/theme';

const LABEL_WIDTH = 104;
const LABELLED_MARKER_HEIGHT = 36;

// Like Mapbox, omit a label that would overlap another marker or label.
const hasRoomForLabel = (marker, markers) =>
  markers.every(
    (other) =>
      other === marker ||
      Math.abs(other.x - marker.x) > LABEL_WIDTH ||
      other.y < marker.y ||
      other.y > marker.y + LABELLED_MARKER_HEIGHT,
  );

const Markers = ({ markers, selectedId, onPress }) =>
  markers.map((marker) => {
    const { id, x, y, label, color = colors.primary } = marker;
    const radius = id === selectedId ? SELECTED_MARKER_RADIUS : MARKER_RADIUS;
    const dotStyle = { ...styles.dot, padding: radius, background: color };

    return (
      <div
        key={id}
        style={{ ...styles.marker, left: x, top: y, zIndex: id === selectedId ? 1 : 0 }}
      >
        {onPress ? (
          <button aria-label={label} onClick={() => onPress(id)} style={dotStyle} />
        ) : (
          <div style={dotStyle} />
        )}
        {hasRoomForLabel(marker, markers) && <span style={styles.label}>{label}</span>}
      </div>
    );
  });

const styles = {
  marker: { position: 'absolute', translate: '-50% -50%' },
  dot: {
    display: 'block',
    border: `2px solid ${colors.text}`,
    borderRadius: '50%',
    cursor: 'pointer',
  },
  label: {
    position: 'absolute',
    left: '50%',
    translate: '-50% 2px',
    maxWidth: LABEL_WIDTH,
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    color: colors.text,
    font: '12px/16px system-ui, sans-serif',
    textShadow: `0 0 3px ${colors.black}`,
    pointerEvents: 'none',
  },
};

export default Markers;
