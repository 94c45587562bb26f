import { randomUUID } from 'node:crypto';

import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';

import { enqueueJob } from '../../jobs/enqueueJob.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { addMilliseconds, HOUR_MS } from '../../time.js';
import { insertNotification, selectRecipients } from './notificationQueries.js';
import { getSwitchName } from './notificationSettings.js';
import { findNotification } from './notificationViews.js';

// With the queue's backoff, the last attempt comes about a day after the first.
const MAX_MAIL_ATTEMPTS = 14;

const findRecipients = (db, { userIds, type, actorId = null }) =>
  selectRecipients(db, {
    userIds: userIds.filter((userId) => userId !== actorId),
    viewerId: actorId,
    pushSwitchName: getSwitchName(NOTIFICATION_KIND_BY_TYPE[type], 'push'),
    mailSwitchName: getSwitchName(NOTIFICATION_KIND_BY_TYPE[type], 'email'),
  });

const enqueueMail = ({ db, clock }, { id, userId, type }) => {
  const maxAttempts = MAX_MAIL_ATTEMPTS;
  if (type !== 'reply_created') {
    return enqueueJob(db, 'sendNotificationMail', { userId, notificationId: id }, { maxAttempts });
  }
  // Later replies join the pending digest and do not move it, so digests are an hour apart.
  return enqueueJob(
    db,
    'sendReplyDigest',
    { userId },
    {
      jobKey: `reply-digest:${userId}`,
      jobKeyMode: 'preserve_run_at',
      runAt: addMilliseconds(clock.now(), HOUR_MS),
      maxAttempts,
    },
  );
};

const notifyRecipient = async (tx, recipient, { shouldSendMail = true, ...notification }) => {
  const row = {
    actorId: null,
    replyId: null,
    announcementId: null,
    moderationActionId: null,
    ...notification,
    id: randomUUID(),
    userId: recipient.id,
    isMailPending: shouldSendMail && recipient.isMailEnabled,
    createdAt: tx.clock.now(),
  };
  await insertNotification(tx.db, row);
  if (row.isMailPending) await enqueueMail(tx, row);

  const payload = await findNotification(tx, recipient, row.id);
  if (!payload) return;
  const event = { ...payload, isPushEnabled: recipient.isPushEnabled };
  tx.runAfterCommit(() => tx.io.to(getUserRoom(recipient.id)).emit('notification:created', event));
};

/**
 * Notifies each of `userIds`, except the actor and users who have a block with the actor.
 * The other fields are `{type, targetType, targetId, actorId?, replyId?, announcementId?,
 * moderationActionId?, shouldSendMail?}`.
 */
export const createNotifications = async (tx, { userIds, ...notification }) => {
  for (const recipient of await findRecipients(tx.db, { userIds, ...notification })) {
    await notifyRecipient(tx, recipient, notification);
  }
};
