import { readFile } from 'node:fs/promises';

import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createUser } from '../support/backend.js';
import { createFullEvent } from '../support/events.js';
import { expect, test } from './support/fixtures.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const openSettings = async (page, t) => {
  await page.getByRole('button', { name: t('home.account'), exact: true }).click();
  await pressButton(page, t('profile.settings'));
};

const promoteFromWaitlist = async (user) => {
  const { event, attendee } = await createFullEvent(user.cityId);
  await requireSuccess(user.api.put(`/events/${event.id}/rsvp`));
  await requireSuccess(attendee.api.delete(`/events/${event.id}/rsvp`));
};

test('shows the inbox', async ({ page, t, openApp, captureScreen }) => {
  await openApp('member');
  await pressButton(page, t('notifications.title'));
  await expect(page.getByText(t('notifications.unread')).first()).toBeVisible();
  await captureScreen('notifications');
});

test('adds a notification to an open, empty inbox', async ({ page, t, openApp, captureScreen }) => {
  const user = await createUser();
  await openApp(user);
  await pressButton(page, t('notifications.title'));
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
    await pressButton(page, t(`settings.${key}.title`));
    await expect(page.getByRole('heading', { name: t(`settings.${key}.title`) })).toBeVisible();
    await captureScreen(screenshotName);
    await pressButton(page, t('common.back'));
  }

  await pressButton(page, t('settings.about.title'));
  await captureScreen('about');

  await page.getByRole('link', { name: t('settings.legalPages.privacy') }).click();
  await expect(page).toHaveTitle(t('settings.legalPages.privacy'));
  await captureScreen('privacy-policy');
});

test('exports, then deletes an account', { tag: '@english-only' }, async ({ page, t, openApp }) => {
  const user = await createUser();
  await openApp(user);
  await openSettings(page, t);
  await pressButton(page, t('settings.deletion.title'));

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, t('settings.export'));
  const json = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(JSON.parse(json).profile.id).toBe(user.id);

  await pressButton(page, t('settings.deletion.submit'));
  await pressButton(page, t('settings.deletion.confirm'));

  await expect(page.getByRole('textbox', { name: t('auth.email') })).toBeVisible();
  expect((await user.api.get('/me')).status).toBe(401);
});
