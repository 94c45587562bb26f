import { describe, expect, it } from 'vitest';

import { createTestPost, createTestReply, createTestUsers } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const createThread = async () => {
  const [author, replier] = await createTestUsers(server, 2);
  return { author, replier, post: await createTestPost(author) };
};

const listReplies = (viewer, post) => listAllItems(viewer, `/posts/${post.id}/replies?limit=2`);
const getReplyCount = async (viewer, post) =>
  (await viewer.api.get(`/posts/${post.id}`)).body.replyCount;

describe('POST /posts/:id/replies', () => {
  it('attaches a reply to a nested reply to the same thread', async () => {
    const { author, replier, post } = await createThread();
    const topLevelReply = await createTestReply(replier, post);
    const childReply = await createTestReply(author, post, { parentId: topLevelReply.id });

    const reply = await createTestReply(replier, post, { parentId: childReply.id });

    expect(reply.parentId).toBe(topLevelReply.id);
  });

  it('returns 404 for a parentId of another post', async () => {
    const { author, post } = await createThread();
    const { id: parentId } = await createTestReply(author, await createTestPost(author));

    const { status } = await author.api.post(`/posts/${post.id}/replies`, { body: 'a', parentId });

    expect(status).toBe(404);
  });

  it('creates one reply for a repeated Idempotency-Key', async () => {
    const { replier, post } = await createThread();
    const sendReply = () =>
      replier.api.post(`/posts/${post.id}/replies`, { body: 'a' }, { 'Idempotency-Key': 'key' });

    await Promise.all([sendReply(), sendReply()]);

    expect(await listReplies(replier, post)).toHaveLength(1);
  });

  it('keeps replyCount exact for 20 simultaneous replies', async () => {
    const { author, post } = await createThread();
    const repliers = await createTestUsers(server, 20);

    await Promise.all(repliers.map((replier) => createTestReply(replier, post)));

    expect(await getReplyCount(author, post)).toBe(20);
  });
});

describe('GET /posts/:id/replies', () => {
  it('lists each top-level reply before its children, across pages', async () => {
    const { author, post } = await createThread();
    const { id: parentId } = await createTestReply(author, post, { body: '1' });
    await createTestReply(author, post, { body: '2' });
    await createTestReply(author, post, { body: '1.1', parentId });
    await createTestReply(author, post, { body: '1.2', parentId });

    const replies = await listReplies(author, post);

    expect(replies.map((reply) => reply.body)).toEqual(['1', '1.1', '1.2', '2']);
  });
});

describe('PATCH /replies/:id', () => {
  it('replaces the body and sets editedAt', async () => {
    const { replier, post } = await createThread();
    const reply = await createTestReply(replier, post);

    const { body } = await replier.api.patch(`/replies/${reply.id}`, { body: '更正' });

    expect(body).toEqual({ ...reply, body: '更正', editedAt: expect.any(String) });
  });

  it('leaves editedAt null when the body is unchanged', async () => {
    const { replier, post } = await createThread();
    const reply = await createTestReply(replier, post);

    const { body } = await replier.api.patch(`/replies/${reply.id}`, { body: reply.body });

    expect(body.editedAt).toBeNull();
  });
});

describe('DELETE /replies/:id', () => {
  it('removes a reply without children', async () => {
    const { replier, post } = await createThread();
    const reply = await createTestReply(replier, post);

    await replier.api.delete(`/replies/${reply.id}`);

    expect(await listReplies(replier, post)).toEqual([]);
  });

  it('leaves a placeholder for a reply with children', async () => {
    const { author, replier, post } = await createThread();
    const reply = await createTestReply(replier, post);
    const childReply = await createTestReply(author, post, { parentId: reply.id });

    await replier.api.delete(`/replies/${reply.id}`);

    expect(await listReplies(author, post)).toEqual([
      { ...reply, status: 'deleted', authorId: null, author: null, body: null },
      childReply,
    ]);
  });

  it('lowers replyCount once for simultaneous deletes', async () => {
    const { replier, post } = await createThread();
    await createTestReply(replier, post);
    const reply = await createTestReply(replier, post);

    await Promise.all([1, 2, 3].map(() => replier.api.delete(`/replies/${reply.id}`)));

    expect(await getReplyCount(replier, post)).toBe(1);
  });
});
