import { buildShareUrl } from '@guzhi/contract/links';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { renderIllustration } from '@guzhi/dev/illustrations/renderImages.js';

import { createUser, getApiUrl } from '../support/backend.js';
import { createSampleSession, expect, test } from './support/fixtures.js';

const MARKUP = '"></title><b id="injected">bold</b> &amp;';

const openSharePage = (page, type, id) => page.goto(buildShareUrl(getApiUrl(), { type, id }));

const openSamplePage = async (page, type) => {
  const { api, cityId } = await createSampleSession('member');
  const { items } = await requireSuccess(api.get(`/${type}s?cityId=${cityId}`));
  await openSharePage(page, type, items[0].id);
};

const uploadCover = async (api) => {
  const formData = new FormData();
  formData.append('file', new Blob([await renderIllustration('lake', 0)]), 'cover.jpg');
  return (await requireSuccess(api.post('/media', formData))).id;
};

const NEXT_YEAR = new Date().getFullYear() + 1;
const POSITION = { lat: 43.65, lng: -79.38 };

const MARKUP_FIELD_BUILDERS = {
  post: () => ({ title: MARKUP, body: 'Body' }),
  place: () => ({ nameEn: MARKUP, address: MARKUP, category: 'service', ...POSITION }),
  event: () => ({
    title: MARKUP,
    description: 'Description',
    venue: 'Venue',
    startLocal: `${NEXT_YEAR}-01-02T19:00`,
    endLocal: `${NEXT_YEAR}-01-02T21:00`,
    ...POSITION,
  }),
  article: async (api) => ({
    titleZh: MARKUP,
    titleEn: MARKUP,
    bodyZh: MARKUP,
    bodyEn: `${MARKUP}\n\n## ${MARKUP}\n\n![${MARKUP}](media:none)`,
    coverId: await uploadCover(api),
    status: 'published',
  }),
};

for (const [type, buildFields] of Object.entries(MARKUP_FIELD_BUILDERS)) {
  test(`shows the ${type} page in the browser's language`, async ({ page, t, captureScreen }) => {
    await openSamplePage(page, type);

    await expect(page.getByRole('link', { name: t('common.appName') })).toBeInViewport();
    await captureScreen(`share-${type}`);
  });

  test(`keeps markup as text on the ${type} page`, { tag: '@english-only' }, async ({ page }) => {
    const { api, cityId } = await createUser({ role: 'editor' });
    const { id } = await requireSuccess(
      api.post(`/${type}s`, { cityId, ...(await buildFields(api)) }),
    );

    await openSharePage(page, type, id);

    await expect(page).toHaveTitle(MARKUP);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', MARKUP);
    await expect(page.locator('#injected')).toHaveCount(0);
  });
}

test.describe("in WeChat's browser", () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone) Mobile MicroMessenger/8.0' });

  test('shows how to open the system browser', async ({ page, captureScreen }) => {
    await openSamplePage(page, 'article');
    await page.getByRole('blockquote').scrollIntoViewIfNeeded();

    await expect(page.getByText('···')).toBeInViewport();
    await captureScreen('share-wechat');
  });
});
