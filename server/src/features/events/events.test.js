import { describe, expect, it } from 'vitest';

import {
  advanceClockTo,
  buildEventInput,
  buildLocalTimes,
  cancelTestRsvp,
  createEventFixture,
  createTestEvent,
  createTestRsvp,
  getTestEvent,
} from '../../../test/eventFactories.js';
import { createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const sendEvent = (host, fields, headers) =>
  host.api.post('/events', buildEventInput(server, host, fields), headers);

describe('POST /events', () => {
  it('returns 201 and an event in which the host is not counted', async () => {
    const host = await createTestUser(server);

    const { status, body } = await sendEvent(host, { title: '周六羽毛球', capacity: 8 });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      title: '周六羽毛球',
      hostId: host.id,
      timeZone: 'America/Toronto',
      status: 'scheduled',
      capacity: 8,
      goingCount: 0,
      waitlistCount: 0,
      rsvpState: null,
    });
  });

  it.each([
    ['２０', 20],
    [' 20 ', 20],
    ['', null],
    [undefined, null],
  ])('stores capacity %j as %j', async (capacity, expectedCapacity) => {
    const { body } = await sendEvent(await createTestUser(server), { capacity });

    expect(body.capacity).toBe(expectedCapacity);
  });

  it.each([
    [0, { code: 'too_small', limit: 1 }],
    [501, { code: 'too_big', limit: 500 }],
    ['2.5', { code: 'not_integer' }],
    ['1e2', { code: 'invalid' }],
  ])('returns a field error for capacity %j', async (capacity, expectedError) => {
    const { body } = await sendEvent(await createTestUser(server), { capacity });

    expect(body.error.fields).toEqual({ capacity: expectedError });
  });

  it('creates one event for a repeated Idempotency-Key', async () => {
    const host = await createTestUser(server);
    const headers = { 'idempotency-key': 'draft-1' };

    const [response] = await Promise.all([1, 2].map(() => sendEvent(host, {}, headers)));

    expect(await listAllIds(host, `/events?cityId=${host.cityId}`)).toEqual([response.body.id]);
  });

  it('attaches the cover', async () => {
    const host = await createTestUser(server);
    const cover = await createTestImage(host);

    const { body } = await sendEvent(host, { coverId: cover.id });

    expect(body).toMatchObject({ cover, coverUrl: cover.url });
  });
});

describe('PATCH /events/:id', () => {
  it('keeps the fields that the request omits', async () => {
    const host = await createTestUser(server);
    const cover = await createTestImage(host);
    const event = await createTestEvent(server, host, { capacity: 5, coverId: cover.id });

    const { body } = await host.api.patch(`/events/${event.id}`, { title: 'New title' });

    expect(body).toEqual({ ...event, title: 'New title' });
  });

  it('returns 409 for a cancelled event', async () => {
    const { host, path } = await createEventFixture(server);
    await host.api.post(`${path}/cancel`);

    const { body } = await host.api.patch(path, { title: 'New title' });

    expect(body.error.code).toBe('event_closed');
  });

  it('accepts an edit of an event in progress that repeats its past start', async () => {
    const { event, host, path } = await createEventFixture(server);
    advanceClockTo(server, event.startAt);

    const { status } = await host.api.patch(path, { startLocal: event.startLocal, venue: 'Gym' });

    expect(status).toBe(200);
  });
});

describe('an event whose endAt has passed', () => {
  it('has status ended', async () => {
    const { event, viewer } = await createEventFixture(server);

    advanceClockTo(server, event.endAt);

    expect((await getTestEvent(viewer, event)).status).toBe('ended');
  });

  it('cannot be cancelled', async () => {
    const { event, host, path } = await createEventFixture(server);

    advanceClockTo(server, event.endAt);

    expect((await host.api.post(`${path}/cancel`)).body.error.code).toBe('event_closed');
  });

  it('moves from the going list to the ended list', async () => {
    const { event, host } = await createEventFixture(server);

    advanceClockTo(server, event.endAt);

    expect(await listAllIds(host, '/events?going=true')).toEqual([]);
    expect(await listAllIds(host, '/events?going=true&ended=true')).toEqual([event.id]);
  });
});

describe('GET /events', () => {
  it("pages through the city's events by startAt", async () => {
    const host = await createTestUser(server);
    const lastEvent = await createTestEvent(server, host, buildLocalTimes(server, 9));
    const firstEvent = await createTestEvent(server, host, buildLocalTimes(server, 2));
    const middleEvent = await createTestEvent(server, host, buildLocalTimes(server, 5));

    const eventIds = await listAllIds(host, `/events?cityId=${host.cityId}&limit=2`);

    expect(eventIds).toEqual([firstEvent.id, middleEvent.id, lastEvent.id]);
  });

  it('omits cancelled and started events', async () => {
    const { host, path } = await createEventFixture(server);
    const startedEvent = await createTestEvent(server, host, buildLocalTimes(server, 1));

    await host.api.post(`${path}/cancel`);
    advanceClockTo(server, startedEvent.startAt);

    expect(await listAllIds(host, `/events?cityId=${host.cityId}`)).toEqual([]);
  });

  it('lists waitlisted, cancelled and hosted events for going=true', async () => {
    const [host, viewer, attendee] = await createTestUsers(server, 3);
    const fullEvent = await createTestEvent(server, host, { capacity: 1 });
    const cancelledEvent = await createTestEvent(server, host, buildLocalTimes(server, 8));
    const hostedEvent = await createTestEvent(server, viewer, buildLocalTimes(server, 9));
    await createTestRsvp(attendee, fullEvent);
    await createTestRsvp(viewer, fullEvent);
    await createTestRsvp(viewer, cancelledEvent);
    await host.api.post(`/events/${cancelledEvent.id}/cancel`);

    const events = await listAllItems(viewer, `/events?cityId=${viewer.cityId}&going=true`);

    expect(events).toMatchObject([
      { id: fullEvent.id, rsvpState: 'waitlist', waitlistPosition: 1 },
      { id: cancelledEvent.id, status: 'cancelled' },
      { id: hostedEvent.id, hostId: viewer.id },
    ]);
  });

  it('omits an event with a cancelled RSVP for going=true', async () => {
    const { event, attendees } = await createEventFixture(server, { attendeeCount: 1 });

    await cancelTestRsvp(attendees[0], event);

    expect(await listAllIds(attendees[0], '/events?going=true')).toEqual([]);
  });
});

it('lists upcoming events on Home', async () => {
  const { event, viewer } = await createEventFixture(server);

  const { body } = await viewer.api.get(`/cities/${viewer.cityId}/home`);

  expect(body.events).toMatchObject([{ id: event.id }]);
});
