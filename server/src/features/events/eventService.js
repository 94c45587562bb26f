import { ApiError, requireOwner } from '../../http/ApiError.js';
import { findCity, requireCity } from '../cities/cityQueries.js';
import { createOnce } from '../idempotency/createOnce.js';
import { attachImage } from '../media/mediaAttachments.js';
import { consumeRateLimit, recordUsage } from '../rateLimits/rateLimitService.js';
import { indexContent } from '../searchIndex/searchIndex.js';
import { requireScheduledEvent, runEventTransaction } from './eventAccess.js';
import { notifyAttendees } from './eventNotifications.js';
import { insertEvent, updateEventRow } from './eventQueries.js';
import { emitEventCancelled } from './eventRealtime.js';
import { scheduleEventReminder } from './eventReminders.js';
import { deriveInstants, requireFutureInstant } from './eventTimes.js';
import { getEvent } from './eventViews.js';
import { promoteWaitlistedUsers } from './rsvpService.js';

const TIME_AND_VENUE_FIELDS = ['startLocal', 'endLocal', 'venue', 'lat', 'lng'];

export const createEvent = async (context, viewer, { coverId, ...fields }, idempotencyKey) => {
  const request = { userId: viewer.id, resourceType: 'event', idempotencyKey };
  const eventId = await createOnce(context, request, async (tx, id) => {
    await consumeRateLimit(tx, 'events', viewer.id);
    const createdAt = tx.clock.now();
    const { timeZone } = await requireCity(tx.db, fields.cityId);
    const instants = deriveInstants(fields, timeZone);
    requireFutureInstant('startLocal', instants.startAt, createdAt);

    const values = { ...fields, ...instants, id, hostId: viewer.id, createdAt };
    await scheduleEventReminder(tx, await insertEvent(tx.db, values));
    await indexContent(tx.db, 'event', id);
    await attachImage(tx, viewer, { type: 'event', id }, coverId);
  });
  return getEvent(context, viewer, eventId);
};

/** Validates the edited event as a whole, and returns its `startAt` and `endAt`. */
const validateEdit = async (tx, event, editedEvent) => {
  const now = tx.clock.now();
  requireScheduledEvent(event, now);

  const { capacity, goingCount, startLocal, endLocal } = editedEvent;
  if (capacity !== null && capacity < goingCount) {
    throw new ApiError(
      'capacity_below_going_count',
      `capacity (${capacity}) must be >= goingCount (${goingCount})`,
      { extraBody: { goingCount } },
    );
  }

  const { timeZone } = await findCity(tx.db, event.cityId);
  const instants = deriveInstants(editedEvent, timeZone);
  if (startLocal !== event.startLocal) requireFutureInstant('startLocal', instants.startAt, now);
  if (endLocal !== event.endLocal) requireFutureInstant('endLocal', instants.endAt, now);
  return instants;
};

const notifyAttendeesOfChange = async (tx, event) => {
  // An edit that mails nobody does not count toward the limit.
  if (event.goingCount + event.waitlistCount === 0) return;
  const { isExceeded } = await recordUsage(tx, 'eventChangeMails', event.id);
  await notifyAttendees(tx, event, { type: 'event_changed', shouldSendMail: !isExceeded });
};

export const updateEvent = async (context, viewer, eventId, { coverId, ...fields }) => {
  await runEventTransaction(context, viewer, eventId, async (tx, event) => {
    requireOwner(viewer, event.hostId);
    const instants = await validateEdit(tx, event, { ...event, ...fields });
    const changes = { ...fields, ...instants, editedAt: tx.clock.now() };
    const editedEvent = await updateEventRow(tx.db, eventId, changes);
    await indexContent(tx.db, 'event', eventId);
    await attachImage(tx, viewer, { type: 'event', id: eventId }, coverId);

    const isChanged = (fieldName) => editedEvent[fieldName] !== event[fieldName];
    if (isChanged('startLocal')) await scheduleEventReminder(tx, editedEvent);
    if (TIME_AND_VENUE_FIELDS.some(isChanged)) await notifyAttendeesOfChange(tx, editedEvent);
    await promoteWaitlistedUsers(tx, editedEvent);
  });
  return getEvent(context, viewer, eventId);
};

/** Cancels a scheduled event and tells its attendees. The caller holds the event's row lock. */
export const markEventCancelled = async (tx, event) => {
  await updateEventRow(tx.db, event.id, { status: 'cancelled' });
  const attendeeIds = await notifyAttendees(tx, event, { type: 'event_cancelled' });
  await emitEventCancelled(tx, event, attendeeIds);
};

export const cancelEvent = async (context, viewer, eventId) => {
  await runEventTransaction(context, viewer, eventId, async (tx, event) => {
    requireOwner(viewer, event.hostId);
    if (event.status === 'cancelled') return;
    requireScheduledEvent(event, tx.clock.now());
    await markEventCancelled(tx, event);
  });
  return getEvent(context, viewer, eventId);
};
