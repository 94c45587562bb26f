import { useQuery } from '@tanstack/react-query';

import { getHome } from '../../../services/citiesApi';
import { HOME_QUERY_KEY } from '../../../services/queryClient';

export const useHome = (cityId) =>
  useQuery({ queryKey: [...HOME_QUERY_KEY, cityId], queryFn: () => getHome(cityId) });
