import { MAX_LENGTH } from '@guzhi/contract/limits';
import { truncateText } from '@guzhi/contract/text';
import { keepPreviousData } from '@tanstack/react-query';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getCities } from '../../../services/citiesApi';

const SEARCH_DELAY_MS = 200;

// Two decimals are about 1 km, which is all that a choice of city needs to reveal.
const roundCoordinate = (coordinate) => coordinate.toFixed(2);

const buildSearch = (searchText, position) => {
  if (searchText) {
    return {
      mode: 'matching',
      params: { q: truncateText(searchText, MAX_LENGTH.searchQuery - 1) },
    };
  }
  if (position) {
    const params = { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) };
    return { mode: 'nearby', params };
  }
  return { mode: 'popular', params: {} };
};

/** Lists the cities that match `searchText`, else those near `position`, else the popular ones. */
export const useCitySearch = ({ searchText, position }) => {
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const { mode, params } = buildSearch(debouncedText, position);

  const query = usePagedQuery({
    queryKey: ['cities', params],
    fetchPage: ({ cursor, signal }) => getCities({ ...params, cursor }, { signal }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
  return { mode, query };
};
