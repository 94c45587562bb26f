export const CANCELLED_RSVP = { state: 'cancelled', waitlistPosition: null };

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
