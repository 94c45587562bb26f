import { buildAppLink } from '@guzhi/contract/links';
import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createUser, getApiUrl } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getButtonContaining, getVisibleText, openTab } from './support/locators.js';

/** Leaves requests for `path` unanswered. Resolves to the function that fails them. */
const deferRequests = async (page, path) => {
  const routes = [];
  await page.route(`${getApiUrl()}${path}`, (route) => routes.push(route));
  return () => Promise.all(routes.map((route) => route.abort()));
};

test('shows each tab of an empty city', async ({ page, t, openApp, captureScreen }) => {
  await openApp(await createUser());

  for (const [tabKey, screenshotName] of [
    ['places.title', 'places-empty'],
    ['home.tabs.forum', 'forum-empty'],
    ['events.title', 'events-empty'],
    ['people.title', 'people-empty'],
  ]) {
    await openTab(page, t(tabKey));
    await expect(page.getByRole('progressbar')).toBeHidden();
    await captureScreen(screenshotName);
  }
});

test('shows a launch that loads, then fails', async ({ page, t, openApp, captureScreen }) => {
  const failRequests = await deferRequests(page, '/me');
  await openApp();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('launch-loading', { isLoading: true });

  await failRequests();

  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('launch-error');
});

test('shows a tab that loads, then fails', async ({ page, t, openApp, captureScreen }) => {
  const failRequests = await deferRequests(page, '/posts?*');
  await openApp(await createUser());
  await openTab(page, t('home.tabs.forum'));
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('tab-loading', { isLoading: true });

  await failRequests();

  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('tab-error');
});

test('shows a linked post that loads', async ({ page, openApp, captureScreen }) => {
  const [author, viewer] = await Promise.all([createUser(), createUser()]);
  const post = await requireSuccess(
    author.api.post('/posts', { cityId: author.cityId, body: '出一张书桌' }),
  );
  const body = buildAppLink({ type: 'post', id: post.id });
  await requireSuccess(viewer.api.post('/posts', { cityId: viewer.cityId, title: '帮转', body }));
  await deferRequests(page, `/posts/${post.id}`);
  await openApp(viewer);

  await getButtonContaining(page, '帮转').click();
  await getButtonContaining(page, post.body).click();

  await expect(page.getByTestId('post-detail-skeleton')).toBeVisible();
  await captureScreen('post-loading', { isLoading: true });
});

test('shows an uncached tab offline', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp(await createUser());
  await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
  // The icon font comes from the preview's server, whereas a phone has it on disk.
  await page.evaluate(() => document.fonts.ready);

  await context.setOffline(true);
  await openTab(page, t('events.title'));

  await expect(getVisibleText(page, t('common.offline.message'))).toBeVisible();
  await captureScreen('tab-offline');
});

test('shows a deleted post as unavailable', async ({ page, t, openApp, captureScreen }) => {
  const author = await createUser();
  const post = await requireSuccess(
    author.api.post('/posts', { cityId: author.cityId, body: '出一张书桌' }),
  );
  await openApp(author);
  await expect(getButtonContaining(page, post.body)).toBeVisible();

  await requireSuccess(author.api.delete(`/posts/${post.id}`));
  await getButtonContaining(page, post.body).click();

  await expect(getVisibleText(page, t('common.contentUnavailableMessage'))).toBeVisible();
  await captureScreen('content-unavailable');
});

test('shows the update screen after a 426', async ({ page, t, openApp, captureScreen }) => {
  await page.route(`${getApiUrl()}/me`, (route) =>
    route.fulfill({ status: 426, json: { error: { code: 'update_required' } } }),
  );

  await openApp();

  await expect(page.getByText(t('auth.update.title'))).toBeVisible();
  await captureScreen('update-required');
});

test.describe('after a render error', () => {
  test.use({ areConsoleErrorsExpected: true });

  test('shows the crash screen', async ({ page, t, openApp, captureScreen }) => {
    const user = await createUser();
    await page.route(`${getApiUrl()}/me`, async (route) => {
      const profile = await requireSuccess(user.api.get('/me'));
      await route.fulfill({
        json: { ...profile, city: { ...profile.city, nameEn: {}, nameZh: {} } },
      });
    });

    await openApp(user);

    await expect(page.getByText(t('auth.crash.title'))).toBeVisible();
    await captureScreen('crash');
  });
});
