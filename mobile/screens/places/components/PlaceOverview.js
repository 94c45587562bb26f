import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ContentNotices from '../../../components/ContentNotices';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import PhotoStrip from './PhotoStrip';
import PlaceActionRow from './PlaceActionRow';
import PlaceLocation from './PlaceLocation';
import PlaceTitle from './PlaceTitle';
import RatingBreakdown from './RatingBreakdown';

/** Everything on Place Detail above the reviews. */
const PlaceOverview = ({ place }) => {
  const { t } = useTranslation();
  const photos = [...place.photos, ...place.reviewPhotos];

  return (
    <View style={styles.overview}>
      <ContentNotices content={place} />
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <PlaceTitle place={place} />
      <PlaceActionRow place={place} />
      <PlaceLocation place={place} />
      <View>
        <SectionHeader title={t('places.reviews.title')} />
        {place.ratingCount > 0 && <RatingBreakdown place={place} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
});

export default PlaceOverview;
