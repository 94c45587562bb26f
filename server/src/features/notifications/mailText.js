import { getLocaleTag } from '@guzhi/contract/common';
import { buildShareUrl } from '@guzhi/contract/links';

import { getTranslator } from '../../text/translator.js';

const MAX_DIGEST_REPLY_COUNT = 10;
const APPEALABLE_TYPES = ['content_hidden', 'account_suspended'];

// A wall-clock time is read and formatted as UTC, so that no zone shifts it.
const TIME_FORMAT_OPTIONS = {
  timeZone: 'UTC',
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const joinLines = (lines) => lines.filter(Boolean).join('\n');
const joinParagraphs = (paragraphs) => paragraphs.filter(Boolean).join('\n\n');

// A target without a title is unavailable, so its link would lead to the 404 page.
const buildTargetUrl = (config, { title, targetType, targetId }) =>
  title && buildShareUrl(config.publicUrl, { type: targetType, id: targetId });

const formatHeadline = (t, { type, title, actor }) =>
  t(`notificationMail.headlines.${type}`, {
    title: title ?? t('notificationMail.unavailableTitle'),
    name: actor?.displayName ?? t('notificationMail.deletedUser'),
  });

/** A hidden event is named by its time, because its host's text must not be mailed. */
const describeEvent = (recipient, { startLocal, endLocal, venue, isHidden }) => {
  const t = getTranslator(recipient);
  const timeFormat = new Intl.DateTimeFormat(getLocaleTag(recipient), TIME_FORMAT_OPTIONS);
  const start = new Date(`${startLocal}Z`);
  const end = new Date(`${endLocal}Z`);
  return {
    fallbackTitle: t('notificationMail.hiddenEventTitle', { time: timeFormat.format(start) }),
    facts: joinLines([
      t('notificationMail.eventTime', { time: timeFormat.formatRange(start, end) }),
      !isHidden && t('notificationMail.eventVenue', { venue }),
    ]),
  };
};

/** `event` is the target's times and venue, when the target is an event. */
export const formatNotificationMail = (config, recipient, notification, event) => {
  const t = getTranslator(recipient);
  const { type, title, reason, text } = notification;
  const eventText = event && describeEvent(recipient, event);
  const subject = formatHeadline(t, { ...notification, title: title ?? eventText?.fallbackTitle });
  return {
    subject,
    body: joinParagraphs([
      subject,
      reason && t('notificationMail.reason', { reason: t(`notificationMail.reasons.${reason}`) }),
      text,
      APPEALABLE_TYPES.includes(type) && t('notificationMail.appealHint'),
      eventText?.facts,
      buildTargetUrl(config, notification),
    ]),
  };
};

export const formatReplyDigest = (config, recipient, notifications) => {
  const t = getTranslator(recipient);
  const formatReply = (notification) =>
    joinLines([
      formatHeadline(t, notification),
      notification.text,
      buildTargetUrl(config, notification),
    ]);
  return {
    subject: t('notificationMail.digestSubject'),
    body: joinParagraphs([
      ...notifications.slice(0, MAX_DIGEST_REPLY_COUNT).map(formatReply),
      notifications.length > MAX_DIGEST_REPLY_COUNT && t('notificationMail.moreReplies'),
    ]),
  };
};
