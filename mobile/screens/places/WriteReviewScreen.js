import { useTranslation } from 'react-i18next';

import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import { useDraft } from '../../hooks/useDraft';
import { showToast } from '../../utils/toast';
import ReviewForm from './components/ReviewForm';
import { useOwnReview } from './hooks/useReviews';

const WriteReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const reviewQuery = useOwnReview(placeId);
  const draft = useDraft(`review:${placeId}`);
  const title = t(reviewQuery.data ? 'places.reviews.edit' : 'places.reviews.write');

  // The form reads its values once, so it must not start from a cached review that is reloading.
  const isReloading = reviewQuery.isFetching && !reviewQuery.isFetchedAfterMount;

  const handleSaved = () => {
    navigation.goBack();
    showToast(t('places.reviews.saved'));
  };

  if (!draft.isLoaded || reviewQuery.data === undefined || isReloading) {
    return (
      <Screen title={title}>
        <QueryFallback query={reviewQuery} />
      </Screen>
    );
  }

  return (
    <ReviewForm
      title={title}
      placeId={placeId}
      review={reviewQuery.data}
      draft={draft}
      onSaved={handleSaved}
    />
  );
};

export default WriteReviewScreen;
