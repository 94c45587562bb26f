import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CellLayer from './CellLayer';
import { getFeaturePosition } from './geoJson';
import MapPin from './MapPin';
import { DEFAULT_ZOOM } from './mapStyle';
import MarkerLayer from './MarkerLayer';

const STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const CAMERA_ANIMATION_MS = 400;
const PIN_ANCHOR = { x: 0.5, y: 1 };

const MapboxMap = ({
  center: { lat, lng },
  zoom = DEFAULT_ZOOM,
  markers,
  selectedMarkerId,
  onMarkerPress,
  cells,
  onCellsPress,
  pin,
  onPinChange,
  isStatic = false,
  onUnavailable,
  accessibilityLabel,
  style,
}) => {
  const { i18n } = useTranslation();
  // Depends on the values, so that a re-render does not undo the user's pan.
  const camera = useMemo(
    () => ({ centerCoordinate: [lng, lat], zoomLevel: zoom }),
    [lat, lng, zoom],
  );
  const isLoadedRef = useRef(false);

  const handleLoad = () => {
    isLoadedRef.current = true;
  };

  // Mapbox also reports each tile that fails during a pan, which leaves the map usable.
  const handleLoadingError = () => {
    if (!isLoadedRef.current) onUnavailable?.();
  };

  return (
    <View
      testID="map"
      accessibilityLabel={accessibilityLabel}
      style={[styles.container, isStatic && styles.static, style]}
    >
      <MapView
        style={styles.map}
        styleURL={STYLE_URL}
        localizeLabels={{ locale: i18n.language }}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        // Android's SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        // Otherwise an enclosing ScrollView takes vertical pans on Android.
        requestDisallowInterceptTouchEvent={!isStatic}
        onPress={(feature) => onPinChange?.(getFeaturePosition(feature))}
        onDidFinishLoadingMap={handleLoad}
        onMapLoadingError={handleLoadingError}
      >
        <Camera {...camera} defaultSettings={camera} animationDuration={CAMERA_ANIMATION_MS} />
        {markers && (
          <MarkerLayer markers={markers} selectedId={selectedMarkerId} onPress={onMarkerPress} />
        )}
        {cells && <CellLayer cells={cells} onPress={onCellsPress} />}
        {pin && (
          <MarkerView coordinate={[pin.lng, pin.lat]} anchor={PIN_ANCHOR} allowOverlap>
            <MapPin />
          </MarkerView>
        )}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
  map: { flex: 1 },
});

export default MapboxMap;
