import { pageQuerySchema } from '@guzhi/contract/common';
import {
  markReadSchema,
  notificationPageSchema,
  notificationSettingsSchema,
  updateNotificationSettingsSchema,
} from '@guzhi/contract/notifications';

import { buildNotificationSettings } from '../notificationFactories.js';
import { createPage } from '../records.js';

export default [
  {
    method: 'GET',
    path: '/notifications',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ query, records }) => ({
      ...createPage(records.notifications, query),
      unreadCount: records.notifications.filter(({ isRead }) => !isRead).length,
    }),
  },
  {
    method: 'POST',
    path: '/notifications/read',
    body: markReadSchema,
    handle: ({ body: { ids }, records }) => {
      for (const notification of records.notifications) {
        if (!ids || ids.includes(notification.id)) notification.isRead = true;
      }
    },
  },
  {
    method: 'GET',
    path: '/me/notification-settings',
    response: notificationSettingsSchema,
    handle: ({ records }) => buildNotificationSettings(records.notificationSettingUpdates),
  },
  {
    method: 'PATCH',
    path: '/me/notification-settings',
    body: updateNotificationSettingsSchema,
    response: notificationSettingsSchema,
    handle: ({ body, records }) => {
      records.notificationSettingUpdates.push(body);
      return buildNotificationSettings(records.notificationSettingUpdates);
    },
  },
];
