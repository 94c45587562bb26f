import { buildUser, TORONTO } from './factories.js';
import { createId, toUserSummary } from './records.js';

/** The record satisfies both `eventSchema` and `eventCardSchema`. */
export const buildEvent = ({
  host = buildUser({ displayName: 'Test Host' }),
  cover = null,
  ...overrides
} = {}) => ({
  id: createId(),
  cityId: TORONTO.id,
  city: TORONTO,
  hostId: host.id,
  host: toUserSummary(host),
  title: 'Saturday badminton',
  description: 'Doubles, all levels.',
  linkPreviews: [],
  startLocal: '2099-01-17T19:00',
  endLocal: '2099-01-17T21:00',
  startAt: '2099-01-18T00:00:00.000Z',
  endAt: '2099-01-18T02:00:00.000Z',
  timeZone: TORONTO.timeZone,
  venue: '280 Spadina Ave',
  lat: 43.6527,
  lng: -79.3984,
  cover,
  coverUrl: cover?.url ?? null,
  capacity: null,
  goingCount: 0,
  waitlistCount: 0,
  rsvpState: null,
  waitlistPosition: null,
  status: 'scheduled',
  isHidden: false,
  ...overrides,
});

export const buildAttendee = (event, overrides) => ({
  id: createId(),
  eventId: event.id,
  displayName: 'Test Attendee',
  avatarUrl: null,
  state: 'going',
  ...overrides,
});
