import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getAnnouncements, getAttendees, getEvent, getEvents } from '../../../services/eventsApi';
import { eventKeys, findEventCard, removeEventCards, updateEventCards } from './eventCache';

const createEventQueryOptions = (id) => ({
  queryKey: eventKeys.event(id),
  queryFn: async ({ client, signal }) => {
    try {
      const event = await getEvent(id, { signal });
      updateEventCards(client, id, event);
      return event;
    } catch (error) {
      if (error.status === 404) removeEventCards(client, id);
      throw error;
    }
  },
});

/** While the event loads, `data` is its card, which has no `description`. */
export const useEvent = (id) => {
  const queryClient = useQueryClient();

  return useQuery({
    ...createEventQueryOptions(id),
    staleTime: 0,
    placeholderData: () => findEventCard(queryClient, id),
  });
};

/** The event for a form, which must never start from a card. */
export const useEditableEvent = (id) =>
  useQuery({ ...createEventQueryOptions(id), enabled: Boolean(id) });

export const useEvents = (filter) =>
  usePagedQuery({
    queryKey: eventKeys.list(filter),
    fetchPage: ({ cursor, signal }) => getEvents({ ...filter, cursor }, { signal }),
  });

export const useAttendees = (eventId, state) =>
  usePagedQuery({
    queryKey: eventKeys.attendees(eventId, state),
    fetchPage: ({ cursor, signal }) => getAttendees(eventId, { state, cursor }, { signal }),
  });

export const useAnnouncements = (eventId) =>
  usePagedQuery({
    queryKey: eventKeys.announcements(eventId),
    fetchPage: ({ cursor, signal }) => getAnnouncements(eventId, { cursor }, { signal }),
  });
