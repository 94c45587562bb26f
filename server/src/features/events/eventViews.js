import { mapPage } from '../../db/pagination.js';
import { createNotFoundError, requireOwner } from '../../http/ApiError.js';
import { getLinkPreviews } from '../contentSummaries/linkPreviews.js';
import { buildMediaUrl, formatMedia } from '../media/mediaViews.js';
import { formatUserSummary } from '../users/userSummary.js';
import { requireEventAccess } from './eventAccess.js';
import {
  selectEndedViewerEvents,
  selectEventDetail,
  selectUpcomingEvents,
  selectViewerEvents,
} from './eventQueries.js';
import { getEventStatus } from './eventTimes.js';
import { selectAttendees } from './rsvpQueries.js';

export const formatEventCard = (config, row, now) => ({
  id: row.id,
  cityId: row.city.id,
  city: row.city,
  hostId: row.host.id,
  host: formatUserSummary(config, row.host),
  title: row.title,
  startLocal: row.startLocal,
  endLocal: row.endLocal,
  startAt: row.startAt,
  endAt: row.endAt,
  timeZone: row.timeZone,
  venue: row.venue,
  lat: row.lat,
  lng: row.lng,
  cover: row.cover && formatMedia(config, row.cover),
  coverUrl: buildMediaUrl(config, row.cover?.key),
  capacity: row.capacity,
  goingCount: row.goingCount,
  waitlistCount: row.waitlistCount,
  rsvpState: row.rsvpState,
  waitlistPosition: row.waitlistPosition,
  status: getEventStatus(row, now),
  isHidden: row.isHidden,
});

const selectEventList = (db, { going, ended, ...values }) => {
  if (!going) return selectUpcomingEvents(db, values);
  return ended ? selectEndedViewerEvents(db, values) : selectViewerEvents(db, values);
};

export const listEvents = async ({ db, config, clock }, viewer, { cityId = null, ...query }) => {
  const now = clock.now();
  const page = await selectEventList(db, { ...query, cityId, now, viewerId: viewer.id });
  return mapPage(page, (row) => formatEventCard(config, row, now));
};

export const getEvent = async (context, viewer, eventId) => {
  const { db, config, clock } = context;
  const [row] = await selectEventDetail(db, { eventId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('event', eventId);

  const [linkPreviews] = await getLinkPreviews(context, viewer, [row.description]);
  return {
    ...formatEventCard(config, row, clock.now()),
    description: row.description,
    linkPreviews,
  };
};

export const listAttendees = async ({ db, config }, viewer, eventId, query) => {
  const { hostId } = await requireEventAccess(db, viewer, eventId);
  if (query.state === 'waitlist') requireOwner(viewer, hostId);

  const page = await selectAttendees(db, { ...query, eventId, viewerId: viewer.id });
  return mapPage(page, ({ user }) => ({ ...formatUserSummary(config, user), state: query.state }));
};
