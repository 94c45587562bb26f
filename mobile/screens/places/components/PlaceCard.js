import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';
import PlaceCover from './PlaceCover';
import RatingLabel from './RatingLabel';

const PlaceCard = ({ place, distanceText }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();
  const attributes = [
    place.status === 'hidden' ? t('places.underReview') : t(`places.categories.${place.category}`),
    ...place.serviceLanguages.map((language) => t(`places.serviceLanguages.${language}`)),
  ];

  return (
    <Card onPress={() => openContent({ type: 'place', id: place.id })} style={styles.card}>
      <PlaceCover place={place} iconSize={40} style={styles.cover} />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={2}>
          {getLocalizedName(place)}
        </AppText>
        <RatingLabel place={place} />
        <AppText variant="caption" color="textSecondary">
          {attributes.join(' · ')}
        </AppText>
      </View>
      {distanceText && (
        <View style={styles.distance}>
          <Icon name="location" size={12} />
          <AppText variant="caption">{distanceText}</AppText>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  texts: { gap: 2, padding: spacing.gutter, paddingTop: spacing.sm },
  distance: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});

export default memo(PlaceCard);
