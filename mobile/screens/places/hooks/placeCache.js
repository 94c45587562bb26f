import {
  findCachedItem,
  refreshPagedQueries,
  updateCachedItem,
} from '../../../services/pagedCache';
import { HOME_QUERY_KEY } from '../../../services/queryClient';

export const placeKeys = {
  lists: ['places', 'list'],
  markers: ['places', 'markers'],
  reviews: ['places', 'reviews'],
  place: (id) => ['places', 'detail', id],
  placeReviews: (placeId) => ['places', 'reviews', { placeId }],
  ownReview: (placeId) => ['places', 'ownReview', placeId],
};

export const findPlaceCard = (queryClient, id) =>
  findCachedItem(queryClient, placeKeys.lists, id) ??
  queryClient
    .getQueriesData({ queryKey: HOME_QUERY_KEY })
    .flatMap(([, home]) => home?.topPlaces ?? [])
    .find((place) => place.id === id);

/** Updates the cards in place, so that a list keeps its scroll position. */
export const updatePlaceCards = (queryClient, place) =>
  updateCachedItem(queryClient, placeKeys.lists, place.id, (card) => ({
    ...Object.fromEntries(
      Object.keys(card).map((field) => [field, field in place ? place[field] : card[field]]),
    ),
    photos: [...place.photos, ...place.reviewPhotos].slice(0, 1),
  }));

export const storeSavedPlace = (queryClient, place) => {
  queryClient.setQueryData(placeKeys.place(place.id), place);
  refreshPagedQueries(queryClient, placeKeys.lists);
  queryClient.invalidateQueries({ queryKey: placeKeys.markers });
  queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
};

/** `review` is null after a deletion. Reloading the place also updates its cards. */
export const storeOwnReview = (queryClient, placeId, review) => {
  queryClient.setQueryData(placeKeys.ownReview(placeId), review);
  refreshPagedQueries(queryClient, placeKeys.reviews);
  queryClient.invalidateQueries({ queryKey: placeKeys.place(placeId) });
  queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
};
