import { getNextRsvp, isActiveRsvpState } from '@guzhi/contract/events';
import { useQueryClient } from '@tanstack/react-query';

import { useRequestPushPermission } from '../../../hooks/usePushPermission';
import { useToggleMutation } from '../../../hooks/useToggleMutation';
import { cancelRsvp, createRsvp } from '../../../services/eventsApi';
import { playLightHaptic } from '../../../utils/haptics';
import { CANCELLED_RSVP, getRsvpChanges } from '../rsvpChanges';
import { eventKeys, invalidateEvent, refreshGoingLists, updateCachedEvent } from './eventCache';

const sendRsvp = async ({ event, shouldAttend }) => {
  if (shouldAttend) return createRsvp(event.id);
  await cancelRsvp(event.id);
  return CANCELLED_RSVP;
};

/** Returns `toggleRsvp`, and `event` as it will be once the last tap is saved. */
export const useRsvp = (eventId, savedEvent) => {
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();

  const { pendingIntent, submitIntent } = useToggleMutation({
    scopeId: `rsvp:${eventId}`,
    sendIntent: async (intent) => {
      const rsvp = await sendRsvp(intent);
      updateCachedEvent(queryClient, eventId, getRsvpChanges(intent.event, rsvp));
      if (intent.shouldAttend) requestPushPermission();
    },
    onLastIntentSettled: async () => {
      // Invalidation alone would keep a first load that began before the tap.
      await queryClient.cancelQueries({ queryKey: eventKeys.event(eventId) });
      invalidateEvent(queryClient, eventId);
      refreshGoingLists(queryClient);
    },
  });

  const event = pendingIntent ? { ...savedEvent, ...pendingIntent.expectedChanges } : savedEvent;

  const toggleRsvp = () => {
    const shouldAttend = !isActiveRsvpState(event.rsvpState);
    const expectedRsvp = shouldAttend ? getNextRsvp(event) : CANCELLED_RSVP;
    submitIntent({ event, shouldAttend, expectedChanges: getRsvpChanges(event, expectedRsvp) });
    if (shouldAttend) playLightHaptic();
  };

  return { event, toggleRsvp };
};
