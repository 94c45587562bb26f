import { describe, expect, it } from 'vitest';

import {
  advanceClockTo,
  cancelTestRsvp,
  createEventFixture,
  createTestRsvp,
  getSortedIds,
  getTestEvent,
  listNotifiedUserIds,
} from '../../../test/eventFactories.js';
import { listAllIds } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const createFullEvent = (waitlistCount) =>
  createEventFixture(server, { capacity: 1, attendeeCount: 1 + waitlistCount });

describe('PUT /events/:id/rsvp', () => {
  it('returns going while capacity is free', async () => {
    const { event, viewer } = await createEventFixture(server, { capacity: 1 });

    expect(await createTestRsvp(viewer, event)).toEqual({ state: 'going', waitlistPosition: null });
  });

  it('returns the waitlist position on a full event', async () => {
    const { event, viewer } = await createFullEvent(1);

    expect(await createTestRsvp(viewer, event)).toEqual({ state: 'waitlist', waitlistPosition: 2 });
  });

  it('keeps the waitlist position when repeated', async () => {
    const { event, attendees } = await createFullEvent(2);

    expect((await createTestRsvp(attendees[1], event)).waitlistPosition).toBe(1);
  });

  it('puts a user who cancelled at the end of the waitlist', async () => {
    const { event, attendees } = await createFullEvent(2);

    await cancelTestRsvp(attendees[0], event);
    await createTestRsvp(attendees[0], event);

    expect((await getTestEvent(attendees[0], event)).waitlistPosition).toBe(2);
  });

  it('returns 403 for the host', async () => {
    const { host, path } = await createEventFixture(server);

    expect((await host.api.put(`${path}/rsvp`)).status).toBe(403);
  });

  it('returns event_closed after startAt', async () => {
    const { event, viewer, path } = await createEventFixture(server);

    advanceClockTo(server, event.startAt);

    expect((await viewer.api.put(`${path}/rsvp`)).body.error.code).toBe('event_closed');
  });

  it('returns event_closed for a cancelled event', async () => {
    const { host, viewer, path } = await createEventFixture(server);

    await host.api.post(`${path}/cancel`);

    expect((await viewer.api.put(`${path}/rsvp`)).body.error.code).toBe('event_closed');
  });
});

describe('DELETE /events/:id/rsvp', () => {
  it('promotes the earliest waitlisted user once, however often it is repeated', async () => {
    const { event, path, host, attendees } = await createFullEvent(2);

    await cancelTestRsvp(attendees[0], event);
    await cancelTestRsvp(attendees[0], event);

    expect(await listAllIds(host, `${path}/attendees`)).toEqual([attendees[1].id]);
    expect(await listNotifiedUserIds(server, event, 'rsvp_promoted')).toEqual([attendees[1].id]);
  });

  it('promotes nobody after startAt', async () => {
    const { event, host, attendees } = await createFullEvent(1);
    advanceClockTo(server, event.startAt);

    await cancelTestRsvp(attendees[0], event);

    expect(await getTestEvent(host, event)).toMatchObject({ goingCount: 0, waitlistCount: 1 });
  });

  it('promotes nobody on a cancelled event', async () => {
    const { event, path, host, attendees } = await createFullEvent(1);
    await host.api.post(`${path}/cancel`);

    await cancelTestRsvp(attendees[0], event);

    expect(await getTestEvent(host, event)).toMatchObject({ goingCount: 0, waitlistCount: 1 });
  });
});

describe('a capacity edit', () => {
  const createFixture = () => createEventFixture(server, { capacity: 2, attendeeCount: 5 });

  it('from 2 to 4 promotes and notifies the first 2 of 3 waitlisted users', async () => {
    const { event, path, host, attendees } = await createFixture();

    const { body } = await host.api.patch(path, { capacity: 4 });

    expect(body).toMatchObject({ goingCount: 4, waitlistCount: 1 });
    expect(await listNotifiedUserIds(server, event, 'rsvp_promoted')).toEqual(
      getSortedIds(attendees.slice(2, 4)),
    );
  });

  it('to null promotes the whole waitlist', async () => {
    const { path, host } = await createFixture();

    const { body } = await host.api.patch(path, { capacity: null });

    expect(body).toMatchObject({ goingCount: 5, waitlistCount: 0 });
  });

  it('returns 409 when capacity is below goingCount', async () => {
    const { path, host } = await createFixture();

    const { status, body } = await host.api.patch(path, { capacity: 1 });

    expect(status).toBe(409);
    expect(body).toMatchObject({ error: { code: 'capacity_below_going_count' }, goingCount: 2 });
  });
});

describe('GET /events/:id/attendees?state=waitlist', () => {
  it('pages through the waitlist in order for the host', async () => {
    const { path, host, attendees } = await createFullEvent(3);

    const userIds = await listAllIds(host, `${path}/attendees?state=waitlist&limit=2`);

    expect(userIds).toEqual(attendees.slice(1).map((attendee) => attendee.id));
  });

  it('returns 403 for an attendee', async () => {
    const { path, attendees } = await createFullEvent(1);

    expect((await attendees[1].api.get(`${path}/attendees?state=waitlist`)).status).toBe(403);
  });
});

describe('DELETE /events/:id/attendees/:userId', () => {
  const removeFirstAttendee = async () => {
    const fixture = await createFullEvent(1);
    await fixture.host.api.delete(`${fixture.path}/attendees/${fixture.attendees[0].id}`);
    return fixture;
  };

  it('promotes the next user', async () => {
    const { path, host, attendees } = await removeFirstAttendee();

    expect(await listAllIds(host, `${path}/attendees`)).toEqual([attendees[1].id]);
  });

  it('notifies the removed user', async () => {
    const { event, attendees } = await removeFirstAttendee();

    expect(await listNotifiedUserIds(server, event, 'rsvp_removed')).toEqual([attendees[0].id]);
  });

  it('refuses a new sign-up, also after the removed user cancels', async () => {
    const { event, path, attendees } = await removeFirstAttendee();
    await cancelTestRsvp(attendees[0], event);

    const { body } = await attendees[0].api.put(`${path}/rsvp`);

    expect(body.error.code).toBe('removed_from_event');
  });

  it('returns 409 after endAt', async () => {
    const { event, path, host, attendees } = await createFullEvent(0);

    advanceClockTo(server, event.endAt);

    expect((await host.api.delete(`${path}/attendees/${attendees[0].id}`)).status).toBe(409);
  });

  it('returns 404 for a user without an RSVP', async () => {
    const { path, host, viewer } = await createEventFixture(server);

    expect((await host.api.delete(`${path}/attendees/${viewer.id}`)).status).toBe(404);
  });
});
