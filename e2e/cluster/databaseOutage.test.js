import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createEventFixture, createTestRsvp } from '@guzhi/server/test/eventFactories.js';
import { createTestPost, createTestUser } from '@guzhi/server/test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { SERVICE_UNAVAILABLE } from './support/scenarios.js';

// An empty value selects the production default.
const cluster = await createCluster({ DATABASE_TIMEOUT_MS: '' });
const { databaseProxy } = cluster;
let server;

beforeEach(async () => {
  server = await cluster.startServer();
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
    sendReply: () => author.api.post(path, { body: 'Test reply' }, { 'idempotency-key': 'key' }),
    listReplies: () => cluster.runQuery('select id from replies where post_id = $1', [post.id]),
    createOtherPost: () => createTestPost(author),
  };
};

const restoreDatabase = async () => {
  databaseProxy.restore();
  await expect.poll(() => server.getApi().get('/health')).toMatchObject({ status: 200 });
};

describe.each([
  ['drops', databaseProxy.dropConnections],
  ['hangs', databaseProxy.hangConnections],
])('when the database connection %s', (_, startOutage) => {
  test('returns 503 for more concurrent requests than the pool has connections', async () => {
    const user = await createTestUser(server);

    startOutage();
    const responses = await Promise.all(Array.from({ length: 50 }, () => user.api.get('/me')));

    expect(responses).toMatchObject(Array(50).fill(SERVICE_UNAVAILABLE));
  });

  test('never commits a transaction that the outage interrupted', async () => {
    const { sendReply, listReplies, createOtherPost } = await createReplyFixture();
    databaseProxy.holdResponse('insert_replies').then(startOutage);

    expect(await sendReply()).toMatchObject(SERVICE_UNAVAILABLE);
    await restoreDatabase();
    await createOtherPost();

    expect(await listReplies()).toEqual([]);
  });

  test('returns the committed row to a retry after a lost COMMIT response', async () => {
    const { sendReply, listReplies } = await createReplyFixture();
    databaseProxy.holdResponse('commit').then(startOutage);

    expect(await sendReply()).toMatchObject(SERVICE_UNAVAILABLE);
    await restoreDatabase();
    const { id } = await requireSuccess(sendReply());

    expect(await listReplies()).toEqual([{ id }]);
  });

  test("receives another process's events once it has forced a reconnection", async () => {
    // First, so that the outage cannot interrupt the session check that follows the handshake.
    const oldSocket = await connectTestSocket(server, (await createTestUser(server)).token);
    const { event, host, viewer } = await createEventFixture(server);

    startOutage();
    databaseProxy.restore();
    expect(await waitForSocketEvent(oldSocket, 'disconnect')).toBe('transport close');

    const payload = waitForSocketEvent(await connectTestSocket(server, host.token), 'rsvp:changed');
    const otherServer = await cluster.startServer();
    await createTestRsvp({ api: otherServer.getApi(viewer) }, event);
    expect(await payload).toMatchObject({ eventId: event.id, going: 1 });
  });
});
