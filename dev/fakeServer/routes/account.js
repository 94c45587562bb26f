import { accountExportSchema, deleteAccountQuerySchema } from '@guzhi/contract/account';

import { buildNotificationSettings } from '../notificationFactories.js';

export default [
  {
    method: 'GET',
    path: '/me/export',
    response: accountExportSchema,
    handle: ({ user, records }) => ({
      exportedAt: new Date().toISOString(),
      profile: user,
      notificationSettings: buildNotificationSettings(records.notificationSettingUpdates),
      contactDetails: { wechatId: null, phone: null },
      contacts: records.contacts,
    }),
  },
  { method: 'DELETE', path: '/me', query: deleteAccountQuerySchema, handle: () => {} },
];
