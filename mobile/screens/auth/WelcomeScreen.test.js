import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { NEW_USER_FIELDS } from '@guzhi/dev/fakeServer/factories';
import { createTestAdapters } from '@guzhi/dev/jest/createTestAdapters';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { pressButton, requestCode, signIn, fillField } from '../../test/sessionSteps';

const EMAIL = 'member@example.com';

const renderWelcome = (options) => renderApp({ isSignedIn: false, ...options });

const findLoadedHome = () => screen.findByText('Be the first to post here');

const createGoogleAdapters = (credential) => ({
  googleSignIn: { isAvailable: async () => true, signIn: async () => credential },
});

describe('language toggle', () => {
  const selectChinese = () => fireEventAsync.press(screen.getByText('简体'));

  test('keeps the choice after a restart', async () => {
    const { unmount } = await renderWelcome();
    await selectChinese();
    unmount();

    await renderWelcome();

    expect(screen.getByText('获取验证码')).toBeOnTheScreen();
  });

  test('sets the language of the mail', async () => {
    const { server } = await renderWelcome();
    await selectChinese();

    await fillField('邮箱', EMAIL);
    await pressButton('获取验证码');

    await screen.findByLabelText('验证码');
    expect(server.findRequests('POST /auth/code')[0].body.language).toBe('zh');
  });

  test("overrides a new account's default language in onboarding", async () => {
    const server = createFakeServer({ user: { ...NEW_USER_FIELDS, language: 'en' } });
    await renderWelcome({ server, adapters: createGoogleAdapters({ idToken: 'id-token' }) });
    await selectChinese();

    fireEvent.press(await screen.findByRole('button', { name: '通过 Google 继续' }));

    expect(await screen.findByText('欢迎来到故知')).toBeOnTheScreen();
  });
});

describe('e-mail step', () => {
  test('normalizes a full-width address', async () => {
    await renderWelcome();

    await requestCode(' Mei＠Example.com ');

    expect(await screen.findByText('mei@example.com')).toBeOnTheScreen();
  });

  test('shows a field error for an invalid address', async () => {
    await renderWelcome();

    await requestCode('member');

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  });

  test('allows an immediate retry after an SMTP failure', async () => {
    const { server } = await renderWelcome();
    server.failNext('POST /auth/code', 'mail_unavailable');
    await requestCode(EMAIL);
    await screen.findByText("We couldn't send the e-mail. Please try again.");

    await pressButton('Send code');

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });

  test('opens the code step when the server has just mailed a code', async () => {
    const { server } = await renderWelcome();
    server.failNext('POST /auth/code', 'rate_limited');

    await requestCode(EMAIL);

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  });

  test('keeps the address for a correction', async () => {
    await renderWelcome();
    await requestCode(EMAIL);

    await pressButton('Change e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('code step', () => {
  test('submits a full-width code once it has six digits', async () => {
    const { server } = await renderWelcome();

    await signIn('１２３ ４５６');

    await findLoadedHome();
    expect(server.findRequests('POST /auth/email')[0].body.code).toBe('123456');
  });

  test('stores the token in the token store', async () => {
    const { server, adapters } = await renderWelcome();

    await signIn();

    await findLoadedHome();
    expect(await adapters.tokenStore.getToken()).toBe(server.token);
  });

  test('shows a field error for a wrong code', async () => {
    const { server } = await renderWelcome();
    server.failNext('POST /auth/email', 'invalid_code');
    await requestCode(EMAIL);

    await fillField('Code', '123456');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('shows a countdown instead of the resend button', async () => {
    await renderWelcome();

    await requestCode(EMAIL);

    expect(await screen.findByText(/^Resend in \d+s$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
  });

  test('resends the code after a minute', async () => {
    const { server } = await renderWelcome();
    await requestCode(EMAIL);
    await screen.findByLabelText('Code');
    const getRealTime = Date.now;
    const dateNow = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60_000);

    await pressButton('Resend code');

    await screen.findByText('A new code is on its way.');
    dateNow.mockRestore();
    expect(server.findRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('identity providers', () => {
  test('shows no button for an unavailable provider', async () => {
    await renderWelcome({ adapters: createGoogleAdapters(null) });

    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(screen.queryByRole('button', { name: 'Apple' })).toBeNull();
  });

  test.each([
    ['apple', 'appleSignIn', 'Apple'],
    ['google', 'googleSignIn', 'Continue with Google'],
  ])('sends the %s ID token to the server', async (provider, adapterName, buttonName) => {
    const adapter = createTestAdapters()[adapterName];
    adapter.isAvailable.mockResolvedValue(true);
    adapter.signIn.mockResolvedValue({ idToken: 'id-token' });
    const { server } = await renderWelcome({ adapters: { [adapterName]: adapter } });

    fireEvent.press(await screen.findByRole('button', { name: buttonName }));

    await findLoadedHome();
    expect(server.findRequests(`POST /auth/${provider}`)[0].body.idToken).toBe('id-token');
  });

  test("sends no request when the user cancels the provider's dialog", async () => {
    const { server } = await renderWelcome({ adapters: createGoogleAdapters(null) });

    await pressButton('Continue with Google');

    expect(server.requests).toEqual([]);
  });
});
