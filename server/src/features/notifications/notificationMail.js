import { buildShareUrl } from '@guzhi/contract/links';
import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';

import { getTranslator } from '../../text/translator.js';
import { findUser } from '../users/userQueries.js';
import {
  findEventFacts,
  markRepliesMailed,
  selectNotification,
  selectUnmailedReplyPage,
} from './notificationQueries.js';
import { getNotificationSettings } from './notificationSettings.js';
import { formatNotifications } from './notificationViews.js';
import { buildUnsubscribeUrl } from './unsubscribe.js';

const MAX_DIGEST_REPLY_COUNT = 10;
const APPEALABLE_TYPES = ['content_hidden', 'account_suspended'];

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

// A target without a title is unavailable, so its link would lead to the 404 page.
const buildTargetUrl = (config, { title, targetType, targetId }) =>
  title && buildShareUrl(config.publicUrl, { type: targetType, id: targetId });

const formatHeadline = (t, { type, title, actor }) =>
  t(`notificationMail.headlines.${type}`, {
    title: title ?? t('notificationMail.unavailableTitle'),
    name: actor?.displayName ?? t('notificationMail.deletedUser'),
  });

// The switch is read again here, because a retried job can run long after it was queued.
const sendMailOfKind = async (context, recipient, kind, { subject, paragraphs }) => {
  const settings = await getNotificationSettings(context, recipient.id);
  if (!recipient.email || !settings[kind].email) return;

  const t = getTranslator(recipient);
  const url = buildUnsubscribeUrl(context.config, recipient.id, kind);
  const footer = t('notificationMail.footer', {
    kindName: t(`notificationMail.kinds.${kind}`),
    url,
  });
  await context.mailer.sendMail({
    to: recipient.email,
    subject,
    text: joinPresent([...paragraphs, footer], '\n\n'),
    headers: {
      'List-Unsubscribe': `<${url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
};

const describeEvent = async (db, recipient, eventId) => {
  const event = await findEventFacts(db, recipient, eventId);
  if (!event) return null;
  const time = event.startLocal.replace('T', ' ');
  return getTranslator(recipient)('notificationMail.eventFacts', { time, venue: event.venue });
};

export const sendNotificationMail = async (context, { userId, notificationId }) => {
  const { db, config } = context;
  const [row] = await selectNotification(db, { notificationId, viewerId: userId });
  if (!row) return;

  const recipient = await findUser(db, userId);
  const [notification] = await formatNotifications(context, recipient, [row]);
  const t = getTranslator(recipient);
  const subject = formatHeadline(t, notification);
  const reason =
    row.reason &&
    t('notificationMail.reason', { reason: t(`notificationMail.reasons.${row.reason}`) });
  const appealHint = APPEALABLE_TYPES.includes(row.type) && t('notificationMail.appealHint');
  const eventFacts =
    row.targetType === 'event' && (await describeEvent(db, recipient, row.targetId));
  await sendMailOfKind(context, recipient, NOTIFICATION_KIND_BY_TYPE[row.type], {
    subject,
    paragraphs: [
      subject,
      reason,
      row.text,
      appealHint,
      eventFacts,
      buildTargetUrl(config, notification),
    ],
  });
};

export const sendReplyDigest = async (context, { userId }) => {
  const { db, config } = context;
  const page = await selectUnmailedReplyPage(db, {
    viewerId: userId,
    limit: MAX_DIGEST_REPLY_COUNT,
  });
  if (page.items.length === 0) return;

  const recipient = await findUser(db, userId);
  const t = getTranslator(recipient);
  const notifications = await formatNotifications(context, recipient, page.items);
  const paragraphs = notifications.map((notification) =>
    joinPresent(
      [formatHeadline(t, notification), notification.text, buildTargetUrl(config, notification)],
      '\n',
    ),
  );
  await sendMailOfKind(context, recipient, 'replies', {
    subject: t('notificationMail.digestSubject'),
    paragraphs: [...paragraphs, page.nextCursor && t('notificationMail.moreReplies')],
  });
  await markRepliesMailed(db, userId, page.items[0].createdAt);
};
