import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getPlaceMarkers, getPlaces } from '../../../services/placesApi';
import { placeKeys } from './placeCache';

// The key and the cursors of a list by distance reveal the user's position, so it is not persisted.
const getMeta = (filter) => ({ isTransient: filter.sort === 'distance' || 'q' in filter });

export const usePlaces = (filter, options) =>
  usePagedQuery({
    queryKey: [...placeKeys.lists, filter],
    fetchPage: ({ cursor, signal }) => getPlaces({ ...filter, cursor }, { signal }),
    meta: getMeta(filter),
    ...options,
  });

export const usePlaceSearch = (cityId, searchText) => {
  const q = useDebouncedValue(searchText.trim());
  return usePlaces({ cityId, q }, { placeholderData: keepPreviousData });
};

export const usePlaceMarkers = (filter) =>
  useQuery({
    queryKey: [...placeKeys.markers, filter],
    queryFn: ({ signal }) => getPlaceMarkers(filter, { signal }),
    placeholderData: keepPreviousData,
    meta: getMeta(filter),
  });
