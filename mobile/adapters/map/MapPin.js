import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';

const PIN_SIZE = 40;

const MapPin = () => (
  // Mapbox needs a native child view, which React Native would otherwise flatten.
  <View testID="map-pin" collapsable={false} style={styles.pin}>
    <Icon name="location" size={PIN_SIZE} color="primary" />
  </View>
);

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE },
});

export default MapPin;
