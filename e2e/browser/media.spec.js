import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { renderIllustration } from '@guzhi/dev/illustrations/renderImages.js';
import { renderLongImage } from '@guzhi/dev/illustrations/renderLongImage.js';
import { renderTestVideo } from '@guzhi/dev/renderTestVideo.js';

import { createUser, getApiUrl } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { getButton, openTab, pressButton } from './support/locators.js';

const ENGLISH_ONLY = { tag: '@english-only' };

const toPickedFile = (buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

const renderPhotos = (subjects) =>
  Promise.all(subjects.map(async (subject) => toPickedFile(await renderIllustration(subject))));

const composePost = async (page, t, pickerLabel, files) => {
  await openTab(page, t('home.tabs.forum'));
  await getButton(page, t('forum.writePost')).last().click();
  await page.getByLabel(t('forum.compose.bodyLabel'), { exact: true }).fill('周末吃了这些');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, pickerLabel);
  await (await fileChooser).setFiles(files);
};

const openPublishedPost = async (page, t) => {
  await pressButton(page, t('forum.compose.publish'));
  await page.getByRole('button', { name: '周末吃了这些' }).click();
};

const swipeLeft = async (page) => {
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 8 });
  await page.mouse.up();
};

test('shows the upload tiles, the gallery and the viewer', async ({
  page,
  t,
  openApp,
  captureScreen,
}) => {
  const longImage = toPickedFile(await renderLongImage());
  const photos = await renderPhotos(['dimSum', 'noodles', 'bubbleTea', 'bakery']);
  await openApp(await createUser({ displayName: '林小满' }));
  await page.route(`${getApiUrl()}/media`, (route) => route.abort(), { times: 1 });

  await composePost(page, t, t('media.addPhotos'), [...photos, longImage]);
  await getButton(page, t('media.removePhoto', { number: 5 })).scrollIntoViewIfNeeded();
  await expect(getButton(page, t('media.retryUpload'))).toBeVisible();
  await captureScreen('upload-failed');

  await openPublishedPost(page, t);
  const fourthPhoto = getButton(page, t('media.viewPhoto', { number: 4, total: 5 }));
  await expect(fourthPhoto).toBeVisible();
  await captureScreen('post-gallery');

  await fourthPhoto.click();
  await captureScreen('photo-viewer');

  await pressButton(page, t('media.nextPhoto'));
  await captureScreen('photo-viewer-long-image');
});

test.describe('photo viewer', ENGLISH_ONLY, () => {
  test.beforeEach(async ({ page, t, openApp }) => {
    const files = [...(await renderPhotos(['dimSum'])), toPickedFile(await renderLongImage())];
    await openApp(await createUser());
    await composePost(page, t, t('media.addPhotos'), files);
    await openPublishedPost(page, t);
    await expect(getButton(page, 'View photo 2 of 2')).toBeVisible();
    await pressButton(page, 'View photo 1 of 2');
    await getButton(page, 'Next photo').hover();
  });

  test('zooms on a double tap', async ({ page, viewport }) => {
    await page.mouse.dblclick(200, 400, { delay: 20 });

    const getWidth = async () =>
      (await page.getByTestId('viewer-image').first().boundingBox()).width;
    await expect.poll(getWidth).toBeGreaterThan(2 * viewport.width);
  });

  test('swipes to a long image at full width', async ({ page, viewport }) => {
    await swipeLeft(page);

    const image = page.getByTestId('long-image-page').getByTestId('viewer-image');
    const { width, height } = await image.boundingBox();
    expect(width).toBe(viewport.width);
    expect(height).toBeGreaterThan(viewport.height);
  });
});

test('stops a video that scrolls away', ENGLISH_ONLY, async ({ page, t, openApp }, testInfo) => {
  const author = await createUser();
  for (let index = 0; index < 15; index += 1) {
    await requireSuccess(author.api.post('/posts', { cityId: author.cityId, body: 'Older post' }));
  }
  const videoPath = await renderTestVideo(testInfo.outputPath('video.mp4'), { durationSec: 60 });
  await openApp(author);
  await composePost(page, t, t('media.addVideo'), videoPath);
  await pressButton(page, t('forum.compose.publish'));
  await pressButton(page, t('media.playVideo'));
  const { y, height } = await page.locator('video').boundingBox();

  // Only just out of view, so that the list does not recycle the cell.
  await page.mouse.wheel(0, y + height);

  await expect(page.locator('video')).toHaveCount(0);
});
