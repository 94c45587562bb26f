import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createUser } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { getButton, openTab, pressButton } from './support/locators.js';

test('reports a post with a scam warning, then blocks its author', async ({
  page,
  t,
  language,
  openApp,
  captureScreen,
}) => {
  const viewer = await createUser({ language });
  const { cityId } = viewer;
  const author = await createUser({ cityId, displayName: '诚信小汇' });
  await requireSuccess(
    author.api.post('/posts', { cityId, title: '长期出加币', body: '个人换汇，比银行划算。' }),
  );
  const postCard = page.getByRole('button', { name: '长期出加币' });
  await openApp(viewer);
  await openTab(page, t('home.tabs.forum'));
  await postCard.click();

  await pressButton(page, t('common.more'));
  await expect(page.locator('[data-screen-reader-focus]')).toHaveAccessibleName(t('common.more'));
  await captureScreen('content-menu');
  await pressButton(page, t('safety.report.action'));
  await page.getByRole('radio', { name: t('safety.reasons.scam') }).click();
  await captureScreen('report');
  await pressButton(page, t('safety.report.submit'));

  await pressButton(page, t('common.more'));
  await pressButton(page, t('safety.block.action'));
  await pressButton(page, t('safety.block.confirm'));
  await expect(page.getByRole('tab', { name: t('home.tabs.forum') })).toBeVisible();
  await expect(postCard).toBeHidden();
});

test('shows the blocked list', async ({ page, t, openApp, captureScreen }) => {
  await openApp('host');
  await pressButton(page, t('home.account'));
  await pressButton(page, t('profile.settings'));
  await page.getByRole('button', { name: t('safety.blocks.title') }).click();
  await expect(getButton(page, t('safety.blocks.unblockUser', { name: '诚信小汇' }))).toBeVisible();
  await captureScreen('blocked-users');
});

test('shows the Moderation Queue', async ({ page, t, openApp, captureScreen }) => {
  await openApp('moderator');
  await pressButton(page, t('home.account'));
  await page.getByRole('button', { name: t('moderation.title') }).click();
  await expect(page.getByText('Finch 地铁口全新公寓')).toBeVisible();
  await captureScreen('moderation-queue');

  await getButton(page, t('moderation.actions.suspend.label')).first().click();
  await expect(page.getByText(t('moderation.actions.suspend.effect'))).toBeVisible();
  await captureScreen('moderation-suspend');

  await pressButton(page, t('common.back'));
  await openTab(page, t('moderation.log.tab'));
  const logEntry = page.getByRole('button', { name: t('moderation.actions.hide.done') });
  await expect(logEntry).toBeVisible();
  await captureScreen('moderation-log');

  await logEntry.click();
  await expect(getButton(page, t('moderation.actions.reject_appeal.label'))).toBeVisible();
  await captureScreen('moderation-appeal');
});

test('shows a suspended member the reason and the appeal form', async ({
  page,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp('spammer');
  await pressButton(page, t('safety.appeal.action'));
  await expect(getButton(page, t('safety.appeal.start'))).toBeVisible();
  await captureScreen('account-standing');

  await pressButton(page, t('safety.appeal.start'));
  await expect(getButton(page, t('safety.appeal.submit'))).toBeVisible();
  await captureScreen('appeal');
});
