import { NOTIFICATION_KINDS } from '@guzhi/contract/notifications';

import { createId } from './records.js';

export const buildNotification = (fields) => ({
  id: createId(),
  type: 'reply_created',
  targetType: 'post',
  targetId: createId(),
  title: 'Dentist in North York?',
  imageUrl: null,
  actor: { id: createId(), displayName: 'Kevin', avatarUrl: null },
  text: 'Try Dr. Li on Finch.',
  isRead: false,
  createdAt: new Date().toISOString(),
  ...fields,
});

/** The default switches, after each of the PATCH bodies in `updates`. */
export const buildNotificationSettings = (updates) =>
  Object.fromEntries(
    NOTIFICATION_KINDS.map((kind) => [
      kind,
      Object.assign({ push: true, email: true }, ...updates.map((update) => update[kind])),
    ]),
  );
