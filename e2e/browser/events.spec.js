import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { EVENT_LISTINGS } from '@guzhi/dev/sampleContent/eventListings.js';

import { createUser } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';

const { badminton, taxClinic } = EVENT_LISTINGS;

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const clickTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

test("shows a member's event screens", async ({ page, t, openApp, captureScreen }) => {
  await openApp('member');
  await clickTab(page, t('events.title'));
  await expect(page.getByRole('button', { name: badminton.title })).toBeVisible();
  await captureScreen('events');

  await clickButton(page, taxClinic.title);
  await expect(page.getByRole('button', { name: t('events.rsvp.signUp') })).toBeVisible();
  await captureScreen('event-detail');

  await clickButton(page, t('common.back'));
  await clickTab(page, t('events.lists.going.label'));
  await clickButton(page, badminton.title);
  await expect(getVisibleText(page, badminton.announcement)).toBeVisible();
  await captureScreen('event-detail-waitlisted');
});

test("shows a host's event screens", async ({ page, t, openApp, captureScreen }) => {
  await openApp('host');
  await clickButton(page, badminton.title);
  await page.getByRole('button', { name: t('events.attendees.title') }).scrollIntoViewIfNeeded();
  await captureScreen('event-detail-host');

  await clickButton(page, t('events.attendees.title'));
  await expect(getVisibleText(page, 'Kevin Zhang')).toBeVisible();
  await captureScreen('event-attendees');

  await clickButton(page, t('common.back'));
  await clickButton(page, t('events.host.announce'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('event-announcement');

  await clickButton(page, t('common.back'));
  await clickButton(page, t('events.host.edit'));
  await expect(page.getByRole('textbox', { name: t('events.form.title') })).toHaveValue(
    badminton.title,
  );
  await captureScreen('event-form');
});

test.describe('on a phone in Shanghai', { tag: '@english-only' }, () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('publishes 19:00 as Toronto summer time and names the zone', async ({ page, openApp }) => {
    const host = await openApp(await createUser());
    await clickTab(page, 'Events');
    await clickButton(page, 'Create event');

    await page.getByRole('textbox', { name: 'Title' }).fill('Picnic');
    await clickButton(page, /^Starts/);
    await page.getByRole('textbox', { name: 'Starts' }).fill('2099-07-18T19:00');
    await clickButton(page, 'Done');
    await page.getByRole('textbox', { name: 'Venue' }).fill('Trinity Bellwoods Park');
    await page.getByRole('textbox', { name: 'Description' }).fill('Bring a blanket.');
    await clickButton(page, 'Publish');
    await page.getByTestId('map').filter({ visible: true }).click();
    await clickButton(page, 'Confirm pin');
    await clickButton(page, 'Publish');

    await expect(getVisibleText(page, 'Sat, Jul 18 · 7:00 PM – 9:00 PM')).toBeVisible();
    await expect(getVisibleText(page, 'Toronto time')).toBeVisible();
    const { items } = await requireSuccess(host.api.get('/events?going=true'));
    expect(items).toMatchObject([{ startAt: '2099-07-18T23:00:00.000Z' }]);
  });
});
