import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import MapPreview from '../../../components/location/MapPreview';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { openDirections } from '../../../utils/directions';
import { formatPhone } from '../formatPhone';
import { useDistanceText } from '../hooks/useDistanceText';

const PlaceLocation = ({ place }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const getDistanceText = useDistanceText();
  const { lat, lng, address, phone } = place;

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Icon name="location-outline" size={18} color="textSecondary" />
        <AppText variant="small" selectable style={styles.address}>
          {address}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getDistanceText(place)}
        </AppText>
      </View>
      {phone && (
        <View style={styles.row}>
          <Icon name="call-outline" size={18} color="textSecondary" />
          <AppText variant="small" selectable>
            {formatPhone(phone, t)}
          </AppText>
        </View>
      )}
      <MapPreview
        position={place}
        label={t('places.detail.openInMaps')}
        onPress={() => openDirections({ lat, lng, name: getLocalizedName(place) })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
});

export default PlaceLocation;
