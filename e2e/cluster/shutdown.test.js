import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';

import { createEventFixture, createTestRsvp } from '@guzhi/server/test/eventFactories.js';
import { createTestUser } from '@guzhi/server/test/factories.js';
import { drawImage, getFileStatus } from '@guzhi/server/test/mediaFactories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestMail, MULTIPART_SUFFIX, startUpload } from './support/scenarios.js';

const cluster = await createCluster({ JOB_CONCURRENCY: '2' });
let server;
let otherServer;

beforeEach(async () => {
  [server, otherServer] = await cluster.startServerPair();
});

afterEach(cluster.killProcesses);

/** Sends SIGTERM while an RSVP waits for its first query. Resolves when the process has exited. */
const terminateDuringRsvp = async (attendee, event) => {
  const sessionLookup = cluster.databaseProxy.holdResponse('select_sessions');
  const response = createTestRsvp(attendee, event);
  server.waitForLogEntry('shutting down').then(await sessionLookup);
  const [rsvp, exitCode] = await Promise.all([response, server.kill('SIGTERM')]);
  return { rsvp, exitCode };
};

test('finishes a request in flight', async () => {
  const { event, viewer } = await createEventFixture(server);

  const result = await terminateDuringRsvp(viewer, event);

  expect(result).toMatchObject({ rsvp: { state: 'going' }, exitCode: 0 });
});

test('publishes the socket events of a request in flight', async () => {
  const { event, host, viewer } = await createEventFixture(server);
  const socket = await connectTestSocket(otherServer, host.token);
  await socket.emitWithAck('event:subscribe', { eventId: event.id });
  const payload = waitForSocketEvent(socket, 'rsvp:changed');

  await terminateDuringRsvp(viewer, event);

  expect(await payload).toMatchObject({ eventId: event.id, going: 1 });
});

test('finishes an upload whose body is still arriving, and the other process serves it', async () => {
  const bytes = await drawImage().jpeg().toBuffer();
  const request = await startUpload(server, await createTestUser(server), bytes);
  await expect.poll(() => readdir(cluster.env.TMPDIR)).toHaveLength(1);
  server.waitForLogEntry('shutting down').then(() => request.end(MULTIPART_SUFFIX));

  const [[response]] = await Promise.all([once(request, 'response'), server.kill('SIGTERM')]);

  expect(await getFileStatus(otherServer, (await json(response)).url)).toBe(200);
});

test('leaves the other process serving requests and running jobs', async () => {
  await server.kill('SIGTERM');

  const recipient = await enqueueTestMail(otherServer);

  await expect.poll(() => cluster.listMails(recipient)).toHaveLength(1);
});

test('exits while clients keep sending requests on keep-alive connections', async () => {
  const sendRequestsUntilRefused = async () => {
    for (;;) await server.getApi().get('/health');
  };
  const clients = Promise.allSettled(Array.from({ length: 8 }, sendRequestsUntilRefused));
  await server.waitForLogEntry('request');

  expect(await server.kill('SIGTERM')).toBe(0);
  await clients;
});

test('closes a socket with a reason after which the app reconnects', async () => {
  const socket = await connectTestSocket(server, (await createTestUser(server)).token);
  const reason = waitForSocketEvent(socket, 'disconnect');

  await server.kill('SIGTERM');

  expect(await reason).toBe('transport close');
});

test('exits while a WebSocket client ignores the closing handshake', async () => {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': randomBytes(16).toString('base64'),
  };
  await once(get(`${server.baseUrl}/socket.io/?EIO=4&transport=websocket`, { headers }), 'upgrade');

  expect(await server.kill('SIGTERM')).toBe(0);
});

test('writes its last log line before it exits', async () => {
  const entry = server.waitForLogEntry('shutting down');

  await server.kill('SIGTERM');

  expect(await entry).toMatchObject({ signal: 'SIGTERM' });
});

test('exits when the reader of its log has gone', async () => {
  server.closeLogPipe();

  expect(await server.kill('SIGTERM')).toBe(0);
});
