import client from './client';

export const getNotifications = (params, config) =>
  client.get('/notifications', { params, ...config });

/** Without `ids`, marks every notification. */
export const markNotificationsRead = (ids) => client.post('/notifications/read', { ids });

export const getNotificationSettings = () => client.get('/me/notification-settings');

export const updateNotificationSettings = (changes) =>
  client.patch('/me/notification-settings', changes);
