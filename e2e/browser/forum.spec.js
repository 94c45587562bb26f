import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { renderIllustration } from '@guzhi/dev/illustrations/renderImages.js';

import { createUser, getApiUrl } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getButtonContaining, openTab, pressButton } from './support/locators.js';

const DIM_SUM_TITLE = '士嘉堡饮早茶';

const openForum = (page, t) => openTab(page, t('home.tabs.forum'));
const selectTag = (page, tag) => page.getByRole('radio', { name: `#${tag}` }).click();

test('shows the feed and Post Detail', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openForum(page, t);
  await expect(getButtonContaining(page, DIM_SUM_TITLE)).toBeVisible();
  await captureScreen('forum');

  await getButtonContaining(page, DIM_SUM_TITLE).click();
  await expect(page.getByText('Save room for the egg tarts!')).toBeAttached();
  await captureScreen('post-detail');

  await pressButton(page, t('common.back'));
  await getButtonContaining(page, '北约克有说普通话的牙医吗').click();
  await expect(page.getByText(t('forum.post.pinnedAnswer'))).toBeVisible();
  await captureScreen('post-resolved');

  await pressButton(page, t('forum.replies.replyTo', { name: '北约克老何' }));
  await captureScreen('post-replies');
});

test('shows Compose Post', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openForum(page, t);
  await pressButton(page, t('forum.writePost'));
  await page
    .getByLabel(t('forum.compose.bodyLabel'), { exact: true })
    .fill('下雪天就该吃火锅，市中心哪家的锅底够辣？');
  await page.getByRole('textbox', { name: t('forum.compose.tagsLabel') }).fill('美食，火锅，');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('media.addPhotos'));
  const buffer = await renderIllustration('hotPot', 0);
  await (await fileChooser).setFiles({ name: 'hotPot.jpg', mimeType: 'image/jpeg', buffer });

  await expect(getButton(page, t('media.removePhoto', { number: 1 }))).toBeVisible();
  await captureScreen('compose-post');
});

test("shows an author's menu and Edit Reply", async ({ page, t, openApp, captureScreen }) => {
  const author = await createUser({ displayName: '林小满' });
  const createPost = (fields) =>
    requireSuccess(author.api.post('/posts', { cityId: author.cityId, ...fields }));
  const guide = await createPost({ title: '雪胎选购指南', body: '十一月中换，四月初换回来。' });
  const post = await createPost({
    title: '雪胎到底要不要换？',
    body: `看了${getApiUrl()}/share/post/${guide.id}还是拿不准。`,
  });
  await requireSuccess(author.api.post(`/posts/${post.id}/replies`, { body: '补充：每天通勤。' }));
  await openApp(author);
  await getButtonContaining(page, post.title).click();
  await expect(getButtonContaining(page, guide.title)).toBeVisible();

  await pressButton(page, t('forum.replies.menu', { name: author.displayName }));
  await expect(getButton(page, t('forum.replies.edit'))).toBeInViewport();
  await captureScreen('reply-menu');

  await pressButton(page, t('forum.replies.edit'));
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await captureScreen('edit-reply');
});

test(
  'advances the video after a tap in the feed',
  { tag: '@english-only' },
  async ({ page, t, openApp }) => {
    await openApp();
    await openForum(page, t);
    await selectTag(page, '摄影');

    await pressButton(page, t('media.playVideo'));

    const getCurrentTime = () => page.locator('video').evaluate((video) => video.currentTime);
    await expect.poll(getCurrentTime).toBeGreaterThan(0.3);
  },
);

test(
  'shows the cached feed after an offline cold start',
  { tag: '@english-only' },
  async ({ page, t, openApp }) => {
    await openApp();
    await openForum(page, t);
    await page.waitForFunction(() =>
      localStorage.getItem('guzhi.queryCache')?.includes('["forum","posts"'),
    );

    // context.setOffline() would also block the bundle, which a phone has on disk.
    await page.route(`${getApiUrl()}/**`, (route) =>
      route.request().resourceType() === 'xhr'
        ? route.abort('internetdisconnected')
        : route.continue(),
    );
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await page.reload();
    await openForum(page, t);

    await expect(page.getByRole('alert')).toContainText(t('common.banners.offline'));
    await expect(getButtonContaining(page, DIM_SUM_TITLE)).toBeVisible();
  },
);

test(
  'reopens a dismissed menu and deletes the post from it',
  { tag: '@english-only' },
  async ({ page, t, openApp }) => {
    const author = await createUser();
    await requireSuccess(
      author.api.post('/posts', { cityId: author.cityId, body: 'Desk for sale' }),
    );
    await openApp(author);
    await openForum(page, t);
    await getButtonContaining(page, 'Desk for sale').click();
    await pressButton(page, t('common.more'));
    await pressButton(page, t('common.cancel'));

    await pressButton(page, t('common.more'));
    await pressButton(page, t('forum.post.delete'));
    await pressButton(page, t('common.delete'));

    await expect(getButton(page, t('forum.empty.action'))).toBeVisible();
  },
);
