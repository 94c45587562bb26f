import { Pressable, View } from 'react-native';

/** Tests read `center` and `zoom` from test id `map`, and fire `pinChange` or `unavailable` on it. */
const TestMapView = ({ markers, cells, pin, onMarkerPress, onCellsPress, ...props }) => (
  <View testID="map" {...props}>
    {markers?.map(({ id, label }) => (
      <Pressable key={id} role="button" aria-label={label} onPress={() => onMarkerPress(id)} />
    ))}
    {cells?.map(({ id, count }) => (
      <Pressable
        key={id}
        role="button"
        aria-label={`${count}`}
        onPress={() => onCellsPress([id])}
      />
    ))}
    {pin && <View testID="map-pin" position={pin} />}
  </View>
);

export default TestMapView;
