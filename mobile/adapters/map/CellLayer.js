import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';

import { colors } from '../../constants/theme';
import { findPressedFeature, toFeatureCollection } from './geoJson';
import { BUBBLE_HALO, BUBBLE_RADIUS_STOPS, CLUSTER_RADIUS } from './mapStyle';

const COUNT = ['get', 'count'];

// A reduce and a map expression, which give a cluster the same `count` property as a cell.
const CLUSTER_PROPERTIES = { count: [['+', ['accumulated'], COUNT], COUNT] };

const CellLayer = ({ cells, onPress }) => {
  const sourceRef = useRef(null);
  const shape = useMemo(() => toFeatureCollection(cells), [cells]);

  const getCellFeatures = async (feature) => {
    const { cluster: isCluster, point_count: cellCount } = feature.properties;
    if (!isCluster) return [feature];
    const leaves = await sourceRef.current.getClusterLeaves(feature, cellCount, 0);
    return leaves.features;
  };

  const handlePress = async (event) => {
    const features = await getCellFeatures(findPressedFeature(event));
    onPress?.(features.map((feature) => feature.properties.id));
  };

  return (
    <ShapeSource
      ref={sourceRef}
      id="cells"
      shape={shape}
      cluster
      clusterRadius={CLUSTER_RADIUS}
      clusterProperties={CLUSTER_PROPERTIES}
      onPress={handlePress}
    >
      <CircleLayer id="cell-bubbles" style={layerStyles.bubble} />
      <SymbolLayer id="cell-counts" style={layerStyles.count} />
    </ShapeSource>
  );
};

const layerStyles = {
  bubble: {
    circleRadius: ['step', COUNT, 0, ...BUBBLE_RADIUS_STOPS.flat()],
    circleColor: colors.primary,
    circleStrokeColor: BUBBLE_HALO.color,
    circleStrokeWidth: BUBBLE_HALO.width,
  },
  count: {
    textField: ['to-string', COUNT],
    textSize: 14,
    textColor: colors.onPrimary,
    textAllowOverlap: true,
  },
};

export default CellLayer;
