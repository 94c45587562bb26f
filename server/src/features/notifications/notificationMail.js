import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';

import { getTranslator } from '../../text/translator.js';
import { findUser } from '../users/userQueries.js';
import { formatNotificationMail, formatReplyDigest } from './mailText.js';
import {
  findEventFacts,
  markNotificationsMailed,
  selectNotifications,
  selectUnmailedReplies,
} from './notificationQueries.js';
import { getNotificationSettings } from './notificationSettings.js';
import { formatNotifications } from './notificationViews.js';
import { buildUnsubscribeUrl } from './unsubscribe.js';

const sendMailOfKind = async (context, recipient, kind, { subject, body }) => {
  // The switch is read again here, because a retried job can run long after it was queued.
  const settings = await getNotificationSettings(context, recipient.id);
  if (!recipient.email || !settings[kind].email) return;

  const t = getTranslator(recipient);
  const url = buildUnsubscribeUrl(context.config, recipient.id, kind);
  const kindName = t(`notificationMail.kinds.${kind}`);
  await context.mailer.sendMail({
    to: recipient.email,
    subject,
    text: `${body}\n\n${t('notificationMail.footer', { kindName, url })}`,
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
};

export const sendNotificationMail = async (context, { userId, notificationId }) => {
  const { db, config } = context;
  const [row] = await selectNotifications(db, { ids: [notificationId] });
  if (!row) return;

  const recipient = await findUser(db, userId);
  const [inboxItem] = await formatNotifications(context, recipient, [row]);
  // The inbox item has only an excerpt of the text.
  const notification = { ...inboxItem, text: row.text };
  const event =
    row.targetType === 'event' ? await findEventFacts(db, recipient, row.targetId) : null;
  const mail = formatNotificationMail(config, recipient, notification, event);
  await sendMailOfKind(context, recipient, NOTIFICATION_KIND_BY_TYPE[row.type], mail);
};

export const sendReplyDigest = async (context, { userId }) => {
  const { db, config } = context;
  const rows = await selectUnmailedReplies(db, { viewerId: userId });
  if (rows.length === 0) return;

  const recipient = await findUser(db, userId);
  const notifications = await formatNotifications(context, recipient, rows);
  const mail = formatReplyDigest(config, recipient, notifications);
  await sendMailOfKind(context, recipient, 'replies', mail);
  // By id, so that a reply that committed since the first query stays pending.
  await markNotificationsMailed(db, { ids: rows.map((row) => row.id) });
};
