import { buildAppLink } from '@guzhi/contract/links';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestArticle,
  createTestDraft,
  createTestEditor,
  patchArticle,
} from '../../../test/articleFactories.js';
import { createTestPost, createTestUser } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { createTestPlace } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { articles } from '../../db/tables/articles.js';

const server = await startTestServer();
const editor = await createTestEditor(server);
const { cityId } = editor;
const member = await createTestUser(server, { cityId, language: 'en' });

// The desk and the articles for all cities are not separated by city.
beforeEach(() => server.db.delete(articles));

describe('GET /articles', () => {
  it("pages through the city's articles and those for all cities, newest first", async () => {
    const expectedIds = [];
    for (const articleCityId of [cityId, null, null, cityId, null]) {
      expectedIds.unshift((await createTestArticle(editor, { cityId: articleCityId })).id);
    }

    expect(await listAllIds(member, `/articles?cityId=${cityId}&limit=2`)).toEqual(expectedIds);
  });

  it("omits drafts and other cities' articles, for an editor too", async () => {
    await createTestDraft(editor);
    await createTestArticle(await createTestEditor(server));

    expect(await listAllIds(editor, `/articles?cityId=${cityId}`)).toEqual([]);
  });
});

describe('GET /articles/:id', () => {
  it.each([
    ['member', 404],
    ['moderator', 404],
    ['editor', 200],
  ])('answers the role %s with %i for a draft', async (role, expectedStatus) => {
    const draft = await createTestDraft(editor);
    const viewer = await createTestUser(server, { role });

    expect((await viewer.api.get(`/articles/${draft.id}`)).status).toBe(expectedStatus);
  });

  it('has an excerpt without headings or markup', async () => {
    const article = await createTestDraft(editor, { bodyEn: '## Heading\n\n**One**\n\nTwo' });

    expect(article.excerptEn).toBe('One Two');
  });

  it('has Traditional text with unchanged link destinations', async () => {
    const article = await createTestDraft(editor, {
      titleZh: '看医生',
      bodyZh: '[医疗](https://example.com/医疗)',
    });

    expect(article).toMatchObject({
      titleZhHant: '看醫生',
      bodyZhHant: '[醫療](https://example.com/医疗)',
    });
  });

  it('titles each preview card in the language of its body', async () => {
    const place = await createTestPlace(member, { nameZh: '茶楼', nameEn: 'Tea House' });
    const link = buildAppLink({ type: 'place', id: place.id });

    const article = await createTestDraft(editor, { bodyZh: link, bodyEn: `[Here](${link})` });

    expect(article.linkPreviews).toMatchObject([
      { language: 'zh', url: link, title: '茶楼' },
      { language: 'en', url: link, title: 'Tea House' },
    ]);
  });
});

describe('GET /editor/articles', () => {
  it('lists one status with the count of each', async () => {
    const olderDraft = await createTestDraft(editor);
    const newerDraft = await createTestDraft(await createTestEditor(server));
    await createTestArticle(editor);

    const { body } = await editor.api.get('/editor/articles?status=draft');

    expect(body).toMatchObject({
      items: [{ id: newerDraft.id }, { id: olderDraft.id }],
      counts: { draft: 2, published: 1 },
    });
  });

  it.each(['https://example.com/guide', '## Heading'])(
    'does not list the body %j in missingFields',
    async (bodyEn) => {
      await editor.api.post('/articles', { titleEn: 'Title', bodyEn });

      const { body } = await editor.api.get('/editor/articles?status=draft');

      expect(body.items[0].missingFields).toEqual(['titleZh', 'bodyZh', 'coverId']);
    },
  );
});

describe('an article in other features', () => {
  it('is on Home when it is the newest published one', async () => {
    await createTestArticle(editor);
    const newestArticle = await createTestArticle(editor, { cityId: null });
    await createTestDraft(editor);

    const { body } = await member.api.get(`/cities/${cityId}/home`);

    expect(body.article.id).toBe(newestArticle.id);
  });

  it.each([
    ['published', { isAvailable: true, title: 'Test article' }],
    ['draft', { isAvailable: false }],
  ])('has a link preview that follows the status %s', async (status, expectedPreview) => {
    const article = await createTestArticle(editor);
    await patchArticle(editor, article, { status });

    const post = await createTestPost(member, {
      body: buildAppLink({ type: 'article', id: article.id }),
    });

    expect(post.linkPreviews).toMatchObject([expectedPreview]);
  });
});
