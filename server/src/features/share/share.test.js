import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { buildAppLink } from '@guzhi/contract/links';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestArticle, createTestEditor } from '../../../test/articleFactories.js';
import { createTestEvent } from '../../../test/eventFactories.js';
import { createTestPost } from '../../../test/factories.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import { createTestPlace, createTestReview } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { articles } from '../../db/tables/articles.js';
import { events } from '../../db/tables/events.js';
import { places } from '../../db/tables/places.js';
import { posts } from '../../db/tables/posts.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const APP_STORE_URL = 'https://store.example/guzhi';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const server = await startTestServer({
  env: {
    APP_STORE_URL,
    APPLE_CLIENT_ID: 'com.guzhi.app',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'unused',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ANDROID_PACKAGE_NAME: 'com.guzhi.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
const unconfiguredServer = await startTestServer();
const author = await createTestEditor(server, { displayName: 'Private name' });

const CONTENT_FACTORIES = {
  post: (fields) => createTestPost(author, { body: 'Private body', ...fields }),
  place: (fields) => createTestPlace(author, fields),
  event: (fields) =>
    createTestEvent(server, author, {
      venue: 'Private venue',
      description: 'Private text',
      ...fields,
    }),
  article: (fields) => createTestArticle(author, fields),
};

const getPage = (type, id, headers) => server.anonymousApi.get(`/share/${type}/${id}`, headers);

const createPageHtml = async (type, fields, headers) => {
  const { id } = await CONTENT_FACTORIES[type](fields);
  return requireSuccess(getPage(type, id, headers));
};

describe.each([
  { type: 'post', table: posts, hiddenColumns: { status: 'hidden' }, isIndexed: false },
  { type: 'place', table: places, hiddenColumns: { status: 'hidden' }, isIndexed: true },
  { type: 'event', table: events, hiddenColumns: { isHidden: true }, isIndexed: false },
  { type: 'article', table: articles, hiddenColumns: { status: 'draft' }, isIndexed: true },
])('the page of type $type', ({ type, table, hiddenColumns, isIndexed }) => {
  it('links to the same content in the app', async () => {
    const { id } = await CONTENT_FACTORIES[type]();

    expect((await getPage(type, id)).body).toContain(`href="guzhi://share/${type}/${id}"`);
  });

  it('has no author, post body, event description or venue', async () => {
    expect(await createPageHtml(type)).not.toContain('Private');
  });

  it(`${isIndexed ? 'omits' : 'has'} noindex`, async () => {
    expect((await createPageHtml(type)).includes('noindex')).toBe(!isIndexed);
  });

  it('is the same 404 page for hidden and for missing content', async () => {
    const { id } = await CONTENT_FACTORIES[type]();
    await server.db.update(table).set(hiddenColumns).where(eq(table.id, id));
    const missingPage = await getPage(type, randomUUID());

    expect(await getPage(type, id)).toMatchObject({ status: 404, body: missingPage.body });
  });
});

describe('page content', () => {
  it.each([
    ['post', 'truncated'],
    ['user', randomUUID()],
  ])('is the 404 page for a malformed %s link', async (type, id) => {
    const { status, body } = await getPage(type, id);

    expect(status).toBe(404);
    expect(body).toContain('<h1>Content unavailable</h1>');
  });

  it("has a place's rating, address and photo in its Open Graph tags", async () => {
    const place = await CONTENT_FACTORIES.place();
    const photo = await createTestImage(author);
    await createTestReview(author, place, { rating: 4, mediaIds: [photo.id] });

    const { body } = await getPage('place', place.id);

    expect(body).toContain('"og:description" content="★ 4.0 from 1 review · 1 Test Street"');
    expect(body).toContain(`"og:image" content="${photo.url}"`);
  });

  it("has an event's wall-clock time", async () => {
    const date = `${server.clock.now().getUTCFullYear() + 1}-01-02`;

    const pageHtml = await createPageHtml('event', {
      startLocal: `${date}T19:00`,
      endLocal: `${date}T21:30`,
    });

    expect(pageHtml).toMatch(/January 2, \d{4} at 7:00\sPM – 9:30\sPM/);
  });

  it('says that an event was cancelled', async () => {
    const event = await CONTENT_FACTORIES.event();
    await author.api.post(`/events/${event.id}/cancel`);

    expect((await getPage('event', event.id)).body).toContain('This event was cancelled.');
  });

  it('gives an untitled post a generic Open Graph title', async () => {
    expect(await createPageHtml('post')).toContain('"og:title" content="A post on Guzhi"');
  });

  it('omits the body of an untitled post that an article links to', async () => {
    const post = await CONTENT_FACTORIES.post();

    const pageHtml = await createPageHtml('article', {
      bodyEn: buildAppLink({ type: 'post', id: post.id }),
    });

    expect(pageHtml).toContain('A post on Guzhi');
    expect(pageHtml).not.toContain('Private');
  });

  it('links only to the configured stores', async () => {
    const pageHtml = await createPageHtml('post');

    expect(pageHtml).toContain(`href="${APP_STORE_URL}"`);
    expect(pageHtml).not.toContain('Google Play');
  });

  it.each([
    ['Mozilla/5.0 MicroMessenger/8.0', true],
    ['Mozilla/5.0 Safari/605.1', false],
  ])('for the user agent %s has the WeChat hint: %s', async (userAgent, hasHint) => {
    const pageHtml = await createPageHtml('post', {}, { 'user-agent': userAgent });

    expect(pageHtml.includes('Open in Browser')).toBe(hasHint);
  });
});

describe('page language', () => {
  it.each([
    ['zh-CN,zh;q=0.9', '测试文章'],
    ['zh-Hans-HK', '测试文章'],
    ['zh-TW', '測試文章'],
    ['zh-Hant-CA', '測試文章'],
    ['en;q=0.5,zh-hk', '測試文章'],
    ['en-CA,zh;q=0.8', 'Test article'],
    ['fr-FR', 'Test article'],
  ])('follows Accept-Language %s', async (header, expectedTitle) => {
    expect(await createPageHtml('article', {}, { 'accept-language': header })).toContain(
      `<h1>${expectedTitle}</h1>`,
    );
  });

  it("converts an article's body for a Traditional visitor", async () => {
    const headers = { 'accept-language': 'zh-TW' };

    expect(await createPageHtml('article', { bodyZh: '申请驾照' }, headers)).toContain(
      '<p>申請駕照</p>',
    );
  });

  it('prefers the lang parameter to Accept-Language', async () => {
    const { id } = await CONTENT_FACTORIES.article();

    const { body } = await getPage('article', `${id}?lang=en`, { 'accept-language': 'zh' });

    expect(body).toContain('<h1>Test article</h1>');
  });
});

describe('association files', () => {
  it('names the iOS app for share links', async () => {
    const { body } = await server.anonymousApi.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.guzhi.app'], components: [{ '/': '/share/*' }] },
    ]);
  });

  it('names the Android app with its fingerprint in upper case', async () => {
    const { body } = await server.anonymousApi.get('/.well-known/assetlinks.json');

    expect(body).toMatchObject([
      { target: { package_name: 'com.guzhi.app', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'returns 404 for %s without settings',
    async (fileName) => {
      expect((await unconfiguredServer.anonymousApi.get(`/.well-known/${fileName}`)).status).toBe(
        404,
      );
    },
  );
});
