import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createEventFixture, createTestRsvp } from '@guzhi/server/test/eventFactories.js';
import { createTestPost, createTestUser } from '@guzhi/server/test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestMail, SERVICE_UNAVAILABLE } from './support/scenarios.js';

// An empty value selects the production default.
const cluster = await createCluster({ DATABASE_TIMEOUT_MS: '' });
const { databaseProxy, smtpProxy } = cluster;
let servers;
let server;
let otherServer;

beforeEach(async () => {
  servers = await cluster.startServerPair();
  [server, otherServer] = servers;
});

afterEach(async () => {
  await cluster.killProcesses();
  databaseProxy.restore();
});

const createReplyFixture = async () => {
  const author = await createTestUser(server);
  const post = await createTestPost(author);
  const path = `/posts/${post.id}/replies`;
  return {
    sendReply: ({ getApi }) =>
      getApi(author).post(path, { body: 'Test reply' }, { 'idempotency-key': 'key' }),
    listReplies: () => cluster.runQuery('select id from replies where post_id = $1', [post.id]),
    createOtherPost: () => createTestPost(author),
  };
};

const listStatuses = (path) =>
  Promise.all(servers.map(async ({ getApi }) => (await getApi().get(path)).status));

const restoreDatabase = async () => {
  databaseProxy.restore();
  await expect.poll(() => listStatuses('/health')).toEqual([200, 200]);
};

describe.each([
  ['drops', databaseProxy.dropConnections],
  ['hangs', databaseProxy.hangConnections],
])('when the database connection %s', (_, startOutage) => {
  test('returns 503 on both processes for more requests than a pool has connections', async () => {
    const user = await createTestUser(server);

    startOutage();
    const responses = await Promise.all(
      servers.flatMap(({ getApi }) => Array.from({ length: 25 }, () => getApi(user).get('/me'))),
    );

    expect(responses).toMatchObject(Array(50).fill(SERVICE_UNAVAILABLE));
  });

  test('serves a page that needs no database on both processes', async () => {
    startOutage();

    expect(await listStatuses('/legal/terms')).toEqual([200, 200]);
  });

  test('never commits a transaction that the outage interrupted', async () => {
    const { sendReply, listReplies, createOtherPost } = await createReplyFixture();
    databaseProxy.holdResponse('insert_replies').then(startOutage);

    expect(await sendReply(server)).toMatchObject(SERVICE_UNAVAILABLE);
    await restoreDatabase();
    await createOtherPost();

    expect(await listReplies()).toEqual([]);
  });

  test('returns the committed row to a retry on the other process after a lost COMMIT response', async () => {
    const { sendReply, listReplies } = await createReplyFixture();
    databaseProxy.holdResponse('commit').then(startOutage);

    expect(await sendReply(server)).toMatchObject(SERVICE_UNAVAILABLE);
    await restoreDatabase();
    const { id } = await requireSuccess(sendReply(otherServer));

    expect(await listReplies()).toEqual([{ id }]);
  });

  test('delivers events between the processes once both have forced a reconnection', async () => {
    // First, so that the outage cannot interrupt the session check that follows the handshake.
    const { token } = await createTestUser(server);
    const oldSockets = [
      await connectTestSocket(server, token),
      await connectTestSocket(otherServer, token),
    ];
    const { event, host, viewer } = await createEventFixture(server);

    startOutage();
    databaseProxy.restore();
    const reasons = await Promise.all(
      oldSockets.map((socket) => waitForSocketEvent(socket, 'disconnect')),
    );
    expect(reasons).toEqual(['transport close', 'transport close']);

    const payload = waitForSocketEvent(await connectTestSocket(server, host.token), 'rsvp:changed');
    await createTestRsvp({ api: otherServer.getApi(viewer) }, event);
    expect(await payload).toMatchObject({ eventId: event.id, going: 1 });
  });
});

test('finishes a job that the outage interrupted while two processes run jobs', async () => {
  await cluster.killProcesses();
  const jobServers = await cluster.startServerPair({ env: { JOB_CONCURRENCY: '1' } });
  const smtpResponse = smtpProxy.holdResponse('MAIL FROM');
  const recipient = await enqueueTestMail(jobServers[0]);
  await smtpResponse;

  databaseProxy.dropConnections();
  smtpProxy.dropConnections();
  await Promise.any(jobServers.map(({ waitForLogEntry }) => waitForLogEntry('job runner failed')));
  databaseProxy.restore();
  smtpProxy.restore();

  await expect.poll(() => cluster.listMails(recipient)).toHaveLength(1);
});
