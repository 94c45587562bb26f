import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { renderIllustration } from '@guzhi/dev/illustrations/renderImages.js';
import firstWinter from '@guzhi/dev/sampleContent/articles/firstWinter.js';

import { createUser } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { openTab, pressButton } from './support/locators.js';

const NEWEST_TITLES = { zh: firstWinter.titleZh, en: firstWinter.titleEn };

const fillField = (page, t, name, text) =>
  page.getByRole('textbox', { name: t(`magazine.fields.${name}`) }).fill(text);

const openDesk = async (page, t) => {
  await pressButton(page, t('magazine.title'));
  await pressButton(page, t('magazine.desk.title'));
};

const pickImage = async (page, buttonName, subject) => {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = await renderIllustration(subject, 0);
  await (await fileChooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

test('shows the magazine and an article', async ({ page, t, language, openApp, captureScreen }) => {
  const newestArticle = page.getByRole('button', { name: NEWEST_TITLES[language] });
  await openApp();
  await expect(newestArticle).toBeVisible();
  await captureScreen('home-article');

  await pressButton(page, t('magazine.title'));
  await expect(page.getByText(t('magazine.allCities'))).toBeAttached();
  await captureScreen('magazine');

  await newestArticle.click();
  await expect(page.getByText('−10°C')).toBeAttached();
  await captureScreen('article');

  await page.getByRole('link').scrollIntoViewIfNeeded();
  await captureScreen('article-end');
});

test('shows the desk and the editor', async ({ page, t, openApp, captureScreen }) => {
  const draftCard = page.getByRole('button', { name: /在多伦多过年|Lunar New Year/ });
  await openApp('editor');
  await openDesk(page, t);
  await expect(draftCard).toBeVisible();
  await captureScreen('editor-desk');

  await draftCard.click();
  await expect(page.getByText(t('magazine.saveStates.saved'))).toBeVisible();
  await captureScreen('article-editor');

  await pressButton(page, t('magazine.editor.preview'));
  await captureScreen('article-preview');
});

test('saves both texts after an edit conflict', async ({
  page,
  t,
  language,
  openApp,
  captureScreen,
}) => {
  const editor = await createUser({ role: 'editor' });
  // All editors share one desk, and the other language's run may use the same server.
  const titleZh = `湖边散步路线 ${language}`;
  const draft = await requireSuccess(editor.api.post('/articles', { titleZh }));
  const path = `/articles/${draft.id}`;
  await openApp(editor);
  await openDesk(page, t);
  await page.getByRole('button', { name: draft.titleZh }).click();
  await openTab(page, '中文');

  await requireSuccess(editor.api.patch(path, { bodyZh: '傍晚去，正好看日落。' }));
  await fillField(page, t, 'bodyZh', '清晨去，人最少。');
  await expect(page.getByText('傍晚去，正好看日落。')).toBeVisible();
  await captureScreen('article-conflict');
  await pressButton(page, t('magazine.conflict.resolve'));

  await expect
    .poll(async () => (await editor.api.get(path)).body.bodyZh)
    .toBe('清晨去，人最少。\n\n傍晚去，正好看日落。');
});

test('recovers offline edits of a deleted draft', async ({
  page,
  context,
  t,
  language,
  openApp,
  captureScreen,
}) => {
  const editor = await createUser({ role: 'editor' });
  const draft = await requireSuccess(
    editor.api.post('/articles', { titleZh: `赏枫路线 ${language}` }),
  );
  const editedTitle = `十月去哪里看红叶 ${language}`;
  await openApp(editor);
  await openDesk(page, t);
  await page.getByRole('button', { name: draft.titleZh }).click();
  await openTab(page, '中文');
  await context.setOffline(true);
  await fillField(page, t, 'titleZh', editedTitle);
  await pressButton(page, t('common.back'));

  await requireSuccess(editor.api.delete(`/articles/${draft.id}`));
  await context.setOffline(false);
  await page.reload();
  await openDesk(page, t);
  await expect(page.getByText(t('magazine.desk.deviceDrafts'))).toBeVisible();
  await captureScreen('editor-desk-device-drafts');
  await page.getByRole('button', { name: editedTitle }).click();
  await expect(page.getByText(t('magazine.editor.recreated'))).toBeVisible();

  const { items } = await requireSuccess(editor.api.get('/editor/articles?status=draft'));
  expect(items.map((item) => item.titleZh)).toContain(editedTitle);
});

test(
  'writes, previews and publishes an article',
  { tag: '@english-only' },
  async ({ page, t, openApp, captureScreen }) => {
    const editor = await openApp(await createUser({ role: 'editor' }));
    await openDesk(page, t);
    await pressButton(page, t('magazine.desk.write'));
    await fillField(page, t, 'titleEn', 'A day by the lake');
    await fillField(page, t, 'bodyEn', 'Take the **first** ferry.');
    await pickImage(page, t('magazine.toolbar.image'), 'autumnTrail');
    await expect(page.getByLabel(t('magazine.fields.bodyEn'))).toHaveValue(/media:/);
    await pickImage(page, t('media.addImage.cover'), 'lake');
    await expect(page.getByText(t('magazine.saveStates.saved'))).toBeVisible();
    await pressButton(page, t('magazine.editor.preview'));
    await captureScreen('article-preview-uploads');

    await pressButton(page, t('magazine.editor.publish'));
    await fillField(page, t, 'titleZh', '湖边一日');
    await fillField(page, t, 'bodyZh', '坐头班船。');
    await pressButton(page, t('magazine.editor.publish'));
    await expect(page.getByText(t('magazine.editor.published'))).toBeVisible();

    const { items } = await requireSuccess(editor.api.get(`/articles?cityId=${editor.cityId}`));
    expect(items[0]).toMatchObject({ titleZh: '湖边一日', excerptEn: 'Take the first ferry.' });
  },
);
