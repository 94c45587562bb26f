import { RATE_LIMITS } from '@guzhi/contract/limits';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
import {
  createEventFixture,
  createTestEvent,
  createTestRsvp,
  getTestEvent,
} from '@guzhi/server/test/eventFactories.js';
import { createTestUser, createTestUsers } from '@guzhi/server/test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';

const cluster = await createCluster();
const servers = await cluster.startServerPair();
const [server, otherServer] = servers;

const getAlternatingApi = (user, index) => servers[index % servers.length].getApi(user);

test('keeps concurrent RSVPs on two processes within the capacity', async () => {
  const [host, ...attendees] = await createTestUsers(server, 41);
  const event = await createTestEvent(server, host, { capacity: 5 });

  const responses = await Promise.all(
    attendees.map((user, index) => getAlternatingApi(user, index).put(`/events/${event.id}/rsvp`)),
  );

  expect(responses.filter(({ body }) => body.state === 'going')).toHaveLength(5);
  expect(await getTestEvent(host, event)).toMatchObject({ goingCount: 5, waitlistCount: 35 });
});

test('counts the writes on two processes toward one rate limit', async () => {
  const author = await createTestUser(server);
  const { limit } = RATE_LIMITS.posts;

  const responses = await Promise.all(
    Array.from({ length: limit + 4 }, (_, index) =>
      getAlternatingApi(author, index).post('/posts', { cityId: author.cityId, body: 'Test post' }),
    ),
  );

  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(limit).fill(201), ...Array(4).fill(429)]);
});

test('creates one post when two processes receive the same idempotency key', async () => {
  const author = await createTestUser(server);
  const body = { cityId: author.cityId, body: 'Test post' };

  const [post, repeatedPost] = await Promise.all(
    servers.map(({ getApi }) =>
      requireSuccess(getApi(author).post('/posts', body, { 'idempotency-key': 'key' })),
    ),
  );

  expect(repeatedPost.id).toBe(post.id);
});

test('delivers a socket event to a client of the other process', async () => {
  const { event, host, viewer } = await createEventFixture(server);
  const socket = await connectTestSocket(otherServer, host.token);
  const payload = waitForSocketEvent(socket, 'rsvp:changed');

  await createTestRsvp(viewer, event);

  expect(await payload).toEqual({ eventId: event.id, going: 1, waitlist: 0 });
});

test('returns 401 on the other process after a sign-out', async () => {
  const user = await createTestUser(server);
  await requireSuccess(otherServer.getApi(user).get('/me'));

  await requireSuccess(user.api.delete('/auth/session'));

  expect((await otherServer.getApi(user).get('/me')).status).toBe(401);
});

test("disconnects the session's socket on the other process at a sign-out", async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(otherServer, user.token);

  await requireSuccess(user.api.delete('/auth/session'));

  await expect.poll(() => socket.connected).toBe(false);
});

test('disconnects a socket whose session ends during its handshake', async () => {
  const user = await createTestUser(server);
  const existingSocket = await connectTestSocket(otherServer, user.token);
  // The acknowledgement follows the queries of this socket's own handshake.
  await existingSocket.emitWithAck('event:subscribe', { eventId: user.id });

  const sessionLookup = cluster.databaseProxy.holdResponse('select_sessions');
  const handshake = connectTestSocket(otherServer, user.token);
  const deliverSession = await sessionLookup;
  await requireSuccess(user.api.delete('/auth/session'));
  await expect.poll(() => existingSocket.connected).toBe(false);
  deliverSession();

  const socket = await handshake;
  await expect.poll(() => socket.connected).toBe(false);
});
