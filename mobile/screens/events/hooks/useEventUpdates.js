import { useQueryClient } from '@tanstack/react-query';

import { useResync } from '../../../hooks/useResync';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { eventKeys, invalidateEvent, refreshEventLists, updateCachedEvent } from './eventCache';

/** Applies the socket's messages about events to the cache, whichever screen is open. */
export const useEventUpdates = () => {
  const queryClient = useQueryClient();

  useSocketEvent('rsvp:changed', ({ eventId, going, waitlist }) =>
    updateCachedEvent(queryClient, eventId, { goingCount: going, waitlistCount: waitlist }),
  );

  useSocketEvent('rsvp:promoted', ({ eventId }) =>
    updateCachedEvent(queryClient, eventId, { rsvpState: 'going', waitlistPosition: null }),
  );

  useSocketEvent('event:cancelled', ({ eventId }) =>
    updateCachedEvent(queryClient, eventId, { status: 'cancelled' }),
  );

  useSocketEvent('notification:created', ({ targetType, targetId }) => {
    if (targetType !== 'event') return;
    invalidateEvent(queryClient, targetId);
    refreshEventLists(queryClient);
  });

  useResync(() => queryClient.invalidateQueries({ queryKey: eventKeys.all }));
};
