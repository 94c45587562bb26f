import { pathToFileURL } from 'node:url';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { screen, userEvent } from '@testing-library/react-native';

import { createUser } from '../support/backend.js';
import { launchApp, openTab, pressButton } from './support/app.js';
import { httpTransport } from './support/httpTransport.js';

const CHINESE_TEXT = /\p{Script=Han}/u;

const ARTICLE_TEXT = {
  titleZh: '落地第一周',
  bodyZh: '先去银行开户。',
  titleEn: 'Your first week',
  bodyEn: 'Open a bank account first.',
};

const publishArticle = async (cityId) => {
  const editor = await createUser({ cityId, role: 'editor' });
  const file = {
    uri: pathToFileURL('mobile/assets/logo.png').href,
    name: 'cover.png',
    mimeType: 'image/png',
  };
  const formData = new FormData();
  formData.append('file', await httpTransport.createFilePart(file));
  const { id: coverId } = await requireSuccess(editor.api.post('/media', formData));
  await requireSuccess(
    editor.api.post('/articles', { ...ARTICLE_TEXT, cityId, coverId, status: 'published' }),
  );
};

const listChineseLabels = () => [
  ...screen.queryAllByText(CHINESE_TEXT).map(({ props }) => props.children),
  ...screen
    .queryAllByLabelText(CHINESE_TEXT)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
];

test('check 11: after a switch to English, every tab and an article are in English', async () => {
  const viewer = await createUser({ language: 'zh' });
  await publishArticle(viewer.cityId);
  await launchApp({ user: viewer });
  await screen.findByText(ARTICLE_TEXT.titleZh);

  await pressButton('我的账号');
  await pressButton('设置');
  await userEvent.press(await screen.findByRole('radio', { name: 'English' }));
  await pressButton('Back');
  await pressButton('Back');

  for (const tabName of ['Places', 'Forum', 'Events', 'People', 'Home']) {
    await openTab(tabName);
    expect(listChineseLabels()).toEqual([]);
  }

  await pressButton(new RegExp(ARTICLE_TEXT.titleEn));

  await screen.findByRole('heading', { name: ARTICLE_TEXT.titleEn });
  expect(await screen.findByText(ARTICLE_TEXT.bodyEn)).toBeOnTheScreen();
});
