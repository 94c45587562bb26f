import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZOOM_LEVELS } from '../../constants/map';
import { spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { formatCoordinates } from '../../utils/distance';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** A static map with a pin, or the coordinates when no map loads. `label` names the tap action. */
const MapPreview = ({ position: { lat, lng }, label, onPress }) => {
  const { MapView } = useAdapters();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const pin = { lat, lng };

  if (isUnavailable) {
    return (
      <Card label={label} onPress={onPress} style={styles.coordinateRow}>
        <Icon name="location" color="primary" />
        <AppText variant="small" color="textSecondary" style={styles.coordinates}>
          {formatCoordinates(pin)}
        </AppText>
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </Card>
    );
  }

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <View style={styles.mapFrame}>
        <MapView
          isStatic
          center={pin}
          zoom={ZOOM_LEVELS.street}
          pin={pin}
          onUnavailable={() => setIsUnavailable(true)}
          style={styles.map}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  mapFrame: { pointerEvents: 'none' },
  map: { height: 150 },
  coordinateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  coordinates: { flex: 1 },
});

export default MapPreview;
