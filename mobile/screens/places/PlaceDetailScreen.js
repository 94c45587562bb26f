import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CoverSkeleton from '../../components/CoverSkeleton';
import PagedList from '../../components/PagedList';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import PlaceHeaderActions from './components/PlaceHeaderActions';
import PlaceOverview from './components/PlaceOverview';
import ReviewCard from './components/ReviewCard';
import { usePlace } from './hooks/usePlace';
import { usePlaceReviews } from './hooks/useReviews';

const renderReview = ({ item }) => <ReviewCard review={item} />;

const PlaceDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const placeQuery = usePlace(id);
  const reviewsQuery = usePlaceReviews(id);
  const place = placeQuery.error?.status === 404 ? undefined : placeQuery.data;

  const footer = place && (
    <Button
      icon="create-outline"
      label={t(place.hasOwnReview ? 'places.reviews.edit' : 'places.reviews.write')}
      onPress={() => navigation.navigate('WriteReview', { placeId: id })}
      requiresWrite
    />
  );

  const emptyState = (
    <AppText variant="small" color="textSecondary" align="center" style={styles.emptyState}>
      {t('places.reviews.empty')}
    </AppText>
  );

  return (
    <Screen
      title={t('places.detail.title')}
      avoidsKeyboard={false}
      headerRight={place && <PlaceHeaderActions place={place} />}
      footer={footer}
    >
      <QueryView query={placeQuery} skeleton={<CoverSkeleton isInset />}>
        {() => (
          <PagedList
            query={reviewsQuery}
            header={<PlaceOverview place={place} />}
            renderItem={renderReview}
            emptyState={emptyState}
            onRefresh={placeQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  emptyState: { padding: spacing.lg },
});

export default PlaceDetailScreen;
