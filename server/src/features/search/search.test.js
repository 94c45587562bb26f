import { describe, expect, it } from 'vitest';

import { createTestArticle, createTestEditor } from '../../../test/articleFactories.js';
import { createTestEvent } from '../../../test/eventFactories.js';
import { createTestPost, createTestReply, createTestUser } from '../../../test/factories.js';
import { createTestPlace, createTestReview } from '../../../test/placeFactories.js';
import { listSearchIds, listSearchResults } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

describe('posts', () => {
  it('returns a post once, with the snippet of a matching reply', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);
    await createTestReply(author, post, { body: '推荐王牙医' });
    await createTestReply(author, post, { body: '推荐王牙医' });

    expect(await listSearchResults(author, '牙医')).toMatchObject([
      { id: post.id, replyCount: 2, match: { snippet: { source: 'reply', text: '推荐王牙医' } } },
    ]);
  });

  it('matches one term in the post and another in a reply', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { body: '求推荐牙医' });
    await createTestReply(author, post, { body: '北约克的王医生' });
    await createTestPost(author, { body: '北约克租房' });

    expect(await listSearchIds(author, '北约克 牙医')).toEqual([post.id]);
  });

  it('matches a tag', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { tags: ['留學'] });

    expect(await listSearchIds(author, '留学')).toEqual([post.id]);
  });

  it('excludes other cities', async () => {
    await createTestPost(await createTestUser(server), { body: '牙医' });

    expect(await listSearchIds(await createTestUser(server), '牙医')).toEqual([]);
  });
});

describe('places', () => {
  it.each(['重庆', 'chongqing', 'chong qing', 'xiaomian', 'cqxm', 'lius', 'liusnood', 'spadina'])(
    'finds a place by %j',
    async (query) => {
      const creator = await createTestUser(server);
      const place = await createTestPlace(creator, {
        nameZh: '重慶小麵',
        nameEn: "Liu's Noodles",
        address: '280 Spadina Ave',
      });
      await createTestPlace(creator);

      expect(await listSearchIds(creator, query, { type: 'place' })).toEqual([place.id]);
    },
  );

  it('lists a name match before a newer place that matches by a review', async () => {
    const creator = await createTestUser(server);
    const namedPlace = await createTestPlace(creator, { nameZh: '海底捞' });
    const reviewedPlace = await createTestPlace(creator);
    await createTestReview(creator, reviewedPlace, { text: '味道比海底捞好，价格也便宜' });

    expect(await listSearchIds(creator, '海底捞', { type: 'place' })).toEqual([
      namedPlace.id,
      reviewedPlace.id,
    ]);
  });
});

describe('events', () => {
  it.each(['title', 'description', 'venue'])('finds an event by its %s', async (field) => {
    const host = await createTestUser(server);
    const event = await createTestEvent(server, host, { [field]: '万锦羽毛球馆' });

    expect(await listSearchIds(host, '羽毛球', { type: 'event' })).toEqual([event.id]);
  });
});

describe('articles', () => {
  it("finds the city's articles and those for all cities, newest first", async () => {
    const editor = await createTestEditor(server);
    const cityArticle = await createTestArticle(editor, { titleZh: '报税' });
    const globalArticle = await createTestArticle(editor, { titleZh: '报税', cityId: null });
    await createTestArticle(await createTestEditor(server), { titleZh: '报税' });

    expect(await listSearchIds(editor, '报税', { type: 'article' })).toEqual([
      globalArticle.id,
      cityArticle.id,
    ]);
  });

  it.each([
    [{ language: 'en' }, 'Apply for OHIP'],
    [{ language: 'zh', chineseScript: 'simplified' }, '申请 OHIP'],
    [{ language: 'zh', chineseScript: 'traditional' }, '申請 OHIP'],
  ])('gives a reader with %j a plain-text snippet in that locale', async (locale, expectedText) => {
    const editor = await createTestEditor(server, locale);
    await createTestArticle(editor, { bodyZh: '申请 **OHIP**', bodyEn: 'Apply for **OHIP**' });

    const [{ match }] = await listSearchResults(editor, 'ohip', { type: 'article' });

    expect(match.snippet.text).toBe(expectedText);
  });

  it('indexes an article of the maximum length in which no bigram repeats', async () => {
    const editor = await createTestEditor(server);
    const buildBody = (step) =>
      Array.from({ length: 50_000 }, (_, index) =>
        String.fromCodePoint(0x4e00 + ((index * (step + Math.floor(index / 20_011))) % 20_011)),
      ).join('');
    const bodyEn = buildBody(11);
    const article = await createTestArticle(editor, { bodyZh: buildBody(1), bodyEn });

    expect(await listSearchIds(editor, bodyEn.slice(-4), { type: 'article' })).toEqual([
      article.id,
    ]);
  });
});
