import { expect, test } from './support/fixtures.js';
import { getButton, openTab, pressButton } from './support/locators.js';

test('shows People, its filters, a profile and the request form', async ({
  page,
  t,
  openApp,
  captureScreen,
}) => {
  await openApp('member');
  await openTab(page, t('people.title'));
  await expect(page.getByText(t('people.map.approximate'))).toBeVisible();
  await captureScreen('people-invitation');

  await pressButton(page, t('people.filters.school'));
  await captureScreen('people-school-filter');
  await pressButton(page, 'University of Waterloo');
  await expect(
    page.getByRole('heading', { name: t('people.memberCount', { count: 2 }) }),
  ).toBeVisible();

  await pressButton(page, /Kevin Zhang/);
  await expect(page.getByRole('heading', { name: 'Kevin Zhang' })).toBeVisible();
  await captureScreen('profile');

  await pressButton(page, t('contacts.request.action'));
  await expect(page.getByLabel(t('contacts.form.wechatId'))).toHaveValue('sample_xiaoman');
  await captureScreen('contact-request');
});

test.describe('with location permission', () => {
  test.use({ geolocation: { latitude: 43.768, longitude: -79.413 }, permissions: ['geolocation'] });

  test('shows a cluster, the own profile and its contacts', async ({
    page,
    t,
    openApp,
    captureScreen,
  }) => {
    await openApp('host');
    await openTab(page, t('people.title'));
    await expect(page.getByRole('button', { name: /Daniel Wong/ })).toBeVisible();
    await captureScreen('people');

    await page.getByTestId('map').getByRole('button', { name: '3' }).click();
    await expect(page.getByRole('button', { name: /Daniel Wong/ })).toBeHidden();
    await captureScreen('people-cluster');

    await pressButton(page, /陈一舟/);
    await captureScreen('own-profile');

    await page.getByRole('button', { name: t('contacts.title') }).click();
    await expect(page.getByText(/doubles partner/)).toBeVisible();
    await captureScreen('contacts-received');

    await getButton(page, t('contacts.accept.action')).first().click();
    await expect(getButton(page, t('contacts.accept.submit'))).toBeVisible();
    await captureScreen('contact-accept');
    await pressButton(page, t('common.back'));

    await openTab(page, t('contacts.accepted.tab'));
    await expect(page.getByText('sample_xiaoman')).toBeVisible();
    await captureScreen('contacts-accepted');

    await pressButton(page, t('common.back'));
    await pressButton(page, t('profile.edit'));
    await expect(page.getByLabel(t('onboarding.displayName'))).toHaveValue('陈一舟');
    await captureScreen('edit-profile');
  });
});
