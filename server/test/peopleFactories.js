import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createTestUsers } from './factories.js';

export const CHINATOWN_POSITION = { lat: 43.652917, lng: -79.398023 };
export const MARKHAM_POSITION = { lat: 43.856112, lng: -79.337034 };

/** Members of one new empty city who opted in to People. */
export const createTestMembers = (server, memberCount) =>
  createTestUsers(server, memberCount, { visibleInPeople: true });

export const updateTestProfile = (user, changes) => requireSuccess(user.api.patch('/me', changes));

export const updateTestLocation = (user, position) =>
  requireSuccess(user.api.put('/me/location', position));

export const sendContactRequest = (sender, recipient, fields) =>
  sender.api.post('/contacts', {
    recipientId: recipient.id,
    note: 'Test note',
    wechatId: 'sender_wechat',
    ...fields,
  });

export const createTestContactRequest = (sender, recipient, fields) =>
  requireSuccess(sendContactRequest(sender, recipient, fields));

/** An accepted exchange, as the recipient sees it. */
export const createTestContact = async (sender, recipient) => {
  const { id } = await createTestContactRequest(sender, recipient);
  return requireSuccess(recipient.api.post(`/contacts/${id}/accept`, { phone: '4165550123' }));
};
