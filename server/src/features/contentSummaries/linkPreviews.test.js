import { randomUUID } from 'node:crypto';

import { buildShareUrl } from '@guzhi/contract/links';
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

const buildPostUrl = (id) => buildShareUrl(server.config.publicUrl, { type: 'post', id });

const createLinkTarget = async (fields = { title: '报税攻略' }) => {
  const [author, viewer] = await createTestUsers(server, 2);
  const { id } = await createTestPost(author, fields);
  return { author, viewer, id, url: buildPostUrl(id) };
};

describe('linkPreviews', () => {
  it.each([
    ['Chinese text', '很有用', ''],
    ['a query string', '?from=timeline', '?from=timeline'],
  ])('resolves an in-app link followed by %s', async (_, suffix, expectedUrlSuffix) => {
    const { viewer, id, url } = await createLinkTarget();

    const post = await createTestPost(viewer, { body: `请看${url}${suffix}` });

    expect(post.linkPreviews).toEqual([
      { url: url + expectedUrlSuffix, type: 'post', id, isAvailable: true, title: '报税攻略' },
    ]);
  });

  it('uses the body of an untitled post as its title', async () => {
    const { viewer, url } = await createLinkTarget({ body: '哪里能买到月饼？' });

    const post = await createTestPost(viewer, { body: url });

    expect(post.linkPreviews[0].title).toBe('哪里能买到月饼？');
  });

  it.each([
    ['deleted', ({ author, id }) => author.api.delete(`/posts/${id}`)],
    ['hidden', ({ id }) => runTransaction(server, (tx) => setPostStatus(tx, id, 'hidden'))],
    ['blocked', ({ author, viewer }) => createTestBlock(server, author, viewer)],
  ])('marks a %s target unavailable, without its title', async (_, removeTarget) => {
    const target = await createLinkTarget();
    await removeTarget(target);

    const post = await createTestPost(target.viewer, { body: target.url });

    expect(post.linkPreviews).toEqual([
      { url: target.url, type: 'post', id: target.id, isAvailable: false },
    ]);
  });

  it('gives no preview for an external link', async () => {
    const { viewer, id } = await createLinkTarget();

    const post = await createTestPost(viewer, { body: `https://other.example/share/post/${id}` });

    expect(post.linkPreviews).toEqual([]);
  });

  it('gives each reply the previews of its own links', async () => {
    const { viewer, id, url } = await createLinkTarget();
    for (const body of [url, 'No link', buildPostUrl(randomUUID())]) {
      await createTestReply(viewer, { id }, { body });
    }

    const replies = await listAllItems(viewer, `/posts/${id}/replies`);

    expect(replies.map((reply) => reply.linkPreviews)).toMatchObject([
      [{ isAvailable: true }],
      [],
      [{ isAvailable: false }],
    ]);
  });
});
