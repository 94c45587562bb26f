import { useQuery } from '@tanstack/react-query';

import { getMe } from '../services/authApi';
import { CURRENT_USER_QUERY_KEY } from '../services/queryClient';

export const useCurrentUserQuery = ({ enabled }) =>
  useQuery({ queryKey: CURRENT_USER_QUERY_KEY, queryFn: getMe, enabled });

/** Reads the user from the cache. Only the navigation root fetches it, so a list row may call this. */
export const useCurrentUser = () => useCurrentUserQuery({ enabled: false }).data;
