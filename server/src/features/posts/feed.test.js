import { describe, expect, it } from 'vitest';

import { createTestPost, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { posts } from '../../db/tables/posts.js';

const server = await startTestServer();

const getFeed = (viewer, query = '') => viewer.api.get(`/posts?cityId=${viewer.cityId}&${query}`);
const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const insertSimultaneousPosts = async ({ id: authorId, cityId }, postCount) => {
  const row = { authorId, cityId, body: 'a', bodyPreview: 'a', createdAt: server.clock.now() };
  const rows = await server.db.insert(posts).values(Array(postCount).fill(row)).returning();
  return rows.map((post) => post.id);
};

describe('GET /posts', () => {
  it("lists one city's posts, newest first", async () => {
    const author = await createTestUser(server);
    const olderPost = await createTestPost(author);
    const newerPost = await createTestPost(author);
    await createTestPost(await createTestUser(server));

    const postIds = await listAllIds(author, `/posts?cityId=${author.cityId}`);

    expect(postIds).toEqual([newerPost.id, olderPost.id]);
  });

  it("lists one author's posts", async () => {
    const [author, viewer] = await createTestUsers(server, 2);
    const post = await createTestPost(author);
    await createTestPost(viewer);

    expect(await listAllIds(viewer, `/posts?authorId=${author.id}`)).toEqual([post.id]);
  });

  it('returns each of 45 posts with equal createdAt once, while new posts arrive', async () => {
    const author = await createTestUser(server);
    const expectedIds = await insertSimultaneousPosts(author, 45);

    const receivedIds = [];
    let cursor = '';
    do {
      const { body } = await getFeed(author, `cursor=${cursor}`);
      receivedIds.push(...body.items.map((post) => post.id));
      cursor = body.nextCursor;
      await createTestPost(author);
    } while (cursor);

    expect(receivedIds.sort()).toEqual(expectedIds.sort());
  });

  it('returns bodyPreview instead of body', async () => {
    const author = await createTestUser(server);
    await createTestPost(author, { body: '字'.repeat(5000) });

    const [card] = (await getFeed(author)).body.items;

    expect([card.body, card.bodyPreview]).toEqual([undefined, `${'字'.repeat(60)}…`]);
  });

  it('keeps 20 cards with a photo, a 40-character title and 5 tags under 20 KB', async () => {
    const author = await createTestUser(server);
    await author.api.patch('/me', { avatarId: (await createTestImage(author)).id });
    const fields = {
      title: '题'.repeat(40),
      body: '字'.repeat(5000),
      tags: ['租房信息', '北约克', '留学生活', '新移民', '二手转让'],
    };
    for (let index = 0; index < 21; index += 1) {
      await createTestPost(author, { ...fields, mediaIds: [(await createTestImage(author)).id] });
    }

    const { body } = await getFeed(author);

    expect(body.items).toHaveLength(20);
    expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(20_000);
  });

  it('keeps one line of bodyPreview beside a photo and a 100-character title', async () => {
    const author = await createTestUser(server);
    const mediaIds = [(await createTestImage(author)).id];
    await createTestPost(author, { title: '题'.repeat(100), body: '字'.repeat(5000), mediaIds });

    const [card] = (await getFeed(author)).body.items;

    expect(card.bodyPreview).toBe(`${'字'.repeat(15)}…`);
  });

  it.each([
    'not-a-cursor',
    encodeCursor(['2027-02-30T00:00:00.000Z', '3f0c2c1e-7b0a-4d5e-9a41-0c6f1d2e3a4b']),
    encodeCursor(['2027-01-01T00:00:00.000Z', 'not-a-uuid']),
  ])('returns invalid_cursor for %s', async (cursor) => {
    const { body } = await getFeed(await createTestUser(server), `cursor=${cursor}`);

    expect(body.error.code).toBe('invalid_cursor');
  });

  it('returns a field error for a limit over 50', async () => {
    const { body } = await getFeed(await createTestUser(server), 'limit=51');

    expect(body.error.fields).toEqual({ limit: { code: 'too_big', limit: 50 } });
  });
});
