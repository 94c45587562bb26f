export const toFeatureCollection = (items) => ({
  type: 'FeatureCollection',
  features: items.map(({ lat, lng, ...properties }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  })),
});

export const getFeaturePosition = ({ geometry }) => {
  const [lng, lat] = geometry.coordinates;
  return { lat, lng };
};

/** A press event lists every feature in a 44-point box, in drawing order. */
export const findPressedFeature = ({ features, coordinates }) => {
  const getDistance = (feature) => {
    const { lat, lng } = getFeaturePosition(feature);
    return Math.hypot(lat - coordinates.latitude, lng - coordinates.longitude);
  };
  return [...features].sort((a, b) => getDistance(a) - getDistance(b))[0];
};
