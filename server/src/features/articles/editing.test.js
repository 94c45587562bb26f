import { randomUUID } from 'node:crypto';

import { buildImageMarkdown } from '@guzhi/contract/markdown';
import { describe, expect, it } from 'vitest';

import {
  createTestArticle,
  createTestDraft,
  createTestEditor,
  patchArticle,
} from '../../../test/articleFactories.js';
import { createTestUser } from '../../../test/factories.js';
import { createTestImage, getFileStatus } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../time.js';

const server = await startTestServer();
const editor = await createTestEditor(server);
const otherEditor = await createTestEditor(server);
const member = await createTestUser(server);

const REQUIRED = { code: 'required' };

describe('access', () => {
  it.each([
    ['POST', '/articles'],
    ['PATCH', '/articles/:id'],
    ['DELETE', '/articles/:id'],
    ['GET', '/editor/articles?status=draft'],
    ['POST', '/editor/preview'],
  ])('returns 403 to a member for %s %s', async (method, path) => {
    const { status } = await member.api.sendRequest(method, path.replace(':id', randomUUID()));

    expect(status).toBe(403);
  });
});

describe('POST /articles', () => {
  it('creates a draft for all cities from one field', async () => {
    const { status, body } = await editor.api.post('/articles', { titleZh: '标题' });

    expect(status).toBe(201);
    expect(body).toMatchObject({ status: 'draft', cityId: null, publishedAt: null, version: 1 });
  });

  it('accepts 50,000 graphemes in each body', async () => {
    const text = '字'.repeat(50_000);

    expect((await editor.api.post('/articles', { bodyZh: text, bodyEn: text })).status).toBe(201);
  });

  it.each([
    ['bodyZh', { code: 'too_long', limit: 50_000 }, '字'.repeat(50_001)],
    ['bodyEn', { code: 'too_many_images', limit: 30 }, buildImageMarkdown(randomUUID()).repeat(31)],
    ['bodyEn', { code: 'markdown_too_complex' }, 'a*'.repeat(25_000)],
    ['cityId', { code: 'invalid' }, randomUUID()],
  ])('refuses %s with %o', async (field, expectedError, value) => {
    const { body } = await editor.api.post('/articles', { [field]: value });

    expect(body.error.fields).toEqual({ [field]: expectedError });
  });
});

describe('publishing', () => {
  it('requires both languages and a cover', async () => {
    const draft = await createTestDraft(editor, { titleEn: '', bodyEn: '\u3000' });

    const { body } = await patchArticle(editor, draft, { status: 'published' });

    expect(body.error.fields).toEqual({ titleEn: REQUIRED, bodyEn: REQUIRED, coverId: REQUIRED });
  });

  it('refuses to empty a field of a published article', async () => {
    const { body } = await patchArticle(editor, await createTestArticle(editor), { bodyZh: '' });

    expect(body.error.fields).toEqual({ bodyZh: REQUIRED });
  });

  it('returns 404 to members after unpublishing', async () => {
    const article = await createTestArticle(editor);

    await patchArticle(editor, article, { status: 'draft' });

    expect((await member.api.get(`/articles/${article.id}`)).status).toBe(404);
  });

  it('keeps the first publishedAt on republishing', async () => {
    const article = await createTestArticle(editor);
    await patchArticle(editor, article, { status: 'draft' });

    const { body } = await patchArticle(editor, article, { status: 'published' });

    expect(body.publishedAt).toBe(article.publishedAt);
  });
});

describe('versions', () => {
  it('returns 409 and the newer article for a stale version', async () => {
    const draft = await createTestDraft(editor);
    await patchArticle(otherEditor, draft, { titleEn: 'Newer', version: draft.version });

    const { status, body } = await patchArticle(editor, draft, {
      titleEn: 'Stale',
      version: draft.version,
    });

    expect(status).toBe(409);
    expect(body).toMatchObject({
      error: { code: 'edit_conflict' },
      article: { titleEn: 'Newer', version: 2 },
    });
  });

  it('accepts one of several simultaneous saves of a version', async () => {
    const draft = await createTestDraft(editor);

    const responses = await Promise.all(
      ['A', 'B', 'C'].map((titleEn) =>
        patchArticle(editor, draft, { titleEn, version: draft.version }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('changes only the sent fields when version is omitted', async () => {
    const draft = await createTestDraft(editor);
    await patchArticle(otherEditor, draft, { titleZh: '新标题' });

    const { body } = await patchArticle(editor, draft, { titleEn: 'New title' });

    expect(body).toMatchObject({ titleZh: '新标题', titleEn: 'New title', bodyEn: draft.bodyEn });
  });
});

describe('images', () => {
  const createImageBody = async (uploader) => ({
    bodyEn: buildImageMarkdown((await createTestImage(uploader)).id),
  });

  it('does not use a body image as the cover', async () => {
    const draft = await createTestDraft(editor, await createImageBody(editor));

    expect(draft).toMatchObject({ cover: null, images: [{ type: 'image' }] });
  });

  it("keeps one editor's images when another editor saves", async () => {
    const article = await createTestArticle(editor, await createImageBody(editor));

    const { body } = await patchArticle(otherEditor, article, {
      coverId: article.cover.id,
      bodyZh: article.bodyEn,
    });

    expect(body).toMatchObject({ cover: article.cover, images: article.images });
  });

  it("saves a draft's text without attaching another user's upload", async () => {
    const fields = await createImageBody(member);

    expect(await createTestDraft(editor, fields)).toMatchObject({ ...fields, images: [] });
  });

  it('refuses to publish an expired image, giving its position in the body', async () => {
    const article = await createTestArticle(editor, await createImageBody(editor));
    const { bodyEn: expiredImage } = await createImageBody(editor);
    server.clock.advanceTime(DAY_MS);

    const { body } = await patchArticle(editor, article, { bodyEn: article.bodyEn + expiredImage });

    expect(body.error.fields).toEqual({ bodyEn: { code: 'image_unavailable', position: 2 } });
  });

  it('restores an image that an earlier save of the draft omitted', async () => {
    const draft = await createTestDraft(editor, await createImageBody(editor));
    await patchArticle(editor, draft, { bodyEn: '' });

    const { body } = await patchArticle(editor, draft, { bodyEn: draft.bodyEn });

    expect(body.images).toEqual(draft.images);
  });

  it('deletes the file of an image removed from a published article', async () => {
    const article = await createTestArticle(editor, await createImageBody(editor));

    await patchArticle(editor, article, { bodyEn: 'No image' });
    await server.runDueJobs();

    expect(await getFileStatus(server, article.images[0].url)).toBe(404);
  });

  it('deletes the files of a deleted draft', async () => {
    const draft = await createTestDraft(editor, await createImageBody(editor));

    await editor.api.delete(`/articles/${draft.id}`);
    await server.runDueJobs();

    expect(await getFileStatus(server, draft.images[0].url)).toBe(404);
  });
});

describe('DELETE /articles/:id', () => {
  it('deletes a draft', async () => {
    const draft = await createTestDraft(editor);

    await otherEditor.api.delete(`/articles/${draft.id}`);

    expect((await editor.api.get(`/articles/${draft.id}`)).status).toBe(404);
  });

  it('returns 409 for a published article', async () => {
    const article = await createTestArticle(editor);

    expect((await editor.api.delete(`/articles/${article.id}`)).status).toBe(409);
  });
});
