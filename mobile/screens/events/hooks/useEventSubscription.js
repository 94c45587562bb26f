import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '../../../hooks/useSession';
import { invalidateEvent } from './eventCache';

// A burst of sign-ups causes one refetch an interval, not one a sign-up.
const REFETCH_INTERVAL_MS = 500;

// An opening screen subscribes before the previous one loses focus, and both can show one event.
const subscriberCounts = new Map();

const updateSubscriberCount = (eventId, delta) => {
  const subscriberCount = (subscriberCounts.get(eventId) ?? 0) + delta;
  subscriberCounts.set(eventId, subscriberCount);
  return subscriberCount;
};

/** Keeps an event and its attendees current while the calling screen has focus. */
export const useEventSubscription = (eventId) => {
  const queryClient = useQueryClient();
  const { socket } = useSession();

  useFocusEffect(
    useCallback(() => {
      let refetchTimer = null;

      // The refetch covers the changes from before the subscription began.
      const subscribeToEvent = () =>
        socket.emit('event:subscribe', { eventId }, () =>
          invalidateEvent(queryClient, eventId, { cancelRefetch: false }),
        );

      const scheduleRefetch = (change) => {
        if (change.eventId !== eventId || refetchTimer !== null) return;
        refetchTimer = setTimeout(() => {
          refetchTimer = null;
          invalidateEvent(queryClient, eventId);
        }, REFETCH_INTERVAL_MS);
      };

      updateSubscriberCount(eventId, 1);
      socket.on('connect', subscribeToEvent);
      socket.on('rsvp:changed', scheduleRefetch);
      if (socket.connected) subscribeToEvent();

      return () => {
        clearTimeout(refetchTimer);
        socket.off('connect', subscribeToEvent);
        socket.off('rsvp:changed', scheduleRefetch);
        const isLastSubscriber = updateSubscriberCount(eventId, -1) === 0;
        if (isLastSubscriber && socket.connected) socket.emit('event:unsubscribe', { eventId });
      };
    }, [eventId, queryClient, socket]),
  );
};
