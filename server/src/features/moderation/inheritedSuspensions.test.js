import { randomUUID } from 'node:crypto';

import { createApiClient, requireSuccess, signInByEmail } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import {
  applyTestAction,
  createTestModerator,
  sendAppeal,
} from '../../../test/moderationFactories.js';
import { sendOverlappingRequests } from '../../../test/overlappingRequests.js';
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

const signInWithGoogle = async (sub, email) => {
  const idToken = await createIdToken('google', { sub, email, email_verified: true });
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

describe.each([
  ['suspended', (user) => applyUserAction(user, 'suspend')],
  ['suspended and deleted', suspendAndDelete],
])('after an account is %s', (_, suspendUser) => {
  /** Resolves to the unique prefix of the account's address. */
  const createSuspendedAccount = async (emailSuffix) => {
    const prefix = randomUUID();
    await suspendUser(await signInWithEmail(`${prefix}${emailSuffix}`));
    return prefix;
  };

  it.each([
    ['user@example.com', 'user+new@example.com', 'suspended'],
    ['user+old@example.com', 'user@example.com', 'suspended'],
    ['test.user@gmail.com', 't.estuser+new@googlemail.com', 'suspended'],
    ['test.user@example.com', 'testuser@example.com', 'active'],
  ])('with %s, %s starts %s', async (suspendedEmail, newEmail, expectedStatus) => {
    const prefix = await createSuspendedAccount(suspendedEmail);

    expect((await signInWithEmail(`${prefix}${newEmail}`)).status).toBe(expectedStatus);
  });

  it('a second alias also starts suspended', async () => {
    const prefix = await createSuspendedAccount('@example.com');
    await signInWithEmail(`${prefix}+1@example.com`);

    expect((await signInWithEmail(`${prefix}+2@example.com`)).status).toBe('suspended');
  });

  it('an alias that a provider verified starts suspended', async () => {
    const prefix = await createSuspendedAccount('+old@gmail.com');

    expect((await signInWithGoogle(randomUUID(), `${prefix}@gmail.com`)).status).toBe('suspended');
  });
});

describe('the accounts of one mailbox', () => {
  const createMailbox = () => {
    const localPart = randomUUID();
    return { signInWithTag: (tag) => signInWithEmail(`${localPart}+${tag}@example.com`) };
  };

  const createSuspendedPair = async () => {
    const { signInWithTag } = createMailbox();
    const firstUser = await signInWithTag('first');
    await applyUserAction(firstUser, 'suspend');
    return { signInWithTag, firstUser, secondUser: await signInWithTag('second') };
  };

  it('start suspended while one of them is still suspended', async () => {
    const { signInWithTag, secondUser } = await createSuspendedPair();

    await applyUserAction(secondUser, 'unsuspend');

    expect((await signInWithTag('third')).status).toBe('suspended');
  });

  it('stay active once unsuspended, although another is still suspended', async () => {
    const { signInWithTag, secondUser } = await createSuspendedPair();

    await applyUserAction(secondUser, 'unsuspend');

    expect((await signInWithTag('second')).status).toBe('active');
  });

  it('start active after all of them are unsuspended concurrently', async () => {
    const { signInWithTag, firstUser, secondUser } = await createSuspendedPair();

    await sendOverlappingRequests(
      server,
      (db) => db.select().from(suspendedIdentities).for('update'),
      [firstUser, secondUser].map((user) => () => applyUserAction(user, 'unsuspend')),
    );

    expect((await signInWithTag('third')).status).toBe('active');
  });

  it('stay active when they completed onboarding before the suspension', async () => {
    const { signInWithTag } = createMailbox();
    const { api } = await signInWithTag('first');
    await requireSuccess(api.patch('/me', { displayName: 'Test user', cityId: moderator.cityId }));

    await applyUserAction(await signInWithTag('second'), 'suspend');

    expect((await signInWithTag('first')).status).toBe('active');
  });

  it('are suspended at onboarding when they signed in before the suspension', async () => {
    const { signInWithTag } = createMailbox();
    const { api } = await signInWithTag('first');
    await applyUserAction(await signInWithTag('second'), 'suspend');

    const { body } = await api.patch('/me', { displayName: 'Test user', cityId: moderator.cityId });

    expect(body.status).toBe('suspended');
  });

  it('start suspended after one of them inherits a suspension by its provider id', async () => {
    const subject = randomUUID();
    await suspendAndDelete(await signInWithGoogle(subject));

    await signInWithGoogle(subject, 'inherited@gmail.com');

    expect((await signInWithEmail('inherited+new@gmail.com')).status).toBe('suspended');
  });
});
