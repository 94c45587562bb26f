import { describe, expect, it } from 'vitest';

import {
  createTestBlock,
  createTestPost,
  createTestReply,
  createTestUsers,
} from '../../../test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '../../../test/sockets.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const getInbox = async (user) => (await user.api.get('/notifications')).body;

const createThread = async () => {
  const [author, replier, otherUser] = await createTestUsers(server, 3);
  return { author, replier, otherUser, post: await createTestPost(author, { title: '求牙医' }) };
};

describe('GET /notifications', () => {
  it("lists a reply to the viewer's post", async () => {
    const { author, replier, post } = await createThread();

    await createTestReply(replier, post, { body: '推荐王医生' });

    expect(await getInbox(author)).toMatchObject({
      unreadCount: 1,
      items: [
        {
          type: 'reply_created',
          targetType: 'post',
          targetId: post.id,
          title: '求牙医',
          text: '推荐王医生',
          actor: { id: replier.id },
          isRead: false,
        },
      ],
    });
  });

  it("lists a reply to the viewer's reply", async () => {
    const { replier, otherUser, post } = await createThread();
    const { id: parentId } = await createTestReply(replier, post);

    await createTestReply(otherUser, post, { parentId });

    expect((await getInbox(replier)).items).toMatchObject([{ actor: { id: otherUser.id } }]);
  });

  it('notifies once when the viewer wrote both the post and the parent reply', async () => {
    const { author, replier, post } = await createThread();
    const { id: parentId } = await createTestReply(author, post);

    await createTestReply(replier, post, { parentId });

    expect((await getInbox(author)).items).toHaveLength(1);
  });

  it.each([
    ['the reply is deleted', ({ replier }, reply) => replier.api.delete(`/replies/${reply.id}`)],
    ['the post is deleted', ({ author, post }) => author.api.delete(`/posts/${post.id}`)],
    ['the actor is blocked', ({ author, replier }) => createTestBlock(server, author, replier)],
  ])('omits a notification once %s', async (_, removeSource) => {
    const thread = await createThread();
    const reply = await createTestReply(thread.replier, thread.post);

    await removeSource(thread, reply);

    expect(await getInbox(thread.author)).toMatchObject({ items: [], unreadCount: 0 });
  });
});

describe('POST /notifications/read', () => {
  const createTwoNotifications = async () => {
    const { author, replier, post } = await createThread();
    await createTestReply(replier, post);
    await createTestReply(replier, post);
    return { author, replier, ids: (await getInbox(author)).items.map(({ id }) => id) };
  };

  it('marks all as read without a body', async () => {
    const { author } = await createTwoNotifications();

    await author.api.post('/notifications/read');

    expect((await getInbox(author)).unreadCount).toBe(0);
  });

  it('marks only the given ids', async () => {
    const { author, ids } = await createTwoNotifications();

    await author.api.post('/notifications/read', { ids: [ids[0]] });

    expect((await getInbox(author)).items.map(({ isRead }) => isRead)).toEqual([true, false]);
  });

  it("ignores another user's ids", async () => {
    const { author, replier, ids } = await createTwoNotifications();

    await replier.api.post('/notifications/read', { ids });

    expect((await getInbox(author)).unreadCount).toBe(2);
  });
});

describe('notification:created', () => {
  it.each([true, false])('carries the inbox item and isPushEnabled %s', async (isPushEnabled) => {
    const { author, replier, post } = await createThread();
    await author.api.patch('/me/notification-settings', { replies: { push: isPushEnabled } });
    const socket = await connectTestSocket(server, author.token);
    const socketEvent = waitForSocketEvent(socket, 'notification:created');

    await createTestReply(replier, post);

    expect(await socketEvent).toEqual({ ...(await getInbox(author)).items[0], isPushEnabled });
  });

  it('gives each recipient their own notification', async () => {
    const { author, replier, otherUser, post } = await createThread();
    const { id: parentId } = await createTestReply(replier, post);
    const recipients = [author, replier];
    const sockets = await Promise.all(
      recipients.map(({ token }) => connectTestSocket(server, token)),
    );
    const payloads = Promise.all(
      sockets.map((socket) => waitForSocketEvent(socket, 'notification:created')),
    );

    await createTestReply(otherUser, post, { parentId });

    const inboxes = await Promise.all(recipients.map(getInbox));
    expect(await payloads).toMatchObject(inboxes.map(({ items }) => items[0]));
  });
});

describe('PATCH /me/notification-settings', () => {
  it('keeps the switches that the request omits', async () => {
    const { author } = await createThread();
    await author.api.patch('/me/notification-settings', { replies: { push: false } });

    await author.api.patch('/me/notification-settings', { reminders: { email: false } });

    expect((await author.api.get('/me/notification-settings')).body).toMatchObject({
      replies: { push: false, email: true },
      reminders: { push: true, email: false },
    });
  });
});
