import { describe, expect, it } from 'vitest';

import { createTestPost, createTestReply, createTestUsers } from '../../../test/factories.js';
import {
  applyTestAction,
  createTestModerator,
  createTestTarget,
  findQueueItem,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);
const [author, viewer] = await createTestUsers(server, 2);

describe('scam warnings', () => {
  it.each([
    ['title', { title: '私人換匯' }],
    ['body', { body: '私人換匯' }],
    ['tags', { tags: ['換匯'] }],
  ])('marks a post with a phrase in its %s and leaves it visible', async (_, fields) => {
    const post = await createTestPost(author, fields);

    expect((await viewer.api.get(`/posts/${post.id}`)).body).toMatchObject({
      hasScamWarning: true,
      status: 'visible',
    });
  });

  it('queues a reply with its phrases', async () => {
    const reply = await createTestReply(author, await createTestPost(viewer), {
      body: '代写、刷单',
    });

    expect(reply.hasScamWarning).toBe(true);
    expect(await findQueueItem(moderator, reply)).toMatchObject({
      targetType: 'reply',
      hiddenBy: null,
      scamPhrases: ['代写', '刷单'],
    });
  });

  it('checks an edited reply', async () => {
    const reply = await createTestReply(author, await createTestPost(viewer));

    const { body } = await author.api.patch(`/replies/${reply.id}`, { body: '请先付押金' });

    expect(body.hasScamWarning).toBe(true);
  });

  it('removes the warning and the queue item when an edit removes the phrase', async () => {
    const post = await createTestPost(author, { body: '换汇' });

    const { body } = await author.api.patch(`/posts/${post.id}`, { body: '去银行了' });

    expect(body.hasScamWarning).toBe(false);
    expect(await findQueueItem(moderator, post)).toBeUndefined();
  });

  it('removes the queue item of a deleted post', async () => {
    const post = await createTestPost(author, { body: '换汇' });

    await author.api.delete(`/posts/${post.id}`);

    expect(await findQueueItem(moderator, post)).toBeUndefined();
  });

  it('keeps the warning after a dismissal', async () => {
    const target = await createTestTarget(server, author, 'post', { body: '小心换汇骗局' });

    await applyTestAction(moderator, target, 'dismiss');

    expect(await findQueueItem(moderator, target)).toBeUndefined();
    expect((await viewer.api.get(`/posts/${target.id}`)).body.hasScamWarning).toBe(true);
  });
});
