import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent } from 'react';

import MapboxMap from './MapboxMap';

const UnavailableMap = ({ onUnavailable }) => {
  const reportUnavailable = useEffectEvent(() => onUnavailable?.());
  useEffect(() => {
    reportUnavailable();
  }, []);
  return null;
};

export const createMapView = ({ mapboxAccessToken }) => {
  // Creating a native map without a token crashes on Android.
  if (!mapboxAccessToken) return UnavailableMap;

  // On Android `setTelemetryEnabled` creates a native map, so the token must be set first.
  setAccessToken(mapboxAccessToken).then(() => setTelemetryEnabled(false));
  return MapboxMap;
};
