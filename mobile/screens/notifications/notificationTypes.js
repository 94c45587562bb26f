import { CONTENT_ROUTE_NAMES } from '../../constants/contentTypes';

const getTargetRoute = ({ targetType, targetId }) => [
  CONTENT_ROUTE_NAMES[targetType],
  { id: targetId },
];
const getReceivedContactsRoute = () => ['Contacts', { state: 'received' }];
const getAcceptedContactsRoute = () => ['Contacts', { state: 'accepted' }];
const getStandingRoute = () => ['AccountStanding'];
const getQueueItemRoute = ({ targetType, targetId }) => [
  'ModerationItem',
  { targetType, targetId },
];

/** `getRoute(notification)` returns the `[name, params]` of the screen that a tap opens. */
export const NOTIFICATION_TYPES = {
  reply_created: { icon: 'chatbubble-ellipses', color: 'blue', getRoute: getTargetRoute },
  rsvp_promoted: { icon: 'checkmark-circle', color: 'primary', getRoute: getTargetRoute },
  event_cancelled: { icon: 'close-circle', color: 'coral', getRoute: getTargetRoute },
  rsvp_removed: { icon: 'person-remove', color: 'coral', getRoute: getTargetRoute },
  event_changed: { icon: 'time', color: 'amber', getRoute: getTargetRoute },
  event_announcement: { icon: 'megaphone', color: 'purple', getRoute: getTargetRoute },
  event_reminder: { icon: 'alarm', color: 'amber', getRoute: getTargetRoute },
  contact_requested: { icon: 'person-add', color: 'primary', getRoute: getReceivedContactsRoute },
  contact_accepted: { icon: 'people', color: 'primary', getRoute: getAcceptedContactsRoute },
  content_under_review: { icon: 'hourglass', color: 'amber', getRoute: getStandingRoute },
  content_hidden: { icon: 'eye-off', color: 'coral', getRoute: getStandingRoute },
  content_restored: { icon: 'eye', color: 'primary', getRoute: getStandingRoute },
  account_suspended: { icon: 'lock-closed', color: 'coral', getRoute: getStandingRoute },
  account_unsuspended: { icon: 'lock-open', color: 'primary', getRoute: getStandingRoute },
  appeal_rejected: { icon: 'document-text', color: 'amber', getRoute: getStandingRoute },
  content_auto_hidden: { icon: 'flag', color: 'coral', getRoute: getQueueItemRoute },
};

const DEFAULT_TYPE = { icon: 'notifications', color: 'primary', getRoute: () => null };

/** A newer server can send a type that this version of the app does not know. */
export const getNotificationType = ({ type }) => NOTIFICATION_TYPES[type] ?? DEFAULT_TYPE;
