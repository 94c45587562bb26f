/** The icon and colour of each notification type. Without a `route`, a tap opens the target. */
export const NOTIFICATION_TYPES = {
  reply_created: { icon: 'chatbubble', color: 'blue' },
  rsvp_promoted: { icon: 'checkmark-circle', color: 'primary' },
  event_cancelled: { icon: 'close-circle', color: 'coral' },
  rsvp_removed: { icon: 'person-remove', color: 'coral' },
  event_changed: { icon: 'time', color: 'amber' },
  event_announcement: { icon: 'megaphone', color: 'purple' },
  event_reminder: { icon: 'alarm', color: 'amber' },
  contact_requested: {
    icon: 'person-add',
    color: 'primary',
    route: { name: 'Contacts', params: { state: 'received' } },
  },
  contact_accepted: {
    icon: 'people',
    color: 'primary',
    route: { name: 'Contacts', params: { state: 'accepted' } },
  },
};

const DEFAULT_TYPE = { icon: 'notifications', color: 'primary', route: { name: 'Notifications' } };

/** A newer server can send a type that this version of the app does not know. */
export const getNotificationType = ({ type }) => NOTIFICATION_TYPES[type] ?? DEFAULT_TYPE;
