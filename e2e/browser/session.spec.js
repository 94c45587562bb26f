import { findSignInCode } from '@guzhi/dev/smtpCatcher.js';

import { createEmail, getMails } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { pressButton } from './support/locators.js';

test('shows the screens from Welcome to an empty Home', async ({
  page,
  t,
  openApp,
  captureScreen,
}) => {
  const email = createEmail();
  await openApp(null);
  await expect(page.getByRole('heading', { name: t('auth.title') })).toBeVisible();
  await captureScreen('welcome');

  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  const codeInput = page.getByRole('textbox', { name: t('auth.code') });
  await expect(codeInput).toBeVisible();
  await captureScreen('welcome-code');

  await codeInput.fill(findSignInCode(await getMails(email), email));
  await page.getByRole('textbox', { name: t('onboarding.displayName') }).fill('小梅 Mei');
  await page.getByRole('button', { name: t('onboarding.cityPlaceholder') }).click();
  await expect(page.getByRole('heading', { name: t('cities.popular') })).toBeVisible();
  await captureScreen('city-picker');

  await page.getByPlaceholder(t('cities.searchPlaceholder')).fill('wengehua');
  await pressButton(page, /^(Vancouver|温哥华|溫哥華).+(British Columbia|不列[颠顛])/);
  await page.getByText(t('onboarding.interests.hiking')).click();
  await captureScreen('onboarding');

  await page.getByText(t('onboarding.visibleInPeopleHint')).scrollIntoViewIfNeeded();
  await captureScreen('onboarding-end');

  await page.getByRole('button', { name: t('onboarding.submit') }).click();
  await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
  await captureScreen('home-empty');
});

test('shows Home with content', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByRole('heading', { name: t('home.newestPosts') })).toBeVisible();
  await captureScreen('home');
});
