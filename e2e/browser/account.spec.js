import { readFile } from 'node:fs/promises';

import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createUser } from '../support/backend.js';
import { createFullEvent } from '../support/events.js';
import { expect, test } from './support/fixtures.js';
import { getButtonContaining, pressButton } from './support/locators.js';

const openSettings = async (page, t) => {
  await pressButton(page, t('home.account'));
  await pressButton(page, t('profile.settings'));
};

const promoteFromWaitlist = async (user) => {
  const { event, attendee } = await createFullEvent(user.cityId);
  await requireSuccess(user.api.put(`/events/${event.id}/rsvp`));
  await requireSuccess(attendee.api.delete(`/events/${event.id}/rsvp`));
};

test('shows the inbox', async ({ page, t, openApp, captureScreen }) => {
  await openApp('member');
  await getButtonContaining(page, t('notifications.title')).click();
  await expect(page.getByText(t('notifications.unread')).first()).toBeVisible();
  await captureScreen('notifications');
});

test('adds a notification to an open, empty inbox', async ({ page, t, openApp, captureScreen }) => {
  const user = await createUser();
  await openApp(user);
  await getButtonContaining(page, t('notifications.title')).click();
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen('notifications-empty');

  await promoteFromWaitlist(user);

  await expect(page.getByText(t('notifications.headlines.rsvp_promoted'))).toBeVisible();
});

test('shows the settings screens and a legal page', async ({ page, t, openApp, captureScreen }) => {
  await openApp('host');
  await openSettings(page, t);
  await captureScreen('settings');

  for (const [key, screenshotName] of [
    ['notifications', 'notification-settings'],
    ['deletion', 'delete-account'],
  ]) {
    await getButtonContaining(page, t(`settings.${key}.title`)).click();
    await expect(page.getByRole('heading', { name: t(`settings.${key}.title`) })).toBeVisible();
    await captureScreen(screenshotName);
    await pressButton(page, t('common.back'));
  }

  await getButtonContaining(page, t('settings.about.title')).click();
  await captureScreen('about');

  await page.getByRole('link', { name: t('settings.legalPages.privacy') }).click();
  await expect(page).toHaveTitle(t('settings.legalPages.privacy'));
  await captureScreen('privacy-policy');
});

test('exports, then deletes an account', { tag: '@english-only' }, async ({ page, t, openApp }) => {
  const user = await createUser();
  await openApp(user);
  await openSettings(page, t);
  await getButtonContaining(page, t('settings.deletion.title')).click();

  const downloadPromise = page.waitForEvent('download');
  await getButtonContaining(page, t('settings.export')).click();
  const json = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(JSON.parse(json).profile.id).toBe(user.id);

  await pressButton(page, t('settings.deletion.submit'));
  await pressButton(page, t('settings.deletion.confirm'));

  await expect(page.getByRole('textbox', { name: t('auth.email') })).toBeVisible();
  expect((await user.api.get('/me')).status).toBe(401);
});
