import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useIdempotentCreate } from '../../../hooks/useIdempotentCreate';
import { cancelEvent, createAnnouncement, removeAttendee } from '../../../services/eventsApi';
import { showErrorToast } from '../../../utils/toast';
import { cacheSavedEvent, invalidateEvent } from './eventCache';

export const useCancelEvent = (id) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => cancelEvent(id),
    onSuccess: (event) => cacheSavedEvent(queryClient, event),
    onError: showErrorToast,
  });
};

export const useRemoveAttendee = (eventId) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (userId) => removeAttendee(eventId, userId),
    onError: showErrorToast,
    onSettled: () => invalidateEvent(queryClient, eventId),
  });
};

export const useSendAnnouncement = (eventId) => {
  const queryClient = useQueryClient();
  const submit = useIdempotentCreate();

  return useMutation({
    mutationFn: (body) =>
      submit({
        create: (requestConfig) => createAnnouncement(eventId, body, requestConfig),
        // A sent announcement cannot change, so text edited before a retry is a second one.
        update: (announcement) =>
          announcement.text === body.text ? announcement : createAnnouncement(eventId, body),
      }),
    onSuccess: () => invalidateEvent(queryClient, eventId),
  });
};
