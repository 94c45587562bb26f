import AsyncLock from 'async-lock';

import { runTransaction } from '../../db/transaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { lockEventRow, selectEventAccess } from './eventQueries.js';
import { getEventStatus } from './eventTimes.js';

const eventQueues = new AsyncLock({ maxPending: Infinity });

export const createEventClosedError = (event, reason) =>
  new ApiError('event_closed', `event ${event.id} is ${reason}`);

/** Throws a 409 when the event is cancelled or has ended. */
export const requireScheduledEvent = (event, now) => {
  const status = getEventStatus(event, now);
  if (status !== 'scheduled') throw createEventClosedError(event, status);
};

/** Returns `{hostId, rsvpState, waitlistPosition}`, or throws a 404 unless `viewer` may see it. */
export const requireEventAccess = async (db, viewer, eventId) => {
  const [access] = await selectEventAccess(db, { eventId, viewerId: viewer.id });
  if (!access) throw createNotFoundError('event', eventId);
  return access;
};

/**
 * Calls `callback(tx, event)` under the event's row lock. `event` is the row with the viewer's
 * `rsvpState` and `waitlistPosition`.
 *
 * The row lock is the guarantee across processes. The queue in front of it only keeps a burst for
 * one event from holding more than one pooled connection.
 */
export const runEventTransaction = (context, viewer, eventId, callback) =>
  eventQueues.acquire(eventId, () =>
    runTransaction(context, async (tx) => {
      const [event] = await lockEventRow(tx.db, { eventId });
      // A second statement, because the first one's snapshot predates its wait for the lock.
      const access = await requireEventAccess(tx.db, viewer, eventId);
      return callback(tx, { ...event, ...access });
    }),
  );
