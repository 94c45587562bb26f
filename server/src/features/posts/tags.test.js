import { describe, expect, it } from 'vitest';

import { createTestPost, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const listTags = (viewer, q = '') =>
  listAllItems(viewer, `/tags?cityId=${viewer.cityId}&limit=1&q=${q}`);

describe('tags', () => {
  it('keeps one tag for spellings that differ in width, case or script', async () => {
    const tags = ['ＵｏｆＴ', '＃uoft', ' #UofT ', '留學', '留学'];

    const post = await createTestPost(await createTestUser(server), { tags });

    expect(post.tags).toEqual(['uoft', '留學']);
  });

  it('filters the feed across Simplified and Traditional', async () => {
    const author = await createTestUser(server);
    const traditionalPost = await createTestPost(author, { tags: ['留學'] });
    const simplifiedPost = await createTestPost(author, { tags: ['留学'] });
    await createTestPost(author, { tags: ['租房'] });

    const postIds = await listAllIds(author, `/posts?cityId=${author.cityId}&tag=留学&limit=1`);

    expect(postIds).toEqual([simplifiedPost.id, traditionalPost.id]);
  });

  it('lists the most used tag first', async () => {
    const author = await createTestUser(server);
    await createTestPost(author, { tags: ['租房', '留学'] });
    await createTestPost(author, { tags: ['留學'] });

    expect(await listTags(author)).toEqual([
      { name: '留学', useCount: 2 },
      { name: '租房', useCount: 1 },
    ]);
  });

  it('suggests the tags that contain the query', async () => {
    const author = await createTestUser(server);
    await createTestPost(author, { tags: ['租房', '留学'] });

    expect(await listTags(author, '學')).toEqual([{ name: '留学', useCount: 1 }]);
  });

  it('updates useCount on an edit', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { tags: ['a', 'b'] });

    await author.api.patch(`/posts/${post.id}`, { tags: ['b', 'c'] });

    expect(await listTags(author)).toEqual([
      { name: 'c', useCount: 1 },
      { name: 'b', useCount: 1 },
    ]);
  });

  it('drops a tag when its last post is deleted', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { tags: ['a'] });

    await author.api.delete(`/posts/${post.id}`);

    expect(await listTags(author)).toEqual([]);
  });

  it('counts exactly when simultaneous posts list the same tags in opposite orders', async () => {
    const authors = await createTestUsers(server, 20);

    await Promise.all(
      authors.map((author, index) =>
        createTestPost(author, { tags: index % 2 ? ['a', 'b'] : ['b', 'a'] }),
      ),
    );

    expect((await listTags(authors[0])).map((tag) => tag.useCount)).toEqual([20, 20]);
  });
});
