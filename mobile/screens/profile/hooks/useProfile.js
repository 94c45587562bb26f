import { useQuery } from '@tanstack/react-query';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getProfile } from '../../../services/peopleApi';
import { peopleKeys } from '../../people/hooks/peopleCache';

/**
 * `placeholder` is what the previous screen knew of the user. The own profile always has data,
 * so that Settings stays reachable when the request fails.
 */
export const useProfile = (id, placeholder) => {
  const viewer = useCurrentUser();
  const query = useQuery({
    queryKey: peopleKeys.profile(id),
    queryFn: ({ signal }) => getProfile(id, { signal }),
    placeholderData: placeholder,
    // The other member may have accepted or withdrawn a contact request since the last visit.
    staleTime: 0,
  });
  const isOwn = id === viewer.id;

  return { query: isOwn ? { data: { ...query.data, ...viewer } } : query, isOwn };
};
