import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { and, eq } from 'drizzle-orm';
import moment from 'moment-timezone';

import { events } from '../src/db/tables/events.js';
import { notifications } from '../src/db/tables/notifications.js';
import { createTestUsers } from './factories.js';

/** 19:00 to 21:00 in Toronto, `dayCount` days after the test clock's date. */
export const buildLocalTimes = (server, dayCount) => {
  const day = moment.tz(server.clock.now(), 'America/Toronto').add(dayCount, 'days');
  const date = day.format('YYYY-MM-DD');
  return { startLocal: `${date}T19:00`, endLocal: `${date}T21:00` };
};

export const buildEventInput = (server, host, fields) => ({
  cityId: host.cityId,
  title: 'Test event',
  description: 'Test description',
  venue: '280 Spadina Ave',
  lat: 43.6527,
  lng: -79.3984,
  ...buildLocalTimes(server, 7),
  ...fields,
});

export const createTestEvent = (server, host, fields) =>
  requireSuccess(host.api.post('/events', buildEventInput(server, host, fields)));

export const createTestRsvp = (user, event) =>
  requireSuccess(user.api.put(`/events/${event.id}/rsvp`));

export const cancelTestRsvp = (user, event) =>
  requireSuccess(user.api.delete(`/events/${event.id}/rsvp`));

export const getTestEvent = (user, event) => requireSuccess(user.api.get(`/events/${event.id}`));

/** An event, its host, `attendees` who signed up in order, and a `viewer` who did not. */
export const createEventFixture = async (server, { attendeeCount = 0, ...fields } = {}) => {
  const [host, viewer, ...attendees] = await createTestUsers(server, attendeeCount + 2);
  const event = await createTestEvent(server, host, fields);
  for (const attendee of attendees) await createTestRsvp(attendee, event);
  return { event, path: `/events/${event.id}`, host, viewer, attendees };
};

export const hideTestEvent = ({ db }, event) =>
  db.update(events).set({ isHidden: true }).where(eq(events.id, event.id));

export const advanceClockTo = ({ clock }, timestamp, offsetMs = 0) =>
  clock.advanceTime(new Date(timestamp) - clock.now() + offsetMs);

/** The recipient of each of the event's notifications of that type, sorted. */
export const listNotifiedUserIds = async ({ db }, event, type) => {
  const rows = await db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.targetId, event.id), eq(notifications.type, type)));
  return rows.map((row) => row.userId).sort();
};

export const getSortedIds = (users) => users.map((user) => user.id).sort();
