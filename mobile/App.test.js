import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useChangeLanguage } from './hooks/useChangeLanguage';
import { useDraft } from './hooks/useDraft';
import { getCurrentLocale } from './locales/i18n';
import { getMe } from './services/authApi';
import { readDraft } from './services/draftStore';
import { readDeviceStorage, waitUntilStored } from './test/deviceStorage';
import { renderApp, renderHookWithProviders, renderScreen } from './test/renderApp';
import { pressButton, signIn, signOut } from './test/sessionSteps';

const post = buildPost();

const createServer = (user) => createFakeServer({ user, records: { posts: [post] } });

/** A transport whose requests never complete. */
const createStalledTransport = ({ transport }) => ({
  ...transport,
  axiosAdapter: () => new Promise(() => {}),
});

const renderWithPersistedHome = async () => {
  const app = await renderApp({ server: createServer() });
  await waitUntilStored(post.body);
  return app;
};

describe('start', () => {
  test('draws the cached Home before any response', async () => {
    const { server, unmount } = await renderWithPersistedHome();
    unmount();

    await renderApp({ server, adapters: { transport: createStalledTransport(server) } });

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  test('draws the cached Home under the banner while offline', async () => {
    const { server, adapters, unmount } = await renderWithPersistedHome();
    unmount();
    adapters.network.setOnline(false);

    await renderApp({ server, adapters });

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  test('offers a retry when GET /me times out and no user is cached', async () => {
    const server = createServer();
    server.failNext('GET /me', 'timeout');
    await renderApp({ server });

    await pressButton('Try again');

    expect(await screen.findByText(post.body)).toBeOnTheScreen();
  });

  test("applies the user's language over the device's", async () => {
    await renderApp({ server: createServer({ language: 'zh' }) });

    expect(await screen.findByRole('tab', { name: '首页' })).toBeOnTheScreen();
  });

  test('gives the crash reporter the user id', async () => {
    const { server, adapters } = await renderApp();

    await waitFor(() =>
      expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(server.user.id),
    );
  });
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const { server } = await renderApp();

    await signOut();

    const [{ headers }] = server.findRequests('DELETE /auth/session');
    expect(headers.authorization).toBe(`Bearer ${server.token}`);
  });

  test('clears the token when the server is unreachable', async () => {
    const { server, adapters } = await renderApp();
    server.failNext('DELETE /auth/session', 'network_error');

    await signOut();

    expect(await adapters.tokenStore.getToken()).toBeNull();
  });

  test('deletes the persisted cache', async () => {
    await renderWithPersistedHome();

    await signOut();

    expect(await readDeviceStorage()).not.toContain('guzhi.queryCache');
  });

  test('shows the next session nothing from the cache', async () => {
    const { server } = await renderWithPersistedHome();
    await signOut();
    server.failNext('GET /cities/:id/home', 'timeout');

    await signIn();

    await screen.findByText("Couldn't load this");
    expect(screen.queryByText(post.body)).toBeNull();
  });
});

describe('errors that concern the whole app', () => {
  test.each([
    ['unauthenticated', 'Send code'],
    ['suspended', 'Your account is suspended. You can still read.'],
    ['update_required', 'Time to update'],
  ])('code %s shows "%s"', async (code, expectedText) => {
    const { server } = await renderApp();
    server.failNext('GET /cities', code);

    await pressButton('Toronto, change city');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  describe('a render error', () => {
    const renderError = new Error('render failed');
    const AppleButton = jest.fn();
    const appleSignIn = { isAvailable: async () => true, Button: AppleButton };

    const renderCrashedApp = async () => {
      AppleButton.mockImplementation(() => {
        throw renderError;
      });
      const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
      const app = await renderScreen('Home', { adapters: { appleSignIn } });
      app.server.expireSessions();
      await pressButton('Toronto, change city');
      await screen.findByText('Something went wrong');
      consoleError.mockRestore();
      return app;
    };

    test('goes to the crash reporter', async () => {
      const { adapters } = await renderCrashedApp();

      expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(renderError);
    });

    test('offers a restart', async () => {
      await renderCrashedApp();
      AppleButton.mockReturnValue(null);

      await pressButton('Restart');

      expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
    });
  });
});

describe('drafts', () => {
  const payload = { body: 'Unsent text' };

  const renderUnsavedDraft = async () => {
    const { result, server } = await renderHookWithProviders(() => useDraft('post:new'));
    await waitFor(() => expect(result.current.isLoaded).toBe(true));
    result.current.save(payload);
    return server;
  };

  test('a 401 keeps the text that was being typed', async () => {
    const server = await renderUnsavedDraft();
    server.expireSessions();

    await act(() => getMe().catch(() => {}));

    expect(await readDraft(server.user.id, 'post:new')).toMatchObject({ payload });
  });

  test('a move to the background writes the draft at once', async () => {
    const server = await renderUnsavedDraft();
    const [, appStateListener] = AppState.addEventListener.mock.lastCall;

    appStateListener('background');

    expect(await readDraft(server.user.id, 'post:new')).toMatchObject({ payload });
  });
});

describe('useChangeLanguage while signed in', () => {
  test("saves the user's language", async () => {
    const { result, server } = await renderHookWithProviders(useChangeLanguage);

    await act(() => result.current({ language: 'zh' }));

    expect(server.user.language).toBe('zh');
  });

  test('returns to the previous language when PATCH /me fails', async () => {
    const { result, server } = await renderHookWithProviders(useChangeLanguage);
    server.failNext('PATCH /me', 'timeout');

    await act(() => result.current({ language: 'zh' }));

    expect(getCurrentLocale().language).toBe('en');
  });
});
