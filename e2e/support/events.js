import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createUser } from './backend.js';

export const createEvent = (host, fields) =>
  requireSuccess(
    host.api.post('/events', {
      cityId: host.cityId,
      title: 'Saturday badminton',
      description: 'Doubles, all levels.',
      startLocal: '2099-01-17T19:00',
      endLocal: '2099-01-17T21:00',
      venue: '280 Spadina Ave',
      lat: 43.6527,
      lng: -79.3984,
      ...fields,
    }),
  );

/** An event with capacity 1, and the `attendee` who fills it. */
export const createFullEvent = async (cityId) => {
  const event = await createEvent(await createUser({ cityId }), { capacity: 1 });
  const attendee = await createUser({ cityId });
  await requireSuccess(attendee.api.put(`/events/${event.id}/rsvp`));
  return { event, attendee };
};
