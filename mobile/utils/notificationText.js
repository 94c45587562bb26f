import i18n from '../locales/i18n';
import { getDisplayName } from './users';

// A newer server can send a type that this version of the app has no text for.
export const formatHeadline = ({ type, actor }, t) =>
  t([`notifications.headlines.${type}`, 'notifications.defaultHeadline'], {
    name: actor && getDisplayName(actor, t),
  });

/** The text of a system notification, or null when the user switched off push for its kind. */
export const formatPushText = (notification) => {
  if (!notification.isPushEnabled) return null;
  return {
    title: formatHeadline(notification, i18n.t),
    body: [notification.title, notification.text].filter(Boolean).join('\n'),
  };
};
