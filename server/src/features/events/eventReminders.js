import { runTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { notifyUsers } from './eventNotifications.js';
import { lockEventRow } from './eventQueries.js';
import { isEventUpcoming } from './eventTimes.js';
import { listAttendeeIds } from './rsvpQueries.js';

/** A start less than a day away gets no reminder; a job for an earlier start then does nothing. */
export const scheduleEventReminder = async (tx, event) => {
  const runAt = addMilliseconds(event.startAt, -DAY_MS);
  if (runAt <= tx.clock.now()) return;
  const payload = { eventId: event.id, startLocal: event.startLocal };
  const jobKey = `event-reminder:${event.id}`;
  await enqueueJob(tx.db, 'sendEventReminder', payload, { runAt, jobKey });
};

export const sendEventReminder = (context, { eventId, startLocal }) =>
  runTransaction(context, async (tx) => {
    const [event] = await lockEventRow(tx.db, { eventId });
    const isRescheduled = event.startLocal !== startLocal;
    if (isRescheduled || event.isHidden || !isEventUpcoming(event, tx.clock.now())) return;

    const userIds = await listAttendeeIds(tx.db, eventId, ['going']);
    await notifyUsers(tx, event, userIds, { type: 'event_reminder' });
  });
