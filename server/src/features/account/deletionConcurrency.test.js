import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { findTablesWithText } from '../../../test/databaseScan.js';
import { createTestUser } from '../../../test/factories.js';
import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import { drawImage, uploadFile } from '../../../test/mediaFactories.js';
import { sendOverlappingRequests } from '../../../test/overlappingRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { termsAcceptances } from '../../db/tables/legal.js';
import { lockUser } from '../users/userQueries.js';

const { identityProviders, createIdToken } = await startTestIdentityProviders();
const server = await startTestServer({ adapters: { identityProviders } });

// The deletion reaches `terms_acceptances` last, so this lock pauses it just before its commit.
const sendDuringDeletion = async (user, sendRequest) => {
  const lockAcceptances = (db) =>
    db.select().from(termsAcceptances).where(eq(termsAcceptances.userId, user.id)).for('update');
  const sendDeletion = () => requireSuccess(user.api.delete('/me'));
  const [, response] = await sendOverlappingRequests(server, lockAcceptances, [
    sendDeletion,
    sendRequest,
  ]);
  return response;
};

describe('a request that is authorized while the deletion is uncommitted', () => {
  it.each([
    ['PATCH /me', 401, (user) => user.api.patch('/me', { displayName: 'New name' })],
    ['POST /posts', 401, (user) => user.api.post('/posts', { cityId: user.cityId, body: 'Text' })],
    ['POST /media', 401, async (user) => uploadFile(user, await drawImage().jpeg().toBuffer())],
    ['DELETE /me', 204, (user) => user.api.delete('/me')],
    ['DELETE /auth/session', 204, (user) => user.api.delete('/auth/session')],
  ])('%s returns %i', async (_, expectedStatus, sendRequest) => {
    const user = await createTestUser(server);

    const response = await sendDuringDeletion(user, () => sendRequest(user));

    expect(response.status).toBe(expectedStatus);
  });

  it('POST /auth/apple creates a new account', async () => {
    const user = await createTestUser(server);
    const idToken = await createIdToken('apple', { email: user.email, email_verified: true });
    const signIn = () => requireSuccess(server.anonymousApi.post('/auth/apple', { idToken }));
    await signIn();

    const session = await sendDuringDeletion(user, signIn);

    expect(session.user.id).not.toBe(user.id);
  });
});

describe('a write whose transaction began before the deletion', () => {
  it('commits first, and is erased', async () => {
    const user = await createTestUser(server);
    const school = randomUUID();

    const responses = await sendOverlappingRequests(server, (db) => lockUser(db, user.id), [
      () => user.api.patch('/me', { school }),
      () => user.api.delete('/me'),
    ]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 204 }]);
    expect(await findTablesWithText(server, [school])).toEqual([]);
  });
});
