import { refreshPagedQueries, removeCachedItems } from '../../../services/pagedCache';
import { peopleKeys } from '../../people/hooks/peopleCache';

export const contactKeys = {
  all: ['contacts'],
  list: (state) => ['contacts', 'list', state],
  ownDetails: ['contacts', 'ownDetails'],
};

/** Shows a change at once. `contact` is null after a withdrawal or a decline. */
export const storeContact = (queryClient, userId, contact) => {
  queryClient.setQueryData(
    peopleKeys.profile(userId),
    (profile) => profile && { ...profile, contact },
  );
  removeCachedItems(queryClient, contactKeys.all, (item) => item.user.id === userId);
  refreshPagedQueries(queryClient, contactKeys.all);
};

export const refreshContacts = (queryClient) => {
  refreshPagedQueries(queryClient, contactKeys.all);
  queryClient.invalidateQueries({ queryKey: peopleKeys.profiles });
};
