import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CarouselSection from '../../../components/CarouselSection';
import PlaceCard from './PlaceCard';

/** Home's carousel of the best-rated places. */
const TopPlaces = ({ places }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (places.length === 0) return null;

  return (
    <CarouselSection title={t('places.topPlaces')} onSeeAll={() => navigation.navigate('Places')}>
      {places.map((place) => (
        <View key={place.id} style={styles.card}>
          <PlaceCard place={place} />
        </View>
      ))}
    </CarouselSection>
  );
};

const styles = StyleSheet.create({
  card: { width: 160 },
});

export default TopPlaces;
