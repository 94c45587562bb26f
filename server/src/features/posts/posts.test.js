import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createTestPost,
  createTestReply,
  createTestUser,
  createTestUsers,
} from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';
import { posts } from '../../db/tables/posts.js';

const server = await startTestServer();

const sendPost = (author, fields, headers) =>
  author.api.post('/posts', { cityId: author.cityId, body: '求推荐牙医', ...fields }, headers);

describe('POST /posts', () => {
  it('accepts null for each optional field', async () => {
    const fields = { title: null, tags: null, mediaIds: null, placeId: null };

    const post = await createTestPost(await createTestUser(server), fields);

    expect(post).toMatchObject({ title: null, tags: [], media: [], placeId: null });
  });

  it('returns 201 and the post with its text as typed', async () => {
    const author = await createTestUser(server, { displayName: '小梅' });

    const { status, body } = await sendPost(author, { title: 'Ｇ２路考', body: '請問\n哪裡考？' });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      title: 'Ｇ２路考',
      body: '請問\n哪裡考？',
      author: { id: author.id, displayName: '小梅', avatarUrl: null },
      replyCount: 0,
    });
  });

  it.each([
    ['only spaces', ' \u3000 ', { code: 'required' }],
    ['U+0000', 'a\u0000b', { code: 'invalid_characters' }],
    ['5001 graphemes', '字'.repeat(5001), { code: 'too_long', limit: 5000 }],
  ])('returns a field error for a body with %s', async (_, text, expectedError) => {
    const { status, body } = await sendPost(await createTestUser(server), { body: text });

    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ body: expectedError });
  });

  it.each(['cityId', 'placeId'])('returns a field error for an unknown %s', async (field) => {
    const { body } = await sendPost(await createTestUser(server), { [field]: randomUUID() });

    expect(body.error.fields).toEqual({ [field]: { code: 'invalid' } });
  });

  it('creates one post for simultaneous requests with one Idempotency-Key', async () => {
    const author = await createTestUser(server);
    const headers = { 'Idempotency-Key': 'draft-1' };

    const responses = await Promise.all([1, 2, 3].map(() => sendPost(author, {}, headers)));

    const [postId, ...otherIds] = await listAllIds(author, `/posts?cityId=${author.cityId}`);
    expect(otherIds).toEqual([]);
    expect(responses.map(({ body }) => body.id)).toEqual([postId, postId, postId]);
  });

  it('scopes an Idempotency-Key to its user', async () => {
    const authors = await createTestUsers(server, 2);
    const headers = { 'Idempotency-Key': 'draft-1' };

    const responses = await Promise.all(authors.map((author) => sendPost(author, {}, headers)));

    expect(responses.map(({ body }) => body.authorId)).toEqual(authors.map(({ id }) => id));
  });

  it('accepts an Idempotency-Key again after a refused attempt', async () => {
    const author = await createTestUser(server);
    const headers = { 'Idempotency-Key': 'draft-1' };
    await sendPost(author, { placeId: randomUUID() }, headers);

    expect((await sendPost(author, {}, headers)).status).toBe(201);
  });
});

describe('PATCH /posts/:id', () => {
  it('changes only the given fields', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { title: '标题', tags: ['租房'] });

    const { body } = await author.api.patch(`/posts/${post.id}`, { body: '新内容' });

    expect(body).toEqual({ ...post, body: '新内容', editedAt: expect.any(String) });
  });

  it('leaves editedAt null when the content is unchanged', async () => {
    const author = await createTestUser(server);
    const fields = { title: '标题', body: '内容', tags: ['租房'], mediaIds: [], placeId: null };
    const post = await createTestPost(author, fields);

    const { body } = await author.api.patch(`/posts/${post.id}`, fields);

    expect(body.editedAt).toBeNull();
  });

  it('clears the title when it is blank', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { title: '标题' });

    const { body } = await author.api.patch(`/posts/${post.id}`, { title: ' ' });

    expect(body.title).toBeNull();
  });

  it('sets isResolved without setting editedAt', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);

    const { body } = await author.api.patch(`/posts/${post.id}`, { isResolved: true });

    expect(body).toMatchObject({ isResolved: true, editedAt: null });
  });

  it('pins a reply', async () => {
    const [author, replier] = await createTestUsers(server, 2);
    const post = await createTestPost(author);
    const reply = await createTestReply(replier, post);

    const { body } = await author.api.patch(`/posts/${post.id}`, { pinnedReplyId: reply.id });

    expect(body.pinnedReply).toEqual(reply);
  });

  it('omits a pinned reply once it is deleted', async () => {
    const [author, replier] = await createTestUsers(server, 2);
    const post = await createTestPost(author);
    const reply = await createTestReply(replier, post);
    await author.api.patch(`/posts/${post.id}`, { pinnedReplyId: reply.id });

    await replier.api.delete(`/replies/${reply.id}`);

    expect((await author.api.get(`/posts/${post.id}`)).body.pinnedReply).toBeNull();
  });

  it('refuses to pin a reply of another post', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);
    const reply = await createTestReply(author, await createTestPost(author));

    const { body } = await author.api.patch(`/posts/${post.id}`, { pinnedReplyId: reply.id });

    expect(body.error.fields).toEqual({ pinnedReplyId: { code: 'invalid' } });
  });
});

describe('DELETE /posts/:id', () => {
  it('makes the post return 404, to its author too', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);

    await author.api.delete(`/posts/${post.id}`);

    expect((await author.api.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it('erases the stored text', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, {
      title: 'secret',
      body: 'secret',
      tags: ['secret'],
    });

    await author.api.delete(`/posts/${post.id}`);

    const rows = await server.db.select().from(posts).where(eq(posts.id, post.id));
    expect(JSON.stringify(rows)).not.toContain('secret');
  });
});
