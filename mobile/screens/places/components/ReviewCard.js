import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ContentNotices from '../../../components/ContentNotices';
import LinkedText from '../../../components/LinkedText';
import MediaGallery from '../../../components/media/MediaGallery';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';
import ReviewMenu from './ReviewMenu';
import Stars from './Stars';

/** A review. One from an author's list has `place`, and links to it. */
const ReviewCard = ({ review }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();
  const { author, rating, text, photos, place, createdAt, updatedAt } = review;

  return (
    <Card style={styles.card}>
      <AuthorRow
        author={author}
        createdAt={createdAt}
        detail={updatedAt !== createdAt && t('places.reviews.edited')}
        right={<ReviewMenu key={review.id} review={review} />}
      />
      <ContentNotices content={review} />
      <View style={styles.row}>
        <Stars rating={rating} />
        <AppText variant="caption" color="coral">
          {t(`places.ratingLabels.${rating}`)}
        </AppText>
      </View>
      <LinkedText text={text} />
      <MediaGallery media={photos} />
      {place && (
        <View style={styles.row}>
          <Chip
            icon="location"
            label={getLocalizedName(place)}
            onPress={() => openContent({ type: 'place', id: place.id })}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default memo(ReviewCard);
