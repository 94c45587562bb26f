import { createApiClient } from '@guzhi/dev/apiClient.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestUser, createTestUsers } from '../../../test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '../../../test/sockets.js';
import { startTestServer } from '../../../test/testServer.js';
import { sessions } from '../../db/tables/auth.js';
import { DAY_MS } from '../../time.js';
import { createSession, deleteExpiredCredentials } from './sessionService.js';

const server = await startTestServer();

const openSecondSession = async (user) =>
  createApiClient(server.baseUrl, (await createSession(server, user.id)).token);

describe('sessions', () => {
  it('stores no token in plain text', async () => {
    const { token } = await createTestUser(server);

    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  it('gives each of several simultaneous requests its own viewer', async () => {
    const users = await createTestUsers(server, 5);

    const responses = await Promise.all(users.map((user) => user.api.get('/me')));

    expect(responses.map(({ body }) => body.id)).toEqual(users.map(({ id }) => id));
  });

  it('returns 401 after 90 idle days', async () => {
    const user = await createTestUser(server);

    server.clock.advanceTime(90 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('restarts the idle timeout on use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(89 * DAY_MS);
    await user.api.get('/me');

    server.clock.advanceTime(89 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  it('deletes expired sessions in the clean-up task', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(90 * DAY_MS);

    await deleteExpiredCredentials(server);

    expect(await server.db.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
  });

  it('refuses a socket handshake with an unknown token', async () => {
    await expect(connectTestSocket(server, 'unknown')).rejects.toThrow('unauthenticated');
  });
});

describe('DELETE /auth/session', () => {
  it('ends only that session', async () => {
    const user = await createTestUser(server);
    const secondApi = await openSecondSession(user);

    await user.api.delete('/auth/session');

    expect((await user.api.get('/me')).status).toBe(401);
    expect((await secondApi.get('/me')).status).toBe(200);
  });

  it("closes that session's sockets", async () => {
    const user = await createTestUser(server);
    const disconnection = waitForSocketEvent(
      await connectTestSocket(server, user.token),
      'disconnect',
    );

    await user.api.delete('/auth/session');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('clears pushToken', async () => {
    const user = await createTestUser(server, { pushToken: 'device-token' });
    const secondApi = await openSecondSession(user);

    await user.api.delete('/auth/session');

    expect((await secondApi.get('/me')).body.pushToken).toBeNull();
  });
});
