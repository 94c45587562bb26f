import { MAX_PAGE_SIZE } from '@guzhi/contract/limits';
import { createApiClient, requireSuccess, signInByEmail } from '@guzhi/dev/apiClient.js';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { deleteTestAccount, exportTestAccount } from '../../../test/accountFactories.js';
import { findTablesWithText } from '../../../test/databaseScan.js';
import {
  advanceClockTo,
  createEventFixture,
  getSortedIds,
  getTestEvent,
  listNotifiedUserIds,
} from '../../../test/eventFactories.js';
import {
  createTestPost,
  createTestReply,
  createTestUser,
  createTestUsers,
} from '../../../test/factories.js';
import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import { createTestContactRequest, createTestMembers } from '../../../test/peopleFactories.js';
import { createTestPlace, createTestReview, readPlace } from '../../../test/placeFactories.js';
import { connectTestSocket, waitForSocketEvent } from '../../../test/sockets.js';
import { startTestServer } from '../../../test/testServer.js';
import { createSession } from '../auth/sessionService.js';

const { identityProviders, createIdToken } = await startTestIdentityProviders();
const server = await startTestServer({
  adapters: { identityProviders },
  env: { LOG_LEVEL: 'silent' },
});

const createAuthoredContent = async (text) => {
  const [author, viewer] = await createTestUsers(server, 2);
  const post = await createTestPost(author, { body: text, tags: ['test'] });
  const repliedPost = await createTestPost(viewer);
  await createTestReply(author, repliedPost, { body: text });
  const place = await createTestPlace(viewer);
  await createTestReview(viewer, place, { rating: 5 });
  await createTestReview(author, place, { rating: 1, text });
  return { author, viewer, post, repliedPost, place };
};

describe('DELETE /me', () => {
  it("ends the user's other sessions", async () => {
    const user = await createTestUser(server);
    const { token } = await createSession(server, user.id);

    await deleteTestAccount(user);

    expect((await createApiClient(server.baseUrl, token).get('/me')).status).toBe(401);
  });

  it("closes the sockets of the user's other sessions", async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, (await createSession(server, user.id)).token);
    const disconnection = waitForSocketEvent(socket, 'disconnect');

    await deleteTestAccount(user);

    expect(await disconnection).toBe('io server disconnect');
  });

  it.each(['', '?deleteContent=false'])(
    'keeps a post under a null name with the query "%s"',
    async (query) => {
      const { author, viewer, post } = await createAuthoredContent('Text that is kept');

      await deleteTestAccount(author, query);

      expect((await viewer.api.get(`/posts/${post.id}`)).body).toMatchObject({
        body: 'Text that is kept',
        author: { displayName: null, avatarUrl: null },
      });
    },
  );

  it("falls back to another review's photo for a place's cover", async () => {
    const [author, viewer] = await createTestUsers(server, 2);
    const place = await createTestPlace(viewer);
    const photo = await createTestImage(viewer);
    await createTestReview(viewer, place, { mediaIds: [photo.id] });
    await createTestReview(author, place, { mediaIds: [(await createTestImage(author)).id] });

    await deleteTestAccount(author);

    const { body } = await viewer.api.get(`/places?cityId=${viewer.cityId}`);
    expect(JSON.stringify(body.items)).toContain(photo.thumbUrl);
  });

  it('cancels an RSVP and promotes the first waitlisted member', async () => {
    const { event, attendees } = await createEventFixture(server, {
      attendeeCount: 3,
      capacity: 1,
    });

    await deleteTestAccount(attendees[0]);

    expect(await getTestEvent(attendees[1], event)).toMatchObject({
      rsvpState: 'going',
      goingCount: 1,
      waitlistCount: 1,
    });
  });

  it('cancels a hosted future event and notifies both lists', async () => {
    const { event, host, attendees } = await createEventFixture(server, {
      attendeeCount: 2,
      capacity: 1,
    });

    await deleteTestAccount(host);

    expect((await getTestEvent(attendees[0], event)).status).toBe('cancelled');
    expect(await listNotifiedUserIds(server, event, 'event_cancelled')).toEqual(
      getSortedIds(attendees),
    );
  });

  it('does not cancel a hosted event that has ended', async () => {
    const { event, host, viewer } = await createEventFixture(server);
    advanceClockTo(server, event.endAt, 1);

    await deleteTestAccount(host);

    expect((await getTestEvent(viewer, event)).status).toBe('ended');
  });

  it('lets the same e-mail address start a new account', async () => {
    const user = await createTestUser(server);
    await deleteTestAccount(user);

    const session = await signInByEmail({ ...server, email: user.email });

    expect(session.user).toMatchObject({ status: 'active', displayName: null });
    expect(session.user.id).not.toBe(user.id);
  });

  it('accepts an account that has not completed onboarding', async () => {
    const user = await createTestUser(server, { displayName: null, cityId: null });

    expect((await user.api.delete('/me')).status).toBe(204);
  });

  it('keeps the revocation queued for a retry when Apple refuses it', async () => {
    const credentials = { idToken: await createIdToken('apple'), authorizationCode: 'code' };
    const { token } = await requireSuccess(server.anonymousApi.post('/auth/apple', credentials));
    vi.spyOn(identityProviders.apple, 'revokeRefreshToken').mockRejectedValueOnce(new Error('503'));

    await deleteTestAccount({ api: createApiClient(server.baseUrl, token) });
    await server.runDueJobs();

    const { rows } = await server.db.execute(
      sql`select attempts from graphile_worker.jobs where task_identifier = 'revokeAppleToken'`,
    );
    expect(rows).toEqual([{ attempts: 1 }]);
  });
});

describe('DELETE /me?deleteContent=true', () => {
  it('leaves the text of posts, replies and reviews in no table', async () => {
    const { author } = await createAuthoredContent('这段文字应当随账号一起删除');

    await deleteTestAccount(author, '?deleteContent=true');

    expect(await findTablesWithText(server, ['这段文字应当'])).toEqual([]);
  });

  it('recomputes the rating of a reviewed place', async () => {
    const { author, viewer, place } = await createAuthoredContent('Test content');

    await deleteTestAccount(author, '?deleteContent=true');

    expect(await readPlace(viewer, place)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  it("lowers the replyCount of another user's post", async () => {
    const { author, viewer, repliedPost } = await createAuthoredContent('Test content');

    await deleteTestAccount(author, '?deleteContent=true');

    expect((await viewer.api.get(`/posts/${repliedPost.id}`)).body.replyCount).toBe(0);
  });
});

describe('GET /me/export', () => {
  it("holds the user's own posts in full, and no other user's", async () => {
    const text = '长'.repeat(1500);
    const { author } = await createAuthoredContent(text);

    expect((await exportTestAccount(author)).posts).toMatchObject([{ body: text }]);
  });

  it('does not reveal that a contact request was declined', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    const request = await createTestContactRequest(sender, recipient);

    await requireSuccess(recipient.api.post(`/contacts/${request.id}/decline`));

    expect((await exportTestAccount(sender)).contacts).toEqual([request]);
  });

  it('holds the contacts beyond the first page', async () => {
    const [recipient, ...senders] = await createTestMembers(server, MAX_PAGE_SIZE + 2);
    for (const sender of senders) await createTestContactRequest(sender, recipient);

    expect((await exportTestAccount(recipient)).contacts).toHaveLength(senders.length);
  });

  it('returns 429 for the sixth export in an hour', async () => {
    const user = await createTestUser(server);
    for (let index = 0; index < 5; index += 1) await exportTestAccount(user);

    expect((await user.api.get('/me/export')).status).toBe(429);
  });
});
