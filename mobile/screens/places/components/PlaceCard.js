import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';
import PlaceCover from './PlaceCover';
import RatingLabel from './RatingLabel';

const PlaceCard = ({ place, distanceText }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();
  const languages = place.serviceLanguages.map((language) =>
    t(`places.serviceLanguages.${language}`),
  );

  return (
    <Card onPress={() => openContent({ type: 'place', id: place.id })} style={styles.card}>
      <PlaceCover place={place} iconSize={40} style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={2}>
          {getLocalizedName(place)}
        </AppText>
        <RatingLabel place={place} />
        {languages.length > 0 && (
          <AppText variant="caption" color="primary">
            {languages.join(' / ')}
          </AppText>
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary">
            {t(
              place.status === 'hidden'
                ? 'places.underReview'
                : `places.categories.${place.category}`,
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {distanceText}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  texts: { flexGrow: 1, gap: 2, padding: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: 'auto',
  },
});

export default memo(PlaceCard);
