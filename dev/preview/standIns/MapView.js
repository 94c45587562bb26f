import MapPin from '@guzhi/mobile/adapters/map/MapPin';
import { DEFAULT_ZOOM } from '@guzhi/mobile/adapters/map/mapStyle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CellBubbles from './map/CellBubbles.js';
import Grid from './map/Grid.js';
import Markers from './map/Markers.js';
import { createViewport } from './map/projection.js';

/** Holds the user's pan and zoom until the values of `center` or `zoom` change. */
const useCamera = (center, zoom) => {
  const propsKey = [center.lat, center.lng, zoom].join();
  const [movedCamera, setMovedCamera] = useState(null);
  const camera = movedCamera?.propsKey === propsKey ? movedCamera : { propsKey, center, zoom };
  return [camera, (change) => setMovedCamera({ ...camera, ...change })];
};

const MapView = ({
  center,
  zoom = DEFAULT_ZOOM,
  markers = [],
  selectedMarkerId,
  onMarkerPress,
  cells = [],
  onCellsPress,
  pin,
  onPinChange,
  isStatic = false,
  accessibilityLabel,
  style,
}) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [camera, moveCamera] = useCamera(center, zoom);
  const viewport = createViewport({ ...camera, width, height });
  const pinPoint = pin && viewport.toPoint(pin);

  return (
    <View
      testID="map"
      role="group"
      aria-label={accessibilityLabel}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.map, isStatic && styles.static, style]}
    >
      <Grid
        origin={viewport.origin}
        onTap={(point) => onPinChange?.(viewport.toPosition(point))}
        onDrag={({ x, y }) =>
          moveCamera({ center: viewport.toPosition({ x: width / 2 - x, y: height / 2 - y }) })
        }
        onZoom={(zoomDelta) => moveCamera({ zoom: camera.zoom + zoomDelta })}
      />
      <Markers
        markers={viewport.projectVisibleItems(markers)}
        selectedId={selectedMarkerId}
        onPress={onMarkerPress}
      />
      <CellBubbles cells={viewport.projectVisibleItems(cells)} onPress={onCellsPress} />
      {pinPoint && (
        <View style={[styles.pin, { left: pinPoint.x, top: pinPoint.y }]}>
          <MapPin />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  static: { pointerEvents: 'none' },
  pin: { position: 'absolute', transform: 'translate(-50%, -100%)', pointerEvents: 'none' },
});

export default MapView;
