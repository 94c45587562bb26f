import { randomUUID } from 'node:crypto';

import { buildLegalPath, LEGAL_PAGES } from '@guzhi/contract/legal';
import { requireSuccess, signInByEmail } from '@guzhi/dev/apiClient.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';
import { termsAcceptances } from '../../db/tables/legal.js';
import { TERMS_VERSION } from './termsAcceptance.js';

const server = await startTestServer();

const getPage = (page, localeTag) =>
  requireSuccess(server.anonymousApi.get(buildLegalPath(page, localeTag)));

const listAcceptances = (user) =>
  server.db
    .select()
    .from(termsAcceptances)
    .where(eq(termsAcceptances.userId, user.id))
    .orderBy(termsAcceptances.version);

describe.each(LEGAL_PAGES)('GET /legal/%s', (page) => {
  it.each(['en', 'zh-Hans', 'zh-Hant'])('links to SUPPORT_EMAIL in %s', async (localeTag) => {
    expect(await getPage(page, localeTag)).toContain('href="mailto:support@guzhi.example"');
  });

  it('has the same headings, items and paragraphs in both languages', async () => {
    const getOutline = async (localeTag) => (await getPage(page, localeTag)).match(/<(h2|li|p)>/g);

    expect(await getOutline('zh-Hans')).toEqual(await getOutline('en'));
  });
});

describe('a legal page without a lang parameter', () => {
  it.each([
    ['zh-CN', '谁能看到'],
    ['zh-HK', '誰能看到'],
  ])('follows Accept-Language %s', async (languageTag, expectedHeading) => {
    const { body } = await server.anonymousApi.get('/legal/privacy', {
      'accept-language': languageTag,
    });

    expect(body).toContain(`<h2>${expectedHeading}</h2>`);
  });
});

describe('acceptance of the terms', () => {
  it('is recorded with its version and time at the first sign-in', async () => {
    const { user } = await signInByEmail({ ...server, email: `${randomUUID()}@example.com` });

    expect(await listAcceptances(user)).toMatchObject([
      { version: TERMS_VERSION, acceptedAt: expect.any(Date) },
    ]);
  });

  it('keeps the first time at a later sign-in', async () => {
    const user = await createTestUser(server);
    const expectedRows = await listAcceptances(user);

    await signInByEmail({ ...server, email: user.email });

    expect(await listAcceptances(user)).toEqual(expectedRows);
  });

  it('is recorded again after the version changes', async () => {
    const user = await createTestUser(server);
    await server.db
      .update(termsAcceptances)
      .set({ version: '2020-01-01' })
      .where(eq(termsAcceptances.userId, user.id));

    await signInByEmail({ ...server, email: user.email });

    expect(await listAcceptances(user)).toMatchObject([
      { version: '2020-01-01' },
      { version: TERMS_VERSION },
    ]);
  });
});
