import { isEventFull } from '@guzhi/contract/events';

export const CANCELLED_RSVP = { state: 'cancelled', waitlistPosition: null };

/** The RSVP that the server returns unless another user signs up first. */
export const predictSignUp = (event) =>
  isEventFull(event)
    ? { state: 'waitlist', waitlistPosition: event.waitlistCount + 1 }
    : { state: 'going', waitlistPosition: null };

/** The fields of `event` that change when the viewer's RSVP becomes `rsvp`. */
export const getRsvpChanges = (event, rsvp) => {
  const getCountChange = (state) =>
    Number(rsvp.state === state) - Number(event.rsvpState === state);

  return {
    rsvpState: rsvp.state,
    waitlistPosition: rsvp.waitlistPosition,
    goingCount: event.goingCount + getCountChange('going'),
    waitlistCount: event.waitlistCount + getCountChange('waitlist'),
  };
};
