import { pageQuerySchema } from '@guzhi/contract/common';
import {
  markReadSchema,
  notificationPageSchema,
  notificationSettingsSchema,
  unsubscribeQuerySchema,
  updateNotificationSettingsSchema,
} from '@guzhi/contract/notifications';

import { markNotificationsRead } from './notificationQueries.js';
import { getNotificationSettings, updateNotificationSettings } from './notificationSettings.js';
import { listNotifications } from './notificationViews.js';
import { showUnsubscribeForm, unsubscribeFromMail } from './unsubscribe.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first, with the unread count',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: (context, { viewer, query }) => listNotifications(context, viewer, query),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark some or all notifications as read',
    allowsSuspended: true,
    body: markReadSchema,
    handle: ({ db, clock }, { viewer, body }) =>
      markNotificationsRead(db, viewer.id, body.ids, clock.now()),
  },
  {
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Read the switch of each notification kind and channel',
    response: notificationSettingsSchema,
    handle: (context, { viewer }) => getNotificationSettings(context, viewer.id),
  },
  {
    method: 'patch',
    path: '/me/notification-settings',
    summary: 'Change notification switches',
    allowsSuspended: true,
    body: updateNotificationSettingsSchema,
    response: notificationSettingsSchema,
    handle: (context, { viewer, body }) => updateNotificationSettings(context, viewer.id, body),
  },
  {
    method: 'get',
    path: '/unsubscribe',
    summary: "Show the page behind a mail's unsubscribe link",
    access: 'public',
    query: unsubscribeQuerySchema,
    contentTypes: ['text/html'],
    handle: showUnsubscribeForm,
  },
  {
    method: 'post',
    path: '/unsubscribe',
    summary: 'Switch off one kind of mail',
    access: 'public',
    query: unsubscribeQuerySchema,
    contentTypes: ['text/html'],
    handle: unsubscribeFromMail,
  },
];
