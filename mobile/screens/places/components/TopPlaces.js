import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import PlaceCard from './PlaceCard';

/** Home's carousel of the best-rated places. */
const TopPlaces = ({ places }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (places.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('places.topPlaces')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Places')}
        style={styles.header}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {places.map((place) => (
          <View key={place.id} style={styles.card}>
            <PlaceCard place={place} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.md },
  cards: { gap: spacing.gutter, paddingHorizontal: spacing.md },
  card: { width: 160 },
});

export default TopPlaces;
