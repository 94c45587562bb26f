import { isEventFull } from '@guzhi/contract/events';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

const BADGE_STYLES = {
  cancelled: { icon: 'close-circle', color: 'danger' },
  underReview: { icon: 'eye-off', color: 'amber' },
  hosting: { icon: 'flag', color: 'blue' },
  ended: { color: 'textSecondary' },
  going: { icon: 'checkmark-circle', color: 'primary' },
  waitlist: { icon: 'hourglass', color: 'amber' },
  full: { color: 'coral' },
};

const getBadgeName = (event, userId) => {
  if (event.status === 'cancelled') return 'cancelled';
  if (event.isHidden) return 'underReview';
  if (event.hostId === userId) return 'hosting';
  if (event.status === 'ended') return 'ended';
  if (event.rsvpState === 'going') return 'going';
  if (event.rsvpState === 'waitlist') return 'waitlist';
  return isEventFull(event) ? 'full' : null;
};

/** The one status of `event` that matters most to the viewer. */
const EventBadge = ({ event }) => {
  const { t } = useTranslation();
  const badgeName = getBadgeName(event, useCurrentUser().id);
  if (!badgeName) return null;

  const label = t(`events.badges.${badgeName}`, { position: event.waitlistPosition });
  return <Badge label={label} {...BADGE_STYLES[badgeName]} />;
};

export default EventBadge;
