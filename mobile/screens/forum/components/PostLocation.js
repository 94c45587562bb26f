import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';

const PostLocation = ({ city, place }) => {
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();
  const cityName = getLocalizedName(city);

  return (
    <View style={styles.row}>
      {place ? (
        <Chip
          icon="location"
          label={`${cityName} · ${getLocalizedName(place)}`}
          onPress={() => openContent({ type: 'place', id: place.id })}
        />
      ) : (
        <Chip icon="location-outline" label={cityName} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row' },
});

export default PostLocation;
