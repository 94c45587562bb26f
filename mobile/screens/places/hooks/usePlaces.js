import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getPlaceMarkers, getPlaces } from '../../../services/placesApi';
import { useSearchResults } from '../../search/hooks/useSearchResults';
import { toSearchText } from '../../search/hooks/useSearchText';
import { placeKeys } from './placeCache';

// The key and the cursors of a list by distance reveal the user's position, so it is not persisted.
const getMeta = (filter) => ({ isTransient: filter.sort === 'distance' });

export const usePlaces = (filter) =>
  usePagedQuery({
    queryKey: [...placeKeys.lists, filter],
    fetchPage: ({ cursor, signal }) => getPlaces({ ...filter, cursor }, { signal }),
    meta: getMeta(filter),
  });

export const usePlaceSearch = (cityId, searchText) => {
  const q = toSearchText(useDebouncedValue(searchText));
  const topPlaces = usePlaces({ cityId });
  const results = useSearchResults({ cityId, type: 'place', q });
  return q ? results : topPlaces;
};

export const usePlaceMarkers = (filter) =>
  useQuery({
    queryKey: [...placeKeys.markers, filter],
    queryFn: ({ signal }) => getPlaceMarkers(filter, { signal }),
    placeholderData: keepPreviousData,
    meta: getMeta(filter),
  });
