import { DAY_MS } from '@guzhi/server/src/time.js';

import { EVENT_LISTINGS } from './eventListings.js';

// Earlier than the start of the past event, because only a future event can be created.
const EVENT_AGE_HOURS = 16 * 24;
const ANNOUNCEMENT_AGE_HOURS = 3;
// Two days after the UTC date is in the future in every time zone.
const MIN_LEAD_DAY_COUNT = 2;

const buildLocalTimes = ({ weekday, weekOffset = 0, startTime, endTime }) => {
  const earliestDate = new Date(Date.now() + MIN_LEAD_DAY_COUNT * DAY_MS);
  const dayCount = ((weekday - earliestDate.getUTCDay() + 7) % 7) + 7 * weekOffset;
  const date = new Date(earliestDate.getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
  return { startLocal: `${date}T${startTime}`, endLocal: `${date}T${endTime}` };
};

const createEvent = async ({ cityId, members }, listing) => {
  const { title, description, capacity, location, schedule, cover } = listing;
  const host = members[listing.host];
  const coverId = cover && (await host.uploadImage(...cover));
  const fields = { cityId, title, description, capacity, coverId };
  const event = await host.post('/events', {
    ...fields,
    ...location,
    ...buildLocalTimes(schedule),
  });
  for (const memberKey of listing.attendees)
    await members[memberKey].put(`/events/${event.id}/rsvp`);
  return event;
};

export default async function loadEvents(community) {
  const { members, runHoursAgo } = community;
  const events = {};
  for (const [name, listing] of Object.entries(EVENT_LISTINGS)) {
    const event = await runHoursAgo(EVENT_AGE_HOURS, () => createEvent(community, listing));
    if (listing.announcement) {
      await runHoursAgo(ANNOUNCEMENT_AGE_HOURS, () =>
        members[listing.host].post(`/events/${event.id}/announcements`, {
          text: listing.announcement,
        }),
      );
    }
    events[name] = event;
  }
  return events;
}
