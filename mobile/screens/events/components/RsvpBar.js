import { isActiveRsvpState, isEventFull } from '@guzhi/contract/events';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { hasEventStarted } from '../eventTimes';
import RsvpStatus from './RsvpStatus';

const getClosedReason = (event) => {
  if (event.status !== 'scheduled') return event.status;
  if (event.rsvpState === 'removed') return 'removed';
  return event.isHidden || hasEventStarted(event) ? 'signUpClosed' : null;
};

/** Event Detail's footer for everyone but the host. */
const RsvpBar = ({ event, onToggle }) => {
  const { t } = useTranslation();
  const closedReason = getClosedReason(event);

  if (event.status === 'scheduled' && isActiveRsvpState(event.rsvpState)) {
    return <RsvpStatus event={event} isSignUpClosed={closedReason !== null} onCancel={onToggle} />;
  }
  if (closedReason) {
    return (
      <Notice icon="lock-closed" color="textSecondary" text={t(`events.closed.${closedReason}`)} />
    );
  }

  const label = t(isEventFull(event) ? 'events.rsvp.joinWaitlist' : 'events.rsvp.signUp');
  return <Button label={label} onPress={onToggle} requiresWrite />;
};

export default RsvpBar;
