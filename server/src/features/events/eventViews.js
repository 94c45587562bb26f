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

export const formatEvent = (config, event, now) => ({
  ...event,
  cityId: event.city.id,
  hostId: event.host.id,
  host: formatUserSummary(config, event.host),
  cover: event.cover && formatMedia(config, event.cover),
  coverUrl: buildMediaUrl(config, event.cover?.key),
  status: getEventStatus(event, now),
});

const selectEventList = (db, { going, ended, ...values }) => {
  if (!going) return selectUpcomingEvents(db, values);
  return ended ? selectEndedViewerEvents(db, values) : selectViewerEvents(db, values);
};

export const listEvents = async ({ db, config, clock }, viewer, { cityId = null, ...query }) => {
  const now = clock.now();
  const page = await selectEventList(db, { ...query, cityId, now, viewerId: viewer.id });
  return mapPage(page, (row) => formatEvent(config, row, now));
};

export const getEvent = async (context, viewer, eventId) => {
  const { db, config, clock } = context;
  const [row] = await selectEventDetail(db, { eventId, viewerId: viewer.id });
  if (!row) throw createNotFoundError('event', eventId);

  const [linkPreviews] = await getLinkPreviews(context, viewer, [row.description]);
  return { ...formatEvent(config, row, clock.now()), linkPreviews };
};

export const listAttendees = async ({ db, config }, viewer, eventId, query) => {
  const { hostId } = await requireEventAccess(db, viewer, eventId);
  if (query.state === 'waitlist') requireOwner(viewer, hostId);

  const page = await selectAttendees(db, { ...query, eventId, viewerId: viewer.id });
  return mapPage(page, ({ user }) => ({ ...formatUserSummary(config, user), state: query.state }));
};
