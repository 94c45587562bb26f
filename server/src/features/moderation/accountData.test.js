import { randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess, signInByEmail } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser, createTestUsers } from '../../../test/factories.js';
import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import { createTestImage, getFileStatus } from '../../../test/mediaFactories.js';
import {
  applyTestAction,
  createReportFixture,
  createTestModerator,
  createTestReports,
  createTestTarget,
  findQueueItem,
  isListed,
  sendAppeal,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { reports, suspendedIdentities } from '../../db/tables/moderation.js';
import { MINUTE_MS } from '../../time.js';

const { identityProviders, createIdToken } = await startTestIdentityProviders();
const server = await startTestServer({ adapters: { identityProviders } });
const moderator = await createTestModerator(server);

const toTestUser = ({ token, user }) => ({ ...user, api: createApiClient(server.baseUrl, token) });

const signInWithEmail = async (localPart) => {
  // One address gets one code a minute.
  server.clock.advanceTime(MINUTE_MS);
  return toTestUser(await signInByEmail({ ...server, email: `${localPart}@example.com` }));
};

const signInWithGoogle = async (sub) => {
  const idToken = await createIdToken('google', { sub });
  return toTestUser(await requireSuccess(server.anonymousApi.post('/auth/google', { idToken })));
};

const deleteAccount = (user) => requireSuccess(user.api.delete('/me'));

const applyUserAction = (user, action) =>
  applyTestAction(moderator, { type: 'user', id: user.id }, action);

describe.each([
  ['e-mail address', signInWithEmail],
  ['provider id', signInWithGoogle],
])('a new account with the %s of a deleted one', (_, signIn) => {
  const deleteSuspendedAccount = async () => {
    const identifier = randomUUID();
    const user = await signIn(identifier);
    await applyUserAction(user, 'suspend');
    await deleteAccount(user);
    return identifier;
  };

  it('starts active when that was not suspended', async () => {
    const identifier = randomUUID();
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

  it('is recognized by an HMAC alone', async () => {
    await server.db.delete(suspendedIdentities);

    await deleteSuspendedAccount();

    expect(await server.db.select().from(suspendedIdentities)).toEqual([
      { hmac: expect.stringMatching(/^[\w-]{43}$/) },
    ]);
  });
});

describe('DELETE /me', () => {
  it("erases the snapshot and note of a report on the user's profile", async () => {
    const [user, reporter] = await createTestUsers(server, 2);
    await createTestReports([reporter], { type: 'user', id: user.id }, { note: 'Test note' });

    await deleteAccount(user);

    expect(await server.db.select().from(reports)).toContainEqual(
      expect.objectContaining({
        targetId: user.id,
        snapshot: null,
        note: null,
        state: 'dismissed',
      }),
    );
  });

  it('deletes a photo that a report holds', async () => {
    const [author, reporter] = await createTestUsers(server, 2);
    const image = await createTestImage(author);
    const target = await createTestTarget(server, author, 'post', { mediaIds: [image.id] });
    await createTestReports([reporter], target);
    await author.api.delete(`/posts/${target.id}`);
    await server.runDueJobs();
    const [{ media }] = (await findQueueItem(moderator, target)).reportedVersions;

    await deleteAccount(author);
    await server.runDueJobs();

    expect(await getFileStatus(server, media[0].url)).toBe(404);
  });

  it("leaves the user's auto-hidden post hidden and in the queue", async () => {
    const { author, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters, target);

    await deleteAccount(author);

    expect(await findQueueItem(moderator, target)).toMatchObject({
      hiddenBy: 'reports',
      author: { displayName: null },
    });
  });

  it("removes the user's appeal from the queue", async () => {
    const user = await createTestUser(server);
    await applyUserAction(user, 'suspend');
    await requireSuccess(sendAppeal(user));

    await deleteAccount(user);

    expect(await findQueueItem(moderator, user)).toBeUndefined();
  });

  it("stops counting the user's reports toward a hide", async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters.slice(0, 1), target);
    await deleteAccount(reporters[0]);

    await createTestReports(reporters.slice(1), target);

    expect(await isListed(viewer, target)).toBe(true);
  });
});

describe('GET /me/export', () => {
  it("has the user's own blocks, reports and appeals", async () => {
    const [user, otherUser] = await createTestUsers(server, 2);
    await createTestReports([user], { type: 'user', id: otherUser.id }, { note: 'Test note' });
    await createTestBlock(server, user, otherUser);
    await createTestBlock(server, otherUser, user);
    await applyUserAction(user, 'suspend');
    await sendAppeal(user);

    expect((await user.api.get('/me/export')).body).toMatchObject({
      blocks: [{ blockedId: otherUser.id }],
      reports: [{ targetId: otherUser.id, note: 'Test note' }],
      moderationDecisions: [{ action: 'suspend', appeal: { text: 'Test appeal' } }],
    });
  });
});
