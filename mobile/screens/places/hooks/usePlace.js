import { useQuery, useQueryClient } from '@tanstack/react-query';

import { removeCachedItems } from '../../../services/pagedCache';
import { getPlace } from '../../../services/placesApi';
import { findPlaceCard, placeKeys, updatePlaceCards } from './placeCache';

const loadPlace = async (queryClient, id, signal) => {
  try {
    const place = await getPlace(id, { signal });
    updatePlaceCards(queryClient, place);
    return place;
  } catch (error) {
    if (error.status === 404) {
      removeCachedItems(queryClient, placeKeys.lists, (card) => card.id === id);
    }
    throw error;
  }
};

/** While the place loads, `data` is its card, with empty `reviewPhotos` and `ratingCounts`. */
export const usePlace = (id) => {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: placeKeys.place(id),
    queryFn: ({ signal }) => loadPlace(queryClient, id, signal),
    enabled: Boolean(id),
    placeholderData: () => {
      const card = findPlaceCard(queryClient, id);
      return card && { ...card, reviewPhotos: [], ratingCounts: [] };
    },
  });
};
