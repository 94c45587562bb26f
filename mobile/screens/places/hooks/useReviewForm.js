import { saveReviewSchema } from '@guzhi/contract/places';
import { useQueryClient } from '@tanstack/react-query';

import { useDraftForm } from '../../../hooks/useDraftForm';
import { saveOwnReview } from '../../../services/placesApi';
import { storeOwnReview } from './placeCache';

/** The form of the user's one review of a place. `review` is null before the first. */
export const useReviewForm = ({ placeId, review, draft, onSaved }) => {
  const queryClient = useQueryClient();

  const saveReview = async (fields, mediaIds) => {
    const savedReview = await saveOwnReview(placeId, { ...fields, mediaIds });
    storeOwnReview(queryClient, placeId, savedReview);
  };

  return useDraftForm({
    schema: saveReviewSchema,
    draft,
    baseValues: { rating: review?.rating ?? null, text: review?.text ?? '' },
    media: review?.photos,
    save: saveReview,
    onSaved,
  });
};
