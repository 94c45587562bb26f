import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { EVENT_LISTINGS } from '@guzhi/dev/sampleContent/eventListings.js';

import { createUser } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';
import { getButtonContaining, getVisibleText, openTab, pressButton } from './support/locators.js';

const { badminton, taxClinic } = EVENT_LISTINGS;

test("shows a member's event screens", async ({ page, t, openApp, captureScreen }) => {
  await openApp('member');
  await openTab(page, t('events.title'));
  await expect(page.getByRole('button', { name: badminton.title })).toBeVisible();
  await captureScreen('events');

  await getButtonContaining(page, taxClinic.title).click();
  await expect(page.getByRole('button', { name: t('events.rsvp.signUp') })).toBeVisible();
  await captureScreen('event-detail');

  await pressButton(page, t('common.back'));
  await openTab(page, t('events.lists.going.label'));
  await getButtonContaining(page, badminton.title).click();
  await expect(getVisibleText(page, badminton.announcement)).toBeVisible();
  await captureScreen('event-detail-waitlisted');
});

test("shows a host's event screens", async ({ page, t, openApp, captureScreen }) => {
  await openApp('host');
  await getButtonContaining(page, badminton.title).click();
  await page.getByRole('button', { name: t('events.attendees.title') }).scrollIntoViewIfNeeded();
  await captureScreen('event-detail-host');

  await getButtonContaining(page, t('events.attendees.title')).click();
  await expect(getVisibleText(page, 'Kevin Zhang')).toBeVisible();
  await captureScreen('event-attendees');

  await pressButton(page, t('common.back'));
  await getButtonContaining(page, t('events.host.announce')).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('event-announcement');

  await pressButton(page, t('common.back'));
  await getButtonContaining(page, t('events.host.edit')).click();
  await expect(page.getByRole('textbox', { name: t('events.form.title') })).toHaveValue(
    badminton.title,
  );
  await captureScreen('event-form');
});

test.describe('on a phone in Shanghai', { tag: '@english-only' }, () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('publishes 19:00 as Toronto summer time and names the zone', async ({ page, openApp }) => {
    const host = await openApp(await createUser());
    await openTab(page, 'Events');
    await pressButton(page, 'Create event');

    await page.getByRole('textbox', { name: 'Title' }).fill('Picnic');
    await pressButton(page, /^Starts/);
    await page.getByRole('textbox', { name: 'Starts' }).fill('2099-07-18T19:00');
    await pressButton(page, 'Done');
    await page.getByRole('textbox', { name: 'Venue' }).fill('Trinity Bellwoods Park');
    await page.getByRole('textbox', { name: 'Description' }).fill('Bring a blanket.');
    await pressButton(page, 'Publish');
    await page.getByTestId('map').filter({ visible: true }).click();
    await pressButton(page, 'Confirm pin');
    await pressButton(page, 'Publish');

    await expect(getVisibleText(page, 'Sat, Jul 18, 2099 · 7:00 PM – 9:00 PM')).toBeVisible();
    await expect(getVisibleText(page, 'Toronto time')).toBeVisible();
    const { items } = await requireSuccess(host.api.get('/events?going=true'));
    expect(items).toMatchObject([{ startAt: '2099-07-18T23:00:00.000Z' }]);
  });
});
