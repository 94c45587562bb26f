import { describe, expect, it } from 'vitest';

import {
  createTestBlock,
  createTestPost,
  createTestReply,
  createTestUsers,
} from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { setPostStatus } from '../posts/postService.js';

const server = await startTestServer();

const listFeed = (viewer) => listAllItems(viewer, `/posts?cityId=${viewer.cityId}`);

describe.each([
  ['the viewer blocks the author', (viewer, author) => createTestBlock(server, viewer, author)],
  ['the author blocks the viewer', (viewer, author) => createTestBlock(server, author, viewer)],
])('when %s', (_, createBlock) => {
  const createBlockedPair = async () => {
    const [viewer, author, otherUser] = await createTestUsers(server, 3);
    await createBlock(viewer, author);
    return { viewer, author, otherUser };
  };

  it.each(['/posts?', '/posts?tag=a&', '/tags?'])('omits the post from %s', async (path) => {
    const { viewer, author } = await createBlockedPair();

    await createTestPost(author, { tags: ['a'] });

    expect(await listAllItems(viewer, `${path}cityId=${viewer.cityId}`)).toEqual([]);
  });

  it("keeps the post in another user's feed", async () => {
    const { author, otherUser } = await createBlockedPair();

    await createTestPost(author);

    expect(await listFeed(otherUser)).toHaveLength(1);
  });

  it("omits the author's reply from replyCount and from the list alike", async () => {
    const { viewer, author, otherUser } = await createBlockedPair();
    const post = await createTestPost(otherUser);

    for (const replier of [viewer, author, otherUser]) await createTestReply(replier, post);

    expect(await listFeed(viewer)).toMatchObject([{ replyCount: 2 }]);
    expect(await listAllItems(viewer, `/posts/${post.id}/replies`)).toHaveLength(2);
  });

  it("shows the author's reply as a deleted placeholder when it has children", async () => {
    const { viewer, author, otherUser } = await createBlockedPair();
    const post = await createTestPost(otherUser);
    const { id: parentId } = await createTestReply(author, post);
    await createTestReply(otherUser, post, { parentId });

    const [placeholder] = await listAllItems(viewer, `/posts/${post.id}/replies`);

    expect(placeholder).toMatchObject({ status: 'deleted', author: null, body: null });
  });

  it("returns 404 for a reply to the author's reply", async () => {
    const { viewer, author, otherUser } = await createBlockedPair();
    const post = await createTestPost(otherUser);
    const { id: parentId } = await createTestReply(author, post);

    const { status } = await viewer.api.post(`/posts/${post.id}/replies`, { body: 'a', parentId });

    expect(status).toBe(404);
  });
});

describe('a hidden post', () => {
  const createHiddenPost = async () => {
    const [author, viewer] = await createTestUsers(server, 2);
    const post = await createTestPost(author);
    await runTransaction(server, (tx) => setPostStatus(tx, post.id, 'hidden'));
    return { author, viewer, post };
  };

  it("is omitted from another user's feed", async () => {
    const { viewer } = await createHiddenPost();

    expect(await listFeed(viewer)).toEqual([]);
  });

  it("stays in its author's feed with status hidden", async () => {
    const { author } = await createHiddenPost();

    expect(await listFeed(author)).toMatchObject([{ status: 'hidden' }]);
  });

  it('stays hidden after an edit', async () => {
    const { author, post } = await createHiddenPost();

    const { body } = await author.api.patch(`/posts/${post.id}`, { body: 'Edited' });

    expect(body.status).toBe('hidden');
  });
});
