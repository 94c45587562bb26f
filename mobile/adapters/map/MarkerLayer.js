import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo } from 'react';

import { colors } from '../../constants/theme';
import { findPressedFeature, toFeatureCollection } from './geoJson';
import { MARKER_RADIUS, SELECTED_MARKER_RADIUS } from './mapStyle';

const MarkerLayer = ({ markers, selectedId, onPress }) => {
  const shape = useMemo(() => toFeatureCollection(markers), [markers]);
  const isSelected = ['==', ['get', 'id'], selectedId ?? ''];
  const circleRadius = ['case', isSelected, SELECTED_MARKER_RADIUS, MARKER_RADIUS];

  return (
    <ShapeSource
      id="markers"
      shape={shape}
      onPress={(event) => onPress?.(findPressedFeature(event).properties.id)}
    >
      <CircleLayer id="marker-dots" style={{ ...layerStyles.dot, circleRadius }} />
      <SymbolLayer id="marker-labels" style={layerStyles.label} />
    </ShapeSource>
  );
};

const layerStyles = {
  dot: {
    circleColor: ['coalesce', ['get', 'color'], colors.primary],
    circleStrokeColor: colors.text,
    circleStrokeWidth: 2,
  },
  label: {
    textField: ['get', 'label'],
    textSize: 12,
    textAnchor: 'top',
    textOffset: [0, 1.2],
    textColor: colors.text,
    textHaloColor: colors.background,
    textHaloWidth: 1.5,
  },
};

export default MarkerLayer;
