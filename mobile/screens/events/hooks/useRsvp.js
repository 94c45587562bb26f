import { isActiveRsvpState } from '@guzhi/contract/events';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useRequestPushPermission } from '../../../hooks/usePushPermission';
import { cancelRsvp, createRsvp } from '../../../services/eventsApi';
import { playLightHaptic } from '../../../utils/haptics';
import { showErrorToast } from '../../../utils/toast';
import { CANCELLED_RSVP, getRsvpChanges, predictSignUp } from '../rsvpChanges';
import { eventKeys, invalidateEvent, refreshGoingLists, updateCachedEvent } from './eventCache';

const sendIntent = async ({ event, shouldAttend }) => {
  if (shouldAttend) return createRsvp(event.id);
  await cancelRsvp(event.id);
  return CANCELLED_RSVP;
};

/**
 * Returns `toggleRsvp`, and `event` as it will be once the last tap is saved. Requests run one at
 * a time, and a tap that a later one has replaced is never sent.
 */
export const useRsvp = (eventId, savedEvent) => {
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();
  const lastIntentRef = useRef(null);

  const { mutate, isPending, variables } = useMutation({
    scope: { id: `rsvp:${eventId}` },
    mutationFn: async (intent) => {
      if (intent !== lastIntentRef.current) return;
      const rsvp = await sendIntent(intent);
      updateCachedEvent(queryClient, eventId, getRsvpChanges(intent.event, rsvp));
      if (intent.shouldAttend) requestPushPermission();
    },
    onError: showErrorToast,
    // Also after an error, because a request that timed out may have been stored.
    onSettled: async (data, error, intent) => {
      if (intent !== lastIntentRef.current) return;
      // Invalidation alone would keep a first load that began before the tap.
      await queryClient.cancelQueries({ queryKey: eventKeys.event(eventId) });
      invalidateEvent(queryClient, eventId);
      refreshGoingLists(queryClient);
    },
  });

  const event = isPending ? { ...savedEvent, ...variables.expectedChanges } : savedEvent;

  const toggleRsvp = () => {
    const shouldAttend = !isActiveRsvpState(event.rsvpState);
    const expectedRsvp = shouldAttend ? predictSignUp(event) : CANCELLED_RSVP;
    const intent = { event, shouldAttend, expectedChanges: getRsvpChanges(event, expectedRsvp) };
    lastIntentRef.current = intent;
    mutate(intent);
    if (shouldAttend) playLightHaptic();
  };

  return { event, toggleRsvp };
};
