import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LocationMap from '../../../components/location/LocationMap';
import { ZOOM_LEVELS } from '../../../constants/map';
import { colors, radii, spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { CATEGORY_STYLES } from '../categories';
import { usePlaceMarkers } from '../hooks/usePlaces';
import { getMarkerCamera } from '../mapCamera';
import MarkerNotice from './MarkerNotice';
import SelectedPlace from './SelectedPlace';

/** The places of `filter` on a map. Without a map, `fallback` is shown under a notice. */
const PlaceMap = ({ filter, fallback }) => {
  const { t } = useTranslation();
  const { city } = useCurrentUser();
  const getLocalizedName = useLocalizedName();
  const query = usePlaceMarkers(filter);
  const [selectedId, setSelectedId] = useState(null);
  const [isUnavailable, setIsUnavailable] = useState(false);

  const markers = useMemo(
    () =>
      (query.data?.items ?? []).map((place) => ({
        id: place.id,
        lat: place.lat,
        lng: place.lng,
        label: getLocalizedName(place),
        color: colors[CATEGORY_STYLES[place.category].color],
      })),
    [query.data, getLocalizedName],
  );
  const hasSelection = markers.some((marker) => marker.id === selectedId);
  const camera =
    filter.sort === 'distance'
      ? { center: { lat: filter.lat, lng: filter.lng }, zoom: ZOOM_LEVELS.neighbourhood }
      : getMarkerCamera(markers, city);

  return (
    <View style={styles.fill}>
      <LocationMap
        {...camera}
        markers={markers}
        selectedMarkerId={selectedId}
        onMarkerPress={(id) => setSelectedId(id === selectedId ? null : id)}
        onUnavailable={() => setIsUnavailable(true)}
        accessibilityLabel={t('places.map.label')}
        style={styles.fill}
      />
      {isUnavailable ? (
        fallback
      ) : (
        <View style={styles.overlay}>
          {hasSelection ? <SelectedPlace id={selectedId} /> : <MarkerNotice query={query} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // At the top, because the map's attribution and the floating button are at the bottom.
  overlay: {
    position: 'absolute',
    top: spacing.gutter,
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

export default PlaceMap;
