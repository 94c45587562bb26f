import { randomUUID } from 'node:crypto';

import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';

import { enqueueJob, enqueueJobs } from '../../jobs/enqueueJob.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { addMilliseconds, HOUR_MS } from '../../time.js';
import {
  insertNotifications,
  selectNotifications,
  selectRecipients,
} from './notificationQueries.js';
import { getSwitchName } from './notificationSettings.js';
import { formatNotifications } from './notificationViews.js';

// With the queue's backoff, the last attempt comes about a day after the first.
const MAX_MAIL_ATTEMPTS = 14;

const DEFAULT_FIELDS = {
  actorId: null,
  replyId: null,
  announcementId: null,
  moderationActionId: null,
  shouldSendMail: true,
};

const findRecipients = async (db, { userIds, type, actorId, shouldSendMail }) => {
  const users = await selectRecipients(db, {
    userIds: userIds.filter((userId) => userId !== actorId),
    viewerId: actorId,
    pushSwitchName: getSwitchName(NOTIFICATION_KIND_BY_TYPE[type], 'push'),
    mailSwitchName: getSwitchName(NOTIFICATION_KIND_BY_TYPE[type], 'email'),
  });
  return users.map((user) => ({
    ...user,
    notificationId: randomUUID(),
    isMailEnabled: shouldSendMail && user.isMailEnabled,
  }));
};

const enqueueMails = ({ db }, recipients) => {
  const payloads = recipients.map(({ id, notificationId }) => ({ userId: id, notificationId }));
  return enqueueJobs(db, 'sendNotificationMail', payloads, { maxAttempts: MAX_MAIL_ATTEMPTS });
};

const enqueueReplyDigests = async ({ db, clock }, recipients) => {
  for (const { id: userId } of recipients) {
    // Later replies join the pending digest and do not move it, so digests are an hour apart.
    const options = {
      jobKey: `reply-digest:${userId}`,
      jobKeyMode: 'preserve_run_at',
      runAt: addMilliseconds(clock.now(), HOUR_MS),
      maxAttempts: MAX_MAIL_ATTEMPTS,
    };
    await enqueueJob(db, 'sendReplyDigest', { userId }, options);
  }
};

const emitNotifications = async (tx, recipients) => {
  const recipientsByNotificationId = new Map(recipients.map((user) => [user.notificationId, user]));
  const rows = await selectNotifications(tx.db, { ids: [...recipientsByNotificationId.keys()] });
  if (rows.length === 0) return;

  // These rows are visible to their recipients and share one target, so its summary is read once.
  const viewer = recipientsByNotificationId.get(rows[0].id);
  for (const notification of await formatNotifications(tx, viewer, rows)) {
    const { id: userId, isPushEnabled } = recipientsByNotificationId.get(notification.id);
    const payload = { ...notification, isPushEnabled };
    tx.runAfterCommit(() => tx.io.to(getUserRoom(userId)).emit('notification:created', payload));
  }
};

/**
 * Notifies each of `userIds`, except the actor and users who have a block with the actor.
 * `fields` has `userIds`, `type`, `targetType`, `targetId` and any of `DEFAULT_FIELDS`.
 */
export const createNotifications = async (tx, fields) => {
  const notification = { ...DEFAULT_FIELDS, ...fields };
  const recipients = await findRecipients(tx.db, notification);
  if (recipients.length === 0) return;

  await insertNotifications(tx.db, {
    ...notification,
    ids: recipients.map((recipient) => recipient.notificationId),
    userIds: recipients.map((recipient) => recipient.id),
    mailFlags: recipients.map((recipient) => recipient.isMailEnabled),
    createdAt: tx.clock.now(),
  });

  const mailRecipients = recipients.filter((recipient) => recipient.isMailEnabled);
  if (notification.type === 'reply_created') await enqueueReplyDigests(tx, mailRecipients);
  else await enqueueMails(tx, mailRecipients);

  await emitNotifications(tx, recipients);
};
