import { expect, test } from './support/fixtures.js';
import { openTab, pressButton } from './support/locators.js';

test('shows the results of each type, the empty state and recent searches', async ({
  page,
  t,
  language,
  openApp,
  captureScreen,
}) => {
  const submitSearch = async (type, text) => {
    await openTab(page, t(`search.types.${type}`));
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('searchbox').press('Enter');
  };
  const searchTexts = {
    post: '牙醫',
    place: '普通话',
    event: '羽毛球',
    article: language === 'zh' ? '多伦多' : 'Toronto',
  };
  await openApp();
  await pressButton(page, t('search.homePrompt'));

  for (const [type, text] of Object.entries(searchTexts)) {
    await submitSearch(type, text);
    await expect(page.getByTestId('highlight').first()).toBeVisible();
    await captureScreen(`search-${type}s`);
  }

  await submitSearch('post', '钢琴调音');
  await expect(page.getByRole('button', { name: t('search.empty.action') })).toBeVisible();
  await captureScreen('search-empty');

  await pressButton(page, t('common.clear'));
  await expect(page.getByRole('button', { name: '钢琴调音' })).toBeVisible();
  await captureScreen('search-suggestions');
});

test('opens a saved item offline', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, t('home.account'));
  await pressButton(page, t('saved.title'));
  const saveButtons = page.getByRole('button', { name: t('saved.remove') });
  await expect(saveButtons).toHaveCount(8);
  await captureScreen('saved');

  await context.setOffline(true);
  await page
    .getByRole('button', { name: `${t('common.contentTypes.event')} ·` })
    .first()
    .click();

  await expect(saveButtons).toHaveCount(1);
  await captureScreen('saved-offline-detail');
});
