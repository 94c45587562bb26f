import { EventEmitter } from 'node:events';

import * as Notifications from 'expo-notifications';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'notification-1', type: 'rsvp_promoted', actor: null };
const DATA = { json: JSON.stringify(NOTIFICATION) };
const TEXT = { title: '候补成功', body: '周五羽毛球' };
const TAP_RESPONSE = { notification: { request: { content: { data: DATA } } } };

const formatNotification = jest.fn();
const handler = jest.fn();
let socket;
let gateway;

const emitNotification = () => socket.emit('notification:created', NOTIFICATION);

beforeEach(() => {
  jest.clearAllMocks();
  formatNotification.mockReturnValue(TEXT);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  socket = new EventEmitter();
  gateway = createPushGateway({ socket, formatNotification, channelName: '消息通知' });
});

describe('with permission', () => {
  let token;

  beforeEach(async () => {
    token = await gateway.register();
  });

  test('displays a notification on the channel that it created', () => {
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

    emitNotification();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: NOTIFICATION.id,
      content: { ...TEXT, data: DATA },
      trigger: { channelId },
    });
  });

  test('returns the same token from a second register', async () => {
    expect(await gateway.register()).toMatch(token);
  });

  test('displays a notification once after a second register', async () => {
    await gateway.register();

    emitNotification();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('displays nothing when formatNotification returns null', () => {
    formatNotification.mockReturnValue(null);

    emitNotification();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('displays nothing after unregister', async () => {
    await gateway.unregister();

    emitNotification();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('dismisses displayed notifications on unregister', async () => {
    await gateway.unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('without permission', () => {
  beforeEach(() => Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false }));

  test('returns no token', async () => {
    expect(await gateway.register()).toBeNull();
  });

  test('delivers a message without displaying it', async () => {
    await gateway.register();
    gateway.onMessage(handler);

    emitNotification();

    expect(handler).toHaveBeenCalledWith(NOTIFICATION);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('returns no token when unregister runs during the permission prompt', async () => {
  const tokenPromise = gateway.register();
  await gateway.unregister();

  expect(await tokenPromise).toBeNull();
});

test('stops delivering messages after unsubscribe', () => {
  const unsubscribe = gateway.onMessage(handler);

  unsubscribe();
  emitNotification();

  expect(handler).not.toHaveBeenCalled();
});

test('reports a tap on a system notification', () => {
  gateway.onOpen(handler);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
});

test('consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  gateway.onOpen(handler);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await gateway.getPermissionStatus()).toBe(expectedStatus);
});
