import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

const NOTIFICATION_EVENT = 'notification:created';
const CHANNEL_ID = 'activity';
const TOKEN_KEY = 'pushToken';

// Android shows no banner for a notification without sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const getPermissionStatus = async () => {
  // Android reports `status: 'denied'` even before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

const requestPermission = async (channelName) => {
  // Android shows its permission prompt only after a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const status = await getPermissionStatus();
  if (status !== 'undetermined') return status === 'granted';
  return (await Notifications.requestPermissionsAsync()).granted;
};

/** The token identifies this installation. No vendor issues or receives it. */
const getOrCreateToken = async () => {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
};

const subscribeToTaps = (handler) => {
  const handleResponse = (response) => {
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    handler(JSON.parse(response.notification.request.content.data.json));
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

/** Displays the notifications that arrive on the app's own socket as system notifications. */
export const createPushGateway = ({ socket, formatNotification, channelName }) => {
  let isRegistered = false;

  const displayNotification = async (notification) => {
    const text = formatNotification(notification);
    if (!text) return;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      // iOS requires property-list values in `data`, and null is not one.
      content: { title: text.title, body: text.body, data: { json: JSON.stringify(notification) } },
      trigger: { channelId: CHANNEL_ID },
    });
  };

  return {
    getPermissionStatus,

    async register() {
      isRegistered = true;
      const isGranted = await requestPermission(channelName);
      socket.off(NOTIFICATION_EVENT, displayNotification);
      // `unregister` may have run while the prompt was open.
      if (!isGranted || !isRegistered) return null;

      Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
      socket.on(NOTIFICATION_EVENT, displayNotification);
      return getOrCreateToken();
    },

    async unregister() {
      isRegistered = false;
      socket.off(NOTIFICATION_EVENT, displayNotification);
      await Notifications.dismissAllNotificationsAsync();
    },

    onMessage(handler) {
      socket.on(NOTIFICATION_EVENT, handler);
      return () => socket.off(NOTIFICATION_EVENT, handler);
    },

    onOpen: subscribeToTaps,
  };
};
