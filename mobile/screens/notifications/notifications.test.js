import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildEvent } from '@guzhi/dev/fakeServer/eventFactories';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildNotification } from '@guzhi/dev/fakeServer/notificationFactories';
import { createPushAdapters } from '@guzhi/dev/jest/createTestAdapters';
import { act, screen, waitFor } from '@testing-library/react-native';

import en from '../../locales/en';
import { navigationRef } from '../../navigation/navigationRef';
import { ROUTES_BY_STAGE } from '../../navigation/routes';
import { renderApp, renderScreen } from '../../test/renderApp';
import { pressButton, signOut } from '../../test/sessionSteps';
import { NOTIFICATION_TYPES } from './notificationTypes';

const post = buildPost();

const buildReplyNotification = (fields) => buildNotification({ targetId: post.id, ...fields });

const createServer = (notifications = []) =>
  createFakeServer({ records: { posts: [post], notifications } });

const deliverNotification = (server, { isPushEnabled = true } = {}) =>
  act(async () => {
    const notification = buildReplyNotification();
    server.records.notifications.unshift(notification);
    server.socket.receive('notification:created', { ...notification, isPushEnabled });
  });

const findBell = (name) => screen.findByRole('button', { name });

describe.each(Object.keys(NOTIFICATION_KIND_BY_TYPE))('type %s', (type) => {
  test('has a headline', () => {
    expect(en.notifications.headlines).toHaveProperty(type);
  });

  test('opens a screen that exists', () => {
    const [routeName] = NOTIFICATION_TYPES[type].getRoute(buildNotification({ type }));

    expect(ROUTES_BY_STAGE.signedIn).toHaveProperty(routeName);
  });
});

describe('the bell on Home', () => {
  let server;

  beforeEach(async () => {
    server = createServer([buildReplyNotification()]);
    await renderApp({ server });
    await findBell('Notifications, 1 unread');
  });

  test('counts a notification that arrives on the socket', async () => {
    await deliverNotification(server);

    expect(await findBell('Notifications, 2 unread')).toBeOnTheScreen();
  });

  test('refetches the count on reconnect', async () => {
    server.records.notifications.push(buildReplyNotification());

    await act(async () => server.socket.disconnect().connect());

    expect(await findBell('Notifications, 2 unread')).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  test("opens a tapped notification's target", async () => {
    await renderScreen('Notifications', { server: createServer([buildReplyNotification()]) });

    await pressButton(/Kevin replied to you/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PostDetail',
      params: { id: post.id },
    });
  });

  test('marks only the tapped notification as read', async () => {
    const server = createServer([
      buildReplyNotification({ text: 'Tapped' }),
      buildReplyNotification(),
    ]);
    await renderScreen('Notifications', { server });

    await pressButton(/Tapped/);
    await pressButton('Back');

    await waitFor(() => expect(screen.getAllByText('Unread')).toHaveLength(1));
  });

  test('marks every notification as read', async () => {
    const server = createServer([buildReplyNotification(), buildReplyNotification()]);
    await renderScreen('Notifications', { server });
    await screen.findAllByText('Unread');

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryAllByText('Unread')).toHaveLength(0));
  });
});

describe('the push permission', () => {
  test('is not requested at launch', async () => {
    await renderScreen('Notifications');

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  test('is requested from the inbox, and its token is stored', async () => {
    const { server } = await renderScreen('Notifications');

    await pressButton('Turn on');

    await waitFor(() => expect(server.user.pushToken).toBe('fake-push-token'));
  });

  test('is requested after an event sign-up', async () => {
    const event = buildEvent();
    const server = createFakeServer({ records: { events: [event] } });
    await renderScreen('EventDetail', { server, params: { id: event.id } });

    await pressButton('Sign up');

    await waitFor(() => expect(server.user.pushToken).toBe('fake-push-token'));
  });
});

describe('with the push permission granted before launch', () => {
  let server;
  let adapters;

  beforeEach(async () => {
    server = createServer();
    adapters = createPushAdapters('granted');
    await renderApp({ server, adapters });
    await waitFor(() => expect(server.user.pushToken).toBe('fake-push-token'));
  });

  test('displays the headline, the target and the excerpt', async () => {
    await deliverNotification(server);

    expect(adapters.displayPush.mock.calls).toMatchObject([
      [{ title: 'Kevin replied to you', body: 'Dentist in North York?\nTry Dr. Li on Finch.' }],
    ]);
  });

  test('displays a default headline for an unknown type', async () => {
    const notification = buildNotification({ type: 'added_later', isPushEnabled: true });

    await act(async () => server.socket.receive('notification:created', notification));

    expect(adapters.displayPush.mock.lastCall[0].title).toBe('You have a new notification');
  });

  test('displays nothing when isPushEnabled is false', async () => {
    await deliverNotification(server, { isPushEnabled: false });

    expect(adapters.displayPush).not.toHaveBeenCalled();
  });

  test('opens the target of a tapped system notification', async () => {
    await deliverNotification(server);

    await act(async () => adapters.displayPush.mock.lastCall[0].onClick());

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PostDetail',
      params: { id: post.id },
    });
  });

  test('unregisters the gateway at sign-out', async () => {
    const unregister = jest.spyOn(adapters.createPushGateway.mock.results[0].value, 'unregister');

    await signOut();

    expect(unregister).toHaveBeenCalledTimes(1);
  });
});
