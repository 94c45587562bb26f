import { isActiveRsvpState } from '@guzhi/contract/events';

import { requireOwner } from '../../http/ApiError.js';
import { createOnce } from '../idempotency/createOnce.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import {
  findAnnouncement,
  insertAnnouncement,
  selectAnnouncements,
} from './announcementQueries.js';
import { createEventClosedError, requireEventAccess } from './eventAccess.js';
import { notifyAttendees } from './eventNotifications.js';
import { lockEventRow } from './eventQueries.js';

export const listAnnouncements = async ({ db }, viewer, eventId, query) => {
  const { hostId, rsvpState } = await requireEventAccess(db, viewer, eventId);
  if (!isActiveRsvpState(rsvpState)) requireOwner(viewer, hostId);
  return selectAnnouncements(db, { ...query, eventId });
};

export const createAnnouncement = async (context, viewer, { eventId, text }, idempotencyKey) => {
  const { hostId } = await requireEventAccess(context.db, viewer, eventId);
  requireOwner(viewer, hostId);

  const request = { userId: viewer.id, resourceType: 'announcement', idempotencyKey };
  const announcementId = await createOnce(context, request, async (tx, id) => {
    const [event] = await lockEventRow(tx.db, { eventId });
    if (event.isHidden) throw createEventClosedError(event, 'hidden');
    await consumeRateLimit(tx, 'eventAnnouncements', eventId);
    await insertAnnouncement(tx.db, { id, eventId, text, createdAt: tx.clock.now() });
    await notifyAttendees(tx, event, { type: 'event_announcement', announcementId: id });
  });
  return findAnnouncement(context.db, announcementId);
};
