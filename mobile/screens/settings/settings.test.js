import { NOTIFICATION_KINDS } from '@guzhi/contract/notifications';
import { buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { createPushAdapters } from '@guzhi/dev/jest/createTestAdapters';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import en from '../../locales/en';
import { readAllDraftValues, writeDraft } from '../../services/draftStore';
import { renderApp, renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';

const findSwitch = (name) => screen.findByRole('switch', { name });

const setSwitch = async (name, value) =>
  fireEventAsync(await findSwitch(name), 'valueChange', value);

const pressByRole = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

const confirmDeletion = async () => {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
};

describe('Settings', () => {
  test('applies and saves the chosen language', async () => {
    const { server } = await renderScreen('Settings');

    await pressByRole('radio', '简体中文');

    expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
    await waitFor(() => expect(server.user.language).toBe('zh'));
  });

  test('shares the export as a JSON file', async () => {
    const { server, adapters } = await renderScreen('Settings');

    await pressButton(/Export my data/);

    await waitFor(() => expect(adapters.shareSheet.shareFile).toHaveBeenCalled());
    const [{ text }] = adapters.shareSheet.shareFile.mock.lastCall;
    expect(JSON.parse(text).profile.email).toBe(server.user.email);
  });
});

describe('notification settings', () => {
  test('has a label for every kind', () => {
    expect(Object.keys(en.settings.notifications.kinds)).toEqual(NOTIFICATION_KINDS);
  });

  test('centres a switch in its row', async () => {
    await renderScreen('NotificationSettings');

    expect(await findSwitch('Replies')).toHaveStyle({ alignSelf: 'center' });
  });

  test('sends only the changed kind and channel', async () => {
    const { server } = await renderScreen('NotificationSettings');
    await pressByRole('tab', 'By e-mail');

    await setSwitch('Replies', false);

    await waitFor(() =>
      expect(server.records.notificationSettingUpdates).toEqual([{ replies: { email: false } }]),
    );
  });

  test('restores a switch whose request fails', async () => {
    const { server } = await renderScreen('NotificationSettings');
    await findSwitch('Replies');
    server.failNext('PATCH /me/notification-settings', 'network_error');
    server.failNext('GET /me/notification-settings', 'network_error');

    await setSwitch('Replies', false);

    await screen.findByText(en.errors.codes.network_error);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Replies' })).toBeChecked());
  });

  test('says that the permission is denied', async () => {
    await renderScreen('NotificationSettings', { adapters: createPushAdapters('denied') });

    expect(await screen.findByText(/off in your phone's settings/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  let server;
  let adapters;

  beforeEach(async () => {
    ({ server, adapters } = await renderScreen('DeleteAccount'));
  });

  test('sends nothing before the confirmation', async () => {
    await pressButton('Delete my account');

    await screen.findByText('Delete your account?');
    expect(server.findRequests('DELETE /me')).toEqual([]);
  });

  test.each([true, false])('sends deleteContent=%s', async (deleteContent) => {
    await setSwitch('Also delete what I wrote', deleteContent);

    await confirmDeletion();

    await screen.findByLabelText('E-mail');
    expect(server.findRequests('DELETE /me')).toMatchObject([
      { query: { deleteContent: String(deleteContent) } },
    ]);
  });

  test("erases that account's drafts and their files, and no other account's", async () => {
    const fileName = await adapters.draftFiles.copyFile(buildPickedImage());
    await writeDraft(server.user.id, 'post:new', { payload: { media: [{ fileName }] } });
    await writeDraft('other-user', 'post:new', { payload: { body: 'Kept' } });

    await confirmDeletion();

    await screen.findByText(en.settings.deletion.done);
    expect(await readAllDraftValues()).toEqual([{ body: 'Kept' }]);
    expect(await adapters.draftFiles.listFileNames()).toEqual([]);
  });

  test('keeps the session when the request fails', async () => {
    server.failNext('DELETE /me', 'network_error');

    await confirmDeletion();

    await screen.findByText(en.errors.codes.network_error);
    expect(await adapters.tokenStore.getToken()).toBe(server.token);
  });
});

test.each([
  ['Welcome', () => renderApp({ isSignedIn: false })],
  ['About', () => renderScreen('About')],
])('%s opens the privacy policy in the interface language', async (_, renderPage) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  const { server } = await renderPage();

  await pressByRole('link', 'Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(`${server.transport.apiUrl}/legal/privacy?lang=en`);
});
