import { expect, test } from './support/fixtures.js';
import { openTab, pressButton } from './support/locators.js';

const DIM_SUM_NAME = /榕荫茶楼|Banyan Shade/;
const DIM_SUM_POSITION = { latitude: 43.6536, longitude: -79.3985 };

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp();
  await openTab(page, t('places.title'));
});

test('shows the list, the map, a place and its review form', async ({ page, t, captureScreen }) => {
  await expect(page.getByText(t('location.approximate'))).toBeVisible();
  await captureScreen('places');

  await pressButton(page, t('places.showMap'));
  await page.getByRole('button', { name: DIM_SUM_NAME }).press('Enter');
  const selectedPlace = page.getByRole('button', { name: /318 Spadina/ });
  await expect(selectedPlace).toBeVisible();
  await captureScreen('places-map');

  await selectedPlace.click();
  await expect(page.getByText('416-555-0118')).toBeVisible();
  await captureScreen('place-detail');

  await page
    .getByRole('heading', { name: t('places.reviews.title') })
    .evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByText(/一口两只整虾/)).toBeVisible();
  await captureScreen('place-reviews');

  await pressButton(page, t('places.reviews.write'));
  await page.getByRole('radio', { name: t('places.stars', { count: 4 }) }).click();
  await captureScreen('write-review');
});

test.describe('with location permission', () => {
  test.use({ geolocation: DIM_SUM_POSITION, permissions: ['geolocation'] });

  test('shows Add Place, the pin picker and the duplicate prompt', async ({
    page,
    t,
    captureScreen,
  }) => {
    await pressButton(page, t('places.add'));
    await page.getByLabel(t('places.form.nameZh')).fill('榕蔭酒樓');
    await page.getByRole('radio', { name: t('places.categories.restaurant') }).click();
    await page
      .getByRole('textbox', { name: t('places.form.address') })
      .fill('318 Spadina Ave, M5T 2E7');
    await pressButton(page, t('places.form.submit'));
    await expect(page.getByRole('heading', { name: t('location.pickerTitle') })).toBeVisible();
    await captureScreen('pin-picker');

    await pressButton(page, t('location.useMyLocation'));
    await expect(page.getByText('43.65360, -79.39850')).toBeVisible();
    await pressButton(page, t('location.confirmPin'));
    await captureScreen('add-place');

    await pressButton(page, t('places.form.submit'));
    await expect(page.getByRole('heading', { name: t('places.duplicate.title') })).toBeVisible();
    await captureScreen('duplicate-place');
  });
});
