import { computeDistanceM } from '@guzhi/contract/distance';

import { ZOOM_LEVELS } from '../../constants/map';

// A marker further from the city centre would shrink the rest to a dot.
const MAX_FRAMED_DISTANCE_M = 60_000;
// What fits across a phone at street zoom. Each zoom level less doubles it.
const STREET_ZOOM_SPAN_M = 600;

const getMidpoint = (values) => (Math.min(...values) + Math.max(...values)) / 2;

/** Returns the `{center, zoom}` that shows the markers in and around `city`. */
export const getMarkerCamera = (markers, city) => {
  const framedMarkers = markers.filter(
    (marker) => computeDistanceM(city, marker) <= MAX_FRAMED_DISTANCE_M,
  );
  if (framedMarkers.length === 0)
    return { center: { lat: city.lat, lng: city.lng }, zoom: ZOOM_LEVELS.city };

  const center = {
    lat: getMidpoint(framedMarkers.map((marker) => marker.lat)),
    lng: getMidpoint(framedMarkers.map((marker) => marker.lng)),
  };
  const radiusM = Math.max(...framedMarkers.map((marker) => computeDistanceM(center, marker)));
  const spanM = Math.max(2 * radiusM, STREET_ZOOM_SPAN_M);
  return { center, zoom: ZOOM_LEVELS.street - Math.log2(spanM / STREET_ZOOM_SPAN_M) };
};
