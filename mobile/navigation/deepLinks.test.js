import { buildAppLink, buildShareUrl } from '@guzhi/contract/links';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost, NEW_USER_FIELDS } from '@guzhi/dev/fakeServer/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, renderScreen } from '../test/renderApp';
import { fillRequiredProfile, pressButton, signIn } from '../test/sessionSteps';
import { navigationRef } from './navigationRef';

const post = buildPost();
const target = { type: 'post', id: post.id };

const createServer = (user) => createFakeServer({ user, records: { posts: [post] } });

const setInitialUrl = (url) => Linking.getInitialURL.mockResolvedValueOnce(url);

const emitUrl = (url) => {
  const [, urlListener] = Linking.addEventListener.mock.calls[0];
  act(() => urlListener({ url }));
};

const expectPostDetail = () =>
  waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute()).toMatchObject({
      name: 'PostDetail',
      params: { id: post.id },
    }),
  );

beforeEach(() => {
  Linking.addEventListener.mockClear();
});

test('opens the link that started the app', async () => {
  setInitialUrl(buildAppLink(target));

  await renderApp({ server: createServer() });

  await expectPostDetail();
});

test('closes an open sheet when a link opens', async () => {
  await renderScreen('Settings', { server: createServer() });
  await pressButton('Sign out');
  await screen.findByText('Sign out of Guzhi?');

  emitUrl(buildAppLink(target));
  await expectPostDetail();
  await pressButton('Back');

  expect(screen.queryByText('Sign out of Guzhi?')).toBeNull();
});

test('opens a web link while the app runs', async () => {
  const { server } = await renderApp({ server: createServer() });

  emitUrl(`${buildShareUrl(server.transport.apiUrl, target)}?from=groupmessage`);

  await expectPostDetail();
});

test('opens the link after sign-in and onboarding', async () => {
  setInitialUrl(buildAppLink(target));
  await renderApp({ server: createServer(NEW_USER_FIELDS), isSignedIn: false });

  await signIn();
  await fillRequiredProfile({ displayName: 'New Member', cityName: 'Toronto' });
  await pressButton('Get started');

  await expectPostDetail();
});

test("ignores another host's link", async () => {
  await renderScreen('Home');

  emitUrl(buildShareUrl('https://example.com', target));

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
