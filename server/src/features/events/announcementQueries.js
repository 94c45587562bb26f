import { and, eq, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { eventAnnouncements } from '../../db/tables/events.js';

export const selectAnnouncements = definePageQuery({
  name: 'event_announcements',
  sortColumns: { createdAt: eventAnnouncements.createdAt, id: eventAnnouncements.id },
  buildQuery: (db, cursorFilter) =>
    db
      .select()
      .from(eventAnnouncements)
      .where(and(eq(eventAnnouncements.eventId, sql.placeholder('eventId')), cursorFilter)),
});

export const findAnnouncement = async (db, announcementId) =>
  (await db.select().from(eventAnnouncements).where(eq(eventAnnouncements.id, announcementId)))[0];

export const insertAnnouncement = (db, values) => db.insert(eventAnnouncements).values(values);
