import { ACTIVE_RSVP_STATES } from '@guzhi/contract/events';

import { createNotifications } from '../notifications/createNotifications.js';
import { listAttendeeIds } from './rsvpQueries.js';

export const notifyUsers = (tx, event, userIds, notification) =>
  createNotifications(tx, { ...notification, userIds, targetType: 'event', targetId: event.id });

/** Notifies the going and the waitlisted users in the host's name, and returns their ids. */
export const notifyAttendees = async (tx, event, notification) => {
  const attendeeIds = await listAttendeeIds(tx.db, event.id, ACTIVE_RSVP_STATES);
  await notifyUsers(tx, event, attendeeIds, { ...notification, actorId: event.hostId });
  return attendeeIds;
};
