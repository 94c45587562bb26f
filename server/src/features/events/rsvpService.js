import { getNextRsvp, isActiveRsvpState } from '@guzhi/contract/events';

import { ApiError, createNotFoundError, requireOwner } from '../../http/ApiError.js';
import {
  createEventClosedError,
  requireScheduledEvent,
  runEventTransaction,
} from './eventAccess.js';
import { notifyUsers } from './eventNotifications.js';
import { emitRsvpChanged, emitRsvpPromoted } from './eventRealtime.js';
import { isEventUpcoming } from './eventTimes.js';
import {
  promoteEarliestRsvps,
  updateActiveRsvp,
  updateRsvpCounts,
  upsertRsvp,
} from './rsvpQueries.js';

const fillFreeCapacity = async (tx, event) => {
  const rows = await promoteEarliestRsvps(tx.db, { eventId: event.id, capacity: event.capacity });
  if (rows.length === 0) return;
  const userIds = rows.map((row) => row.userId);
  emitRsvpPromoted(tx, event, userIds);
  await notifyUsers(tx, event, userIds, { type: 'rsvp_promoted' });
};

/**
 * The last step of every change to RSVPs or capacity: fills free capacity from the waitlist, then
 * stores and broadcasts the counts. The caller holds the event's row lock.
 */
export const promoteWaitlistedUsers = async (tx, event) => {
  if (event.waitlistCount > 0 && isEventUpcoming(event, tx.clock.now())) {
    await fillFreeCapacity(tx, event);
  }
  const [counts] = await updateRsvpCounts(tx.db, { eventId: event.id });
  await emitRsvpChanged(tx, event, counts);
};

/**
 * Sets an active RSVP to `state` (`cancelled` or `removed`) and returns whether there was one.
 * The caller holds the event's row lock.
 */
export const endRsvp = async (tx, event, userId, state) => {
  const rows = await updateActiveRsvp(tx.db, { eventId: event.id, userId, state });
  if (rows.length === 0) return false;
  await promoteWaitlistedUsers(tx, event);
  return true;
};

export const createRsvp = (context, viewer, eventId) =>
  runEventTransaction(context, viewer, eventId, async (tx, event) => {
    const now = tx.clock.now();
    if (event.hostId === viewer.id) {
      throw new ApiError('forbidden', `user ${viewer.id} hosts event ${eventId}`);
    }
    if (event.rsvpState === 'removed') {
      throw new ApiError('removed_from_event', `user ${viewer.id} was removed from ${eventId}`);
    }
    if (event.isHidden) throw createEventClosedError(event, 'hidden');
    if (!isEventUpcoming(event, now)) throw createEventClosedError(event, 'started or cancelled');
    if (isActiveRsvpState(event.rsvpState)) {
      return { state: event.rsvpState, waitlistPosition: event.waitlistPosition };
    }

    const rsvp = getNextRsvp(event);
    await upsertRsvp(tx.db, { eventId, userId: viewer.id, state: rsvp.state, now });
    await promoteWaitlistedUsers(tx, event);
    return rsvp;
  });

export const cancelRsvp = (context, viewer, eventId) =>
  runEventTransaction(context, viewer, eventId, async (tx, event) => {
    await endRsvp(tx, event, viewer.id, 'cancelled');
  });

export const removeAttendee = (context, viewer, eventId, userId) =>
  runEventTransaction(context, viewer, eventId, async (tx, event) => {
    requireOwner(viewer, event.hostId);
    requireScheduledEvent(event, tx.clock.now());
    const wasAttendee = await endRsvp(tx, event, userId, 'removed');
    if (!wasAttendee) throw createNotFoundError('attendee', userId);
    await notifyUsers(tx, event, [userId], { type: 'rsvp_removed' });
  });
