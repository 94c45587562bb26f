import { RATE_LIMITS } from '@guzhi/contract/limits';
import { describe, expect, it, vi } from 'vitest';

import {
  advanceClockTo,
  buildLocalTimes,
  cancelTestRsvp,
  createEventFixture,
  getSortedIds,
  hideTestEvent,
  listNotifiedUserIds,
} from '../../../test/eventFactories.js';
import { listAllItems } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { DAY_MS } from '../../time.js';
import { notifyAttendees } from './eventNotifications.js';

const server = await startTestServer();

/** `attendees[0]` is going and `attendees[1]` is waitlisted. */
const createFixture = () =>
  createEventFixture(server, { capacity: 1, attendeeCount: 2, ...buildLocalTimes(server, 3) });

const runJobsDayBefore = ({ startAt }) => {
  advanceClockTo(server, startAt, -DAY_MS);
  return server.runDueJobs();
};

it('sends event_cancelled once to both lists', async () => {
  const { event, path, host, attendees } = await createFixture();

  await host.api.post(`${path}/cancel`);
  await host.api.post(`${path}/cancel`);

  const userIds = await listNotifiedUserIds(server, event, 'event_cancelled');
  expect(userIds).toEqual(getSortedIds(attendees));
});

it('notifies 6 attendees with as many queries as 1', async () => {
  const countQueries = async (attendeeCount) => {
    const { event } = await createEventFixture(server, { attendeeCount });
    return runTransaction(server, async (tx) => {
      const querySpy = vi.spyOn(tx.db.$client, 'query');
      await notifyAttendees(tx, event, { type: 'event_changed' });
      const queryCount = querySpy.mock.calls.length;
      querySpy.mockRestore();
      return queryCount;
    });
  };

  const expectedCount = await countQueries(1);

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countQueries(6)).toBe(expectedCount);
});

describe('event_changed', () => {
  it.each([
    ['time', () => buildLocalTimes(server, 4)],
    ['venue', () => ({ venue: '5100 Yonge St' })],
    ['pin', () => ({ lat: 43.7 })],
  ])('goes to both lists when the %s changes', async (_, buildChanges) => {
    const { event, path, host, attendees } = await createFixture();

    await host.api.patch(path, buildChanges());

    const userIds = await listNotifiedUserIds(server, event, 'event_changed');
    expect(userIds).toEqual(getSortedIds(attendees));
  });

  it('is not sent when an edit repeats the time and venue', async () => {
    const { event, path, host } = await createFixture();

    await host.api.patch(path, { title: 'New', venue: event.venue, startLocal: event.startLocal });

    expect(await listNotifiedUserIds(server, event, 'event_changed')).toEqual([]);
  });

  it('is mailed no more often than the daily limit', async () => {
    const { limit } = RATE_LIMITS.eventChangeMails;
    const { path, host, attendees } = await createFixture();

    for (let index = 0; index <= limit; index += 1) {
      await host.api.patch(path, { venue: `Court ${index}` });
    }
    await server.runDueJobs();

    expect(server.mails.filter((mail) => mail.to === attendees[0].email)).toHaveLength(limit);
  });
});

describe('event_reminder', () => {
  it('goes to the going users a day before startAt', async () => {
    const { event, attendees } = await createFixture();

    await runJobsDayBefore(event);

    expect(await listNotifiedUserIds(server, event, 'event_reminder')).toEqual([attendees[0].id]);
  });

  it('goes to a user who was promoted before it', async () => {
    const { event, attendees } = await createFixture();
    await cancelTestRsvp(attendees[0], event);

    await runJobsDayBefore(event);

    expect(await listNotifiedUserIds(server, event, 'event_reminder')).toEqual([attendees[1].id]);
  });

  it('is not sent a day before the original start of a postponed event', async () => {
    const { event, path, host } = await createFixture();
    await host.api.patch(path, buildLocalTimes(server, 5));

    await runJobsDayBefore(event);

    expect(await listNotifiedUserIds(server, event, 'event_reminder')).toEqual([]);
  });

  it('is sent once, a day before the new start of a postponed event', async () => {
    const { event, path, host, attendees } = await createFixture();
    const { body: postponedEvent } = await host.api.patch(path, buildLocalTimes(server, 5));

    await runJobsDayBefore(postponedEvent);

    expect(await listNotifiedUserIds(server, event, 'event_reminder')).toEqual([attendees[0].id]);
  });

  it('is not sent for a cancelled event', async () => {
    const { event, path, host } = await createFixture();
    await host.api.post(`${path}/cancel`);

    await runJobsDayBefore(event);

    expect(await listNotifiedUserIds(server, event, 'event_reminder')).toEqual([]);
  });
});

describe('an announcement', () => {
  const sendAnnouncement = ({ host, path }, text = '改到 3 号场') =>
    host.api.post(`${path}/announcements`, { text });

  it("shows its text in an attendee's inbox", async () => {
    const fixture = await createEventFixture(server, { attendeeCount: 1 });

    await sendAnnouncement(fixture, 'Bring water');

    const items = await listAllItems(fixture.attendees[0], '/notifications');
    expect(items).toMatchObject([{ type: 'event_announcement', text: 'Bring water' }]);
  });

  it('notifies both lists', async () => {
    const fixture = await createFixture();

    await sendAnnouncement(fixture);

    const userIds = await listNotifiedUserIds(server, fixture.event, 'event_announcement');
    expect(userIds).toEqual(getSortedIds(fixture.attendees));
  });

  it('is listed newest first for a waitlisted user', async () => {
    const fixture = await createFixture();
    await sendAnnouncement(fixture, 'First');
    await sendAnnouncement(fixture, 'Second');

    const items = await listAllItems(fixture.attendees[1], `${fixture.path}/announcements`);

    expect(items).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
  });

  it('is not readable without an RSVP', async () => {
    const { path, viewer } = await createFixture();

    expect((await viewer.api.get(`${path}/announcements`)).status).toBe(403);
  });

  it('is refused on a hidden event', async () => {
    const fixture = await createFixture();
    await hideTestEvent(server, fixture.event);

    expect((await sendAnnouncement(fixture)).body.error.code).toBe('event_closed');
  });
});
