import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import {
  deleteOwnReview,
  getAuthorReviews,
  getOwnReview,
  getPlaceReviews,
} from '../../../services/placesApi';
import { showErrorToast, showToast } from '../../../utils/toast';
import { placeKeys, storeOwnReview } from './placeCache';

export const usePlaceReviews = (placeId) =>
  usePagedQuery({
    queryKey: placeKeys.placeReviews(placeId),
    fetchPage: ({ cursor, signal }) => getPlaceReviews(placeId, { cursor }, { signal }),
  });

export const useAuthorReviews = (authorId) =>
  usePagedQuery({
    queryKey: [...placeKeys.reviews, { authorId }],
    fetchPage: ({ cursor, signal }) => getAuthorReviews({ authorId, cursor }, { signal }),
  });

const findOwnReview = async (placeId, signal) => {
  try {
    return await getOwnReview(placeId, { signal });
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
};

/** `data` is null when the user has not reviewed the place. */
export const useOwnReview = (placeId) =>
  useQuery({
    queryKey: placeKeys.ownReview(placeId),
    queryFn: ({ signal }) => findOwnReview(placeId, signal),
  });

export const useDeleteReview = (placeId) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteOwnReview(placeId),
    onSuccess: () => {
      storeOwnReview(queryClient, placeId, null);
      showToast(t('places.reviews.deleted'));
    },
    onError: showErrorToast,
  });
};
