import { randomUUID } from 'node:crypto';

import { MAX_SAVED_ITEM_COUNT } from '@guzhi/contract/savedItems';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import {
  createTestArticle,
  createTestDraft,
  createTestEditor,
} from '../../../test/articleFactories.js';
import { createTestEvent } from '../../../test/eventFactories.js';
import { createTestBlock, createTestPost, createTestUsers } from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import { createTestPlace } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { savedItems } from '../../db/tables/savedItems.js';

const server = await startTestServer();

const createSavedPost = async () => {
  const [author, viewer] = await createTestUsers(server, 2);
  const post = await createTestPost(author);
  const path = `/me/saved/post/${post.id}`;
  return { author, viewer, post, path, savedItem: await requireSuccess(viewer.api.put(path)) };
};

describe('saved items', () => {
  it('lists the four types with their titles, last saved first', async () => {
    const editor = await createTestEditor(server, { language: 'zh' });
    const targets = {
      post: await createTestPost(editor, { title: '帖子' }),
      place: await createTestPlace(editor, { nameZh: '地点' }),
      event: await createTestEvent(server, editor, { title: '活动' }),
      article: await createTestArticle(editor, { titleZh: '文章' }),
    };

    for (const [type, { id }] of Object.entries(targets)) {
      server.clock.advanceTime(1000);
      await editor.api.put(`/me/saved/${type}/${id}`);
    }

    const items = await listAllItems(editor, '/me/saved?limit=3');
    expect(items.map((item) => item.title)).toEqual(['文章', '活动', '地点', '帖子']);
  });

  it('keeps one item and its savedAt when PUT repeats', async () => {
    const { viewer, path, savedItem } = await createSavedPost();
    server.clock.advanceTime(1000);

    await Promise.all([viewer.api.put(path), viewer.api.put(path)].map(requireSuccess));

    expect(await listAllItems(viewer, '/me/saved')).toEqual([savedItem]);
  });

  it('returns 204 when DELETE repeats', async () => {
    const { viewer, path } = await createSavedPost();
    await viewer.api.delete(path);

    expect((await viewer.api.delete(path)).status).toBe(204);
    expect(await listAllIds(viewer, '/me/saved')).toEqual([]);
  });

  it("lets no other user list or delete a user's saved item", async () => {
    const { author, viewer, post, path } = await createSavedPost();

    await author.api.delete(path);

    expect(await listAllIds(author, '/me/saved')).toEqual([]);
    expect(await listAllIds(viewer, '/me/saved')).toEqual([post.id]);
  });

  it.each([
    ['deleted', ({ author, post }) => author.api.delete(`/posts/${post.id}`)],
    ['blocked', ({ author, viewer }) => createTestBlock(server, author, viewer)],
  ])('lists a %s target as unavailable, without its title', async (_, removeTarget) => {
    const fixture = await createSavedPost();
    const { type, id, savedAt } = fixture.savedItem;

    await removeTarget(fixture);

    expect(await listAllItems(fixture.viewer, '/me/saved')).toEqual([
      { type, id, savedAt, isAvailable: false },
    ]);
  });

  it('returns 404 for an unpublished article', async () => {
    const editor = await createTestEditor(server);
    const draft = await createTestDraft(editor);

    expect((await editor.api.put(`/me/saved/article/${draft.id}`)).status).toBe(404);
  });

  it('accepts only one of two concurrent saves when one more reaches the limit', async () => {
    const [viewer] = await createTestUsers(server, 1);
    const targets = [await createTestPost(viewer), await createTestPost(viewer)];
    const rows = Array.from({ length: MAX_SAVED_ITEM_COUNT - 1 }, () => ({
      userId: viewer.id,
      targetType: 'post',
      targetId: randomUUID(),
    }));
    await server.db.insert(savedItems).values(rows);

    const responses = await Promise.all(
      targets.map(({ id }) => viewer.api.put(`/me/saved/post/${id}`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
