import { useQuery } from '@tanstack/react-query';

import { getSuspension } from '../services/safetyApi';
import { safetyKeys } from '../services/safetyCache';

/** The decision that suspended the current user, or undefined until it has loaded. */
export const useSuspension = () =>
  useQuery({ queryKey: safetyKeys.suspension, queryFn: ({ signal }) => getSuspension({ signal }) })
    .data;
