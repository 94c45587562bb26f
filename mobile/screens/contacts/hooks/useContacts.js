import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { declineContact, getContacts, withdrawContact } from '../../../services/contactsApi';
import { showErrorToast } from '../../../utils/toast';
import { contactKeys, refreshContacts, storeContact } from './contactCache';

export const useContacts = (state) =>
  usePagedQuery({
    queryKey: contactKeys.list(state),
    fetchPage: ({ cursor, signal }) => getContacts({ state, cursor }, { signal }),
    // A notification can open the list moments after it was last loaded.
    staleTime: 0,
  });

/** Reloads the contacts on the screen when a request or an acceptance arrives. */
export const useContactUpdates = () => {
  const queryClient = useQueryClient();

  useSocketEvent('notification:created', ({ targetType }) => {
    if (targetType === 'contact') refreshContacts(queryClient);
  });
};

/** `mutate(contact)` declines a received request, and withdraws any other. */
export const useEndContact = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id, state }) =>
      state === 'received' ? declineContact(id) : withdrawContact(id),
    onSuccess: (_, contact) => storeContact(queryClient, contact.user.id, null),
    onError: (error) => {
      showErrorToast(error);
      refreshContacts(queryClient);
    },
  });
};
