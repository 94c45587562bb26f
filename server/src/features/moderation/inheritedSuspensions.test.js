import { randomUUID } from 'node:crypto';

import { createApiClient, requireSuccess, signInByEmail } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import {
  applyTestAction,
  createTestModerator,
  sendAppeal,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { suspendedIdentities } from '../../db/tables/moderation.js';
import { MINUTE_MS } from '../../time.js';

const { identityProviders, createIdToken } = await startTestIdentityProviders();
const server = await startTestServer({ adapters: { identityProviders } });
const moderator = await createTestModerator(server);

const toTestUser = ({ token, user }) => ({ ...user, api: createApiClient(server.baseUrl, token) });

const signInWithEmail = async (email) => {
  // One address gets one code a minute.
  server.clock.advanceTime(MINUTE_MS);
  return toTestUser(await signInByEmail({ ...server, email }));
};

const signInWithGoogle = async (sub) => {
  const idToken = await createIdToken('google', { sub });
  return toTestUser(await requireSuccess(server.anonymousApi.post('/auth/google', { idToken })));
};

const deleteAccount = (user) => requireSuccess(user.api.delete('/me'));

const applyUserAction = (user, action) =>
  applyTestAction(moderator, { type: 'user', id: user.id }, action);

const suspendAndDelete = async (user) => {
  await applyUserAction(user, 'suspend');
  await deleteAccount(user);
};

describe.each([
  ['e-mail address', signInWithEmail, () => `${randomUUID()}@example.com`],
  ['provider id', signInWithGoogle, randomUUID],
])('a new account with the %s of a deleted one', (_, signIn, createIdentifier) => {
  const deleteSuspendedAccount = async () => {
    const identifier = createIdentifier();
    await suspendAndDelete(await signIn(identifier));
    return identifier;
  };

  it('starts active when that was not suspended', async () => {
    const identifier = createIdentifier();
    await deleteAccount(await signIn(identifier));

    expect((await signIn(identifier)).status).toBe('active');
  });

  it('starts suspended when that was suspended', async () => {
    const newUser = await signIn(await deleteSuspendedAccount());

    expect(newUser.status).toBe('suspended');
    expect((await newUser.api.get('/me/suspension')).body.reason).toBe('previous_suspension');
  });

  it('can complete onboarding and appeal', async () => {
    const newUser = await signIn(await deleteSuspendedAccount());

    await requireSuccess(
      newUser.api.patch('/me', { displayName: 'New name', cityId: moderator.cityId }),
    );

    expect((await sendAppeal(newUser)).status).toBe(201);
  });

  it('stays active at the next sign-in once it is unsuspended', async () => {
    const identifier = await deleteSuspendedAccount();
    await applyUserAction(await signIn(identifier), 'unsuspend');

    expect((await signIn(identifier)).status).toBe('active');
  });

  it('starts active when an inherited suspension was lifted before the deletion', async () => {
    const identifier = await deleteSuspendedAccount();
    const secondUser = await signIn(identifier);
    await applyUserAction(secondUser, 'unsuspend');
    await deleteAccount(secondUser);

    expect((await signIn(identifier)).status).toBe('active');
  });

  it('is recognized by an HMAC alone', async () => {
    await server.db.delete(suspendedIdentities);

    await deleteSuspendedAccount();

    expect(await server.db.select().from(suspendedIdentities)).toEqual([
      { hmac: expect.stringMatching(/^[\w-]{43}$/) },
    ]);
  });
});

describe('after the deletion of a suspended account', () => {
  it.each([
    ['first@example.com', 'first+new@example.com', 'suspended'],
    ['second+old@example.com', 'second@example.com', 'suspended'],
    ['third.user@gmail.com', 't.hirduser+new@googlemail.com', 'suspended'],
    ['fourth.user@example.com', 'fourthuser@example.com', 'active'],
  ])('of %s, %s starts %s', async (deletedEmail, newEmail, expectedStatus) => {
    await suspendAndDelete(await signInWithEmail(deletedEmail));

    expect((await signInWithEmail(newEmail)).status).toBe(expectedStatus);
  });

  it('a second alias also starts suspended', async () => {
    await suspendAndDelete(await signInWithEmail('fifth@example.com'));
    await signInWithEmail('fifth+1@example.com');

    expect((await signInWithEmail('fifth+2@example.com')).status).toBe('suspended');
  });
});
