import { describe, expect, it } from 'vitest';

import {
  createTestArticle,
  createTestEditor,
  patchArticle,
} from '../../../test/articleFactories.js';
import { createTestEvent, hideTestEvent } from '../../../test/eventFactories.js';
import {
  createTestBlock,
  createTestPost,
  createTestReply,
  createTestUsers,
} from '../../../test/factories.js';
import {
  createTestPlace,
  createTestReview,
  setTestPlaceStatus,
  setTestReviewStatus,
} from '../../../test/placeFactories.js';
import { listSearchIds, listSearchResults } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { setPostStatus } from '../posts/postService.js';
import { setReplyStatus } from '../posts/replyService.js';

const server = await startTestServer();

const TEXT = '北约克有说普通话的牙医';
const EDITED_TEXT = '北约克有说普通话的律师';

const SOURCES = {
  post: {
    type: 'post',
    create: (author) => createTestPost(author, { body: TEXT }),
    edit: (author, { id }) => author.api.patch(`/posts/${id}`, { body: EDITED_TEXT }),
    setStatus: ({ id }, status) => runTransaction(server, (tx) => setPostStatus(tx, id, status)),
  },
  reply: {
    type: 'post',
    create: async (author, viewer) =>
      createTestReply(author, await createTestPost(viewer), { body: TEXT }),
    edit: (author, { id }) => author.api.patch(`/replies/${id}`, { body: EDITED_TEXT }),
    setStatus: ({ id }, status) => runTransaction(server, (tx) => setReplyStatus(tx, id, status)),
  },
  place: {
    type: 'place',
    create: (author) => createTestPlace(author, { nameZh: TEXT }),
    edit: (author, { id }) => author.api.patch(`/places/${id}`, { nameZh: EDITED_TEXT }),
    setStatus: (place, status) => setTestPlaceStatus(server, place, status),
  },
  review: {
    type: 'place',
    create: async (author, viewer) =>
      createTestReview(author, await createTestPlace(viewer), { text: TEXT }),
    edit: (author, { placeId }) => createTestReview(author, { id: placeId }, { text: EDITED_TEXT }),
    setStatus: (review, status) => setTestReviewStatus(server, review, status),
  },
  event: {
    type: 'event',
    create: (author) => createTestEvent(server, author, { title: TEXT }),
    edit: (author, { id }) => author.api.patch(`/events/${id}`, { title: EDITED_TEXT }),
    setStatus: (event) => hideTestEvent(server, event),
  },
};

const createFixture = async (sourceType) => {
  const { type, create, edit, setStatus } = SOURCES[sourceType];
  const [author, viewer] = await createTestUsers(server, 2);
  const content = await create(author, viewer);
  const countResults = async (user, query = '牙医') =>
    (await listSearchIds(user, query, { type })).length;
  expect(await countResults(viewer)).toBe(1);
  return { author, viewer, content, edit, setStatus, countResults };
};

describe('search visibility', () => {
  it.each(Object.keys(SOURCES))('matches only the new text of an edited %s', async (sourceType) => {
    const { author, viewer, content, edit, countResults } = await createFixture(sourceType);

    await edit(author, content);

    expect([await countResults(viewer, '牙医'), await countResults(viewer, '律师')]).toEqual([
      0, 1,
    ]);
  });

  it.each(Object.keys(SOURCES))('excludes a hidden %s, also for its author', async (sourceType) => {
    const { author, viewer, content, setStatus, countResults } = await createFixture(sourceType);

    await setStatus(content, 'hidden');

    expect([await countResults(viewer), await countResults(author)]).toEqual([0, 0]);
  });

  it.each(['post', 'reply', 'place', 'review'])('finds a restored %s', async (sourceType) => {
    const { viewer, content, setStatus, countResults } = await createFixture(sourceType);

    await setStatus(content, 'hidden');
    await setStatus(content, 'visible');

    expect(await countResults(viewer)).toBe(1);
  });

  it.each(['post', 'reply', 'review'])('excludes a deleted %s', async (sourceType) => {
    const { viewer, content, setStatus, countResults } = await createFixture(sourceType);

    await setStatus(content, 'deleted');

    expect(await countResults(viewer)).toBe(0);
  });

  it.each(['post', 'reply', 'review', 'event'])(
    "excludes a blocked user's %s",
    async (sourceType) => {
      const { author, viewer, countResults } = await createFixture(sourceType);

      await createTestBlock(server, viewer, author);

      expect(await countResults(viewer)).toBe(0);
    },
  );

  it("takes no snippet from a blocker's reply, although it has more of the terms", async () => {
    const { author, viewer, content } = await createFixture('reply');
    await viewer.api.patch(`/posts/${content.postId}`, { body: '求牙医' });
    await createTestReply(viewer, { id: content.postId }, { body: '在北约克' });
    await createTestBlock(server, author, viewer);

    const [{ match }] = await listSearchResults(viewer, '北约克 牙医');

    expect(match.snippet.text).toBe('求牙医');
  });

  it('excludes an unpublished article, also for an editor', async () => {
    const editor = await createTestEditor(server);
    const article = await createTestArticle(editor, { titleZh: TEXT });

    await patchArticle(editor, article, { status: 'draft' });

    expect(await listSearchIds(editor, '牙医', { type: 'article' })).toEqual([]);
  });
});
