import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { createEventFixture, createTestEvent, getTestEvent } from '../../../test/eventFactories.js';
import {
  createTestPost,
  createTestReply,
  createTestUser,
  createTestUsers,
} from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import { createTestTarget, isListed } from '../../../test/moderationFactories.js';
import { createTestContact, createTestMembers } from '../../../test/peopleFactories.js';
import { createTestPlace, createTestReview, readPlace } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const blockUser = (blocker, blockedUser) =>
  requireSuccess(blocker.api.put(`/blocks/${blockedUser.id}`));

describe.each([
  ['the viewer', (viewer, author) => blockUser(viewer, author)],
  ['the author', (viewer, author) => blockUser(author, viewer)],
])('a block by %s', (_, createBlock) => {
  it.each(['post', 'reply', 'review', 'event', 'user'])(
    'removes a %s from its list',
    async (type) => {
      const [viewer, author] = await createTestMembers(server, 2);
      const target = await createTestTarget(server, author, type);
      expect(await isListed(viewer, target)).toBe(true);

      await createBlock(viewer, author);

      expect(await isListed(viewer, target)).toBe(false);
    },
  );

  it("ends the viewer's RSVP to the author's event and promotes the waitlist", async () => {
    const { event, host, attendees } = await createEventFixture(server, {
      capacity: 1,
      attendeeCount: 2,
    });

    await createBlock(attendees[0], host);

    expect(await getTestEvent(attendees[1], event)).toMatchObject({
      rsvpState: 'going',
      goingCount: 1,
      waitlistCount: 0,
    });
  });

  it("removes the author's notifications and link previews", async () => {
    const [viewer, author] = await createTestUsers(server, 2);
    const linkedPost = await createTestPost(author);
    const post = await createTestPost(viewer, { body: `guzhi://share/post/${linkedPost.id}` });
    await createTestReply(author, post);

    await createBlock(viewer, author);

    expect(await listAllItems(viewer, '/notifications')).toEqual([]);
    expect((await viewer.api.get(`/posts/${post.id}`)).body).toMatchObject({
      replyCount: 0,
      linkPreviews: [{ isAvailable: false }],
    });
  });

  it("removes the author's posts from search", async () => {
    const [viewer, author] = await createTestUsers(server, 2);
    await createTestPost(author, { body: 'dentist' });
    const searchPath = `/search?cityId=${viewer.cityId}&q=dentist&type=post`;
    expect(await listAllItems(viewer, searchPath)).toHaveLength(1);

    await createBlock(viewer, author);

    expect(await listAllItems(viewer, searchPath)).toEqual([]);
  });
});

describe('PUT /blocks/:userId', () => {
  it("keeps the blocked user's place and their share of its rating", async () => {
    const [blocker, blockedUser] = await createTestUsers(server, 2);
    const place = await createTestPlace(blockedUser);
    await createTestReview(blockedUser, place, { rating: 2 });

    await blockUser(blocker, blockedUser);

    expect(await readPlace(blocker, place)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it("keeps both RSVPs to a third member's event, and lists only one", async () => {
    const { event, path, attendees } = await createEventFixture(server, { attendeeCount: 2 });
    const [blocker, blockedUser] = attendees;

    await blockUser(blocker, blockedUser);

    expect((await getTestEvent(blocker, event)).goingCount).toBe(2);
    expect(await listAllItems(blocker, `${path}/attendees`)).toHaveLength(1);
  });

  it('leaves no RSVP when sign-ups and blocks are simultaneous', async () => {
    const [host, ...members] = await createTestUsers(server, 9);
    const event = await createTestEvent(server, host);

    await Promise.all(
      members.flatMap((member) => [
        member.api.put(`/events/${event.id}/rsvp`),
        blockUser(host, member),
      ]),
    );

    expect((await getTestEvent(host, event)).goingCount).toBe(0);
  });

  it('ends a contact exchange, which an unblock does not restore', async () => {
    const [blocker, blockedUser] = await createTestMembers(server, 2);
    await createTestContact(blocker, blockedUser);

    await blockUser(blocker, blockedUser);
    await blocker.api.delete(`/blocks/${blockedUser.id}`);

    expect(await listAllItems(blockedUser, '/contacts?state=accepted')).toEqual([]);
  });

  it('lists a repeated block once', async () => {
    const [blocker, blockedUser] = await createTestUsers(server, 2);

    await blockUser(blocker, blockedUser);
    await blockUser(blocker, blockedUser);

    expect(await listAllIds(blocker, '/blocks')).toEqual([blockedUser.id]);
  });

  it('does not tell the blocked user', async () => {
    const [blocker, blockedUser] = await createTestUsers(server, 2);

    await blockUser(blocker, blockedUser);

    expect(await listAllItems(blockedUser, '/blocks')).toEqual([]);
    expect(await listAllItems(blockedUser, '/notifications')).toEqual([]);
  });

  it('returns 204 for a user who has blocked the viewer', async () => {
    const [blocker, viewer] = await createTestUsers(server, 2);
    await blockUser(blocker, viewer);

    expect((await viewer.api.put(`/blocks/${blocker.id}`)).status).toBe(204);
  });

  it("returns 400 for the viewer's own id", async () => {
    const viewer = await createTestUser(server);

    expect((await viewer.api.put(`/blocks/${viewer.id}`)).status).toBe(400);
  });

  it('returns 404 for an unknown id', async () => {
    const viewer = await createTestUser(server);

    expect((await viewer.api.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('DELETE /blocks/:userId', () => {
  it("removes only the viewer's side of a mutual block", async () => {
    const [viewer, author] = await createTestUsers(server, 2);
    const target = await createTestTarget(server, author);
    await Promise.all([blockUser(viewer, author), blockUser(author, viewer)]);

    await viewer.api.delete(`/blocks/${author.id}`);
    expect(await isListed(viewer, target)).toBe(false);

    await author.api.delete(`/blocks/${viewer.id}`);
    expect(await isListed(viewer, target)).toBe(true);
  });
});
