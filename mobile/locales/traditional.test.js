import { buildArticle } from '@guzhi/dev/fakeServer/articleFactories';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildEvent } from '@guzhi/dev/fakeServer/eventFactories';
import { buildCity, buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildPlace } from '@guzhi/dev/fakeServer/placeFactories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { useChangeLanguage } from '../hooks/useChangeLanguage';
import { useSavedItems } from '../screens/saved/hooks/useSavedItems';
import { renderApp, renderHookWithProviders, renderScreen } from '../test/renderApp';
import { fillField, pressButton } from '../test/sessionSteps';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(() => [{ languageTag: 'en-CA' }]),
}));

const TRADITIONAL = { language: 'zh', chineseScript: 'traditional' };

const setDeviceLanguage = (languageTag) => getLocales.mockReturnValue([{ languageTag }]);

const renderInTraditional = (routeName, records, params) =>
  renderScreen(routeName, { server: createFakeServer({ user: TRADITIONAL, records }), params });

beforeEach(() => setDeviceLanguage('en-CA'));

describe('choosing Traditional', () => {
  test('the first launch follows a zh-Hant-HK device', async () => {
    setDeviceLanguage('zh-Hant-HK');

    await renderApp({ isSignedIn: false });

    expect(screen.getByRole('button', { name: '取得驗證碼' })).toBeOnTheScreen();
  });

  test('Welcome sends the script with the code request', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await fireEventAsync.press(screen.getByRole('tab', { name: '繁體' }));

    await fillField('電郵', 'member@example.com');
    await pressButton('取得驗證碼');

    await screen.findByLabelText('驗證碼');
    expect(server.findRequests('POST /auth/code')[0].body).toMatchObject(TRADITIONAL);
  });

  test('Settings saves the script to the account', async () => {
    const { server } = await renderScreen('Settings');

    await fireEventAsync.press(await screen.findByRole('radio', { name: '繁體中文' }));

    await waitFor(() => expect(server.user).toMatchObject(TRADITIONAL));
  });

  test('reloads the saved items, whose titles the server localizes', async () => {
    const { result, server } = await renderHookWithProviders(() => ({
      savedItems: useSavedItems().data,
      changeLanguage: useChangeLanguage(),
    }));
    await waitFor(() => expect(result.current.savedItems).toBeDefined());

    await act(() => result.current.changeLanguage(TRADITIONAL));

    expect(server.findRequests('GET /me/saved')).toHaveLength(2);
  });
});

describe('the Traditional interface', () => {
  test('shows Traditional city and country names', async () => {
    const seoul = buildCity({
      nameZh: '首尔',
      nameZhHant: '首爾',
      region: null,
      regionZh: null,
      regionZhHant: null,
      countryCode: 'KR',
    });

    await renderInTraditional('CityPicker', { cities: [seoul] });

    expect(await screen.findByRole('button', { name: '首爾，韓國' })).toBeOnTheScreen();
  });

  test('shows Traditional weekdays', async () => {
    await renderInTraditional('Events', {
      events: [buildEvent({ startLocal: '2099-01-03T19:00' })],
    });

    expect(await screen.findByText('2099年1月3日 週六 19:00')).toBeOnTheScreen();
  });

  test.each([
    ['Forum', { posts: [buildPost({ title: '哪里理发' })] }, '哪里理发'],
    ['Places', { places: [buildPlace({ nameZh: '金龙酒楼' })] }, '金龙酒楼'],
  ])("keeps members' text as written on %s", async (routeName, records, expectedText) => {
    await renderInTraditional(routeName, records);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('an article', () => {
  const article = buildArticle({ bodyZh: '记得换雪胎', bodyZhHant: '記得換雪胎' });
  const records = { articles: [article] };

  test('opens in Traditional', async () => {
    await renderInTraditional('Article', records, { id: article.id });

    expect(await screen.findByText(article.bodyZhHant)).toBeOnTheScreen();
  });

  test("uses the reader's script under an English interface", async () => {
    const server = createFakeServer({ user: { ...TRADITIONAL, language: 'en' }, records });
    await renderScreen('Article', { server, params: { id: article.id } });

    await fireEventAsync.press(await screen.findByRole('tab', { name: '中文' }));

    expect(await screen.findByText(article.bodyZhHant)).toBeOnTheScreen();
  });
});
