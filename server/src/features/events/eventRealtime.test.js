import { describe, expect, it } from 'vitest';

import {
  cancelTestRsvp,
  createEventFixture,
  createTestEvent,
  hideTestEvent,
} from '../../../test/eventFactories.js';
import { createTestBlock } from '../../../test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '../../../test/sockets.js';
import { startTestServer } from '../../../test/testServer.js';
import { MAX_EVENT_SUBSCRIPTIONS } from './eventRealtime.js';

const server = await startTestServer();

/** `attendees[0]` is going and `attendees[1]` is waitlisted. */
const createFixture = () => createEventFixture(server, { capacity: 1, attendeeCount: 2 });

const subscribeToEvent = (socket, event) =>
  socket.emitWithAck('event:subscribe', { eventId: event.id });

const connectSubscriber = async (user, event) => {
  const socket = await connectTestSocket(server, user.token);
  await subscribeToEvent(socket, event);
  return socket;
};

/** Returns the payloads of `messageName` that `action` causes. A later message marks the end. */
const collectPayloads = async (socket, messageName, action) => {
  const payloads = [];
  socket.on(messageName, (payload) => payloads.push(payload));
  await action();
  server.io.to(socket.id).emit('test:end');
  await waitForSocketEvent(socket, 'test:end');
  return payloads;
};

describe('event:subscribe', () => {
  it('acknowledges not_found for an event that the user may not see', async () => {
    const { event, host, viewer } = await createEventFixture(server);
    await createTestBlock(server, host, viewer);
    const socket = await connectTestSocket(server, viewer.token);

    expect(await subscribeToEvent(socket, event)).toEqual({ error: 'not_found' });
  });

  it.each([null, { eventId: 7 }])('acknowledges invalid_input for %j', async (payload) => {
    const { viewer } = await createEventFixture(server);
    const socket = await connectTestSocket(server, viewer.token);

    const result = await socket.emitWithAck('event:subscribe', payload);

    expect(result).toEqual({ error: 'invalid_input' });
  });
});

describe('rsvp:changed', () => {
  const collectRsvpChanges = (socket, { event, attendees }) =>
    collectPayloads(socket, 'rsvp:changed', () => cancelTestRsvp(attendees[0], event));

  it('gives a subscriber the new counts', async () => {
    const fixture = await createFixture();
    const socket = await connectSubscriber(fixture.viewer, fixture.event);

    expect(await collectRsvpChanges(socket, fixture)).toEqual([
      { eventId: fixture.event.id, going: 1, waitlist: 0 },
    ]);
  });

  it('still reaches the attendees of a hidden event', async () => {
    const fixture = await createFixture();
    const socket = await connectSubscriber(fixture.attendees[1], fixture.event);

    await hideTestEvent(server, fixture.event);

    expect(await collectRsvpChanges(socket, fixture)).toHaveLength(1);
  });

  it.each([
    ['a block', ({ host, viewer }) => createTestBlock(server, host, viewer)],
    ['the event is hidden', ({ event }) => hideTestEvent(server, event)],
    [
      'event:unsubscribe',
      ({ event }, socket) => socket.emitWithAck('event:unsubscribe', { eventId: event.id }),
    ],
  ])('stops after %s', async (_, endSubscription) => {
    const fixture = await createFixture();
    const socket = await connectSubscriber(fixture.viewer, fixture.event);

    await endSubscription(fixture, socket);

    expect(await collectRsvpChanges(socket, fixture)).toEqual([]);
  });

  it('stops for the oldest subscription beyond MAX_EVENT_SUBSCRIPTIONS', async () => {
    const fixture = await createFixture();
    const socket = await connectSubscriber(fixture.viewer, fixture.event);

    for (let index = 0; index < MAX_EVENT_SUBSCRIPTIONS; index += 1) {
      await subscribeToEvent(socket, await createTestEvent(server, fixture.viewer));
    }

    expect(await collectRsvpChanges(socket, fixture)).toEqual([]);
  });
});

it('sends rsvp:promoted to the promoted user without a subscription', async () => {
  const { event, attendees } = await createFixture();
  const socket = await connectTestSocket(server, attendees[1].token);

  const payloads = await collectPayloads(socket, 'rsvp:promoted', () =>
    cancelTestRsvp(attendees[0], event),
  );

  expect(payloads).toEqual([{ eventId: event.id }]);
});

it('sends event:cancelled to a waitlisted user without a subscription', async () => {
  const { event, path, host, attendees } = await createFixture();
  const socket = await connectTestSocket(server, attendees[1].token);

  const payloads = await collectPayloads(socket, 'event:cancelled', () =>
    host.api.post(`${path}/cancel`),
  );

  expect(payloads).toEqual([{ eventId: event.id }]);
});
