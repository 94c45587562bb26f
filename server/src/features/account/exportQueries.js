import { and, eq, ne } from 'drizzle-orm';

import { identities, sessions } from '../../db/tables/auth.js';
import { eventAnnouncements, events, rsvps } from '../../db/tables/events.js';
import { termsAcceptances } from '../../db/tables/legal.js';
import { media } from '../../db/tables/media.js';
import { notifications } from '../../db/tables/notifications.js';
import { places, reviews } from '../../db/tables/places.js';
import { posts, replies } from '../../db/tables/posts.js';
import { savedItems } from '../../db/tables/savedItems.js';

// Columns are listed by name, so that a new secret or internal column is not exported by default.
const selectColumns = (db, table, columnNames) =>
  db.select(Object.fromEntries(columnNames.map((name) => [name, table[name]]))).from(table);

const selectAuthoredRows = (db, table, userId, columnNames) =>
  selectColumns(db, table, ['id', ...columnNames, 'status', 'createdAt'])
    .where(and(eq(table.authorId, userId), ne(table.status, 'deleted')))
    .orderBy(table.createdAt);

const PLACE_COLUMNS = [
  'id',
  'cityId',
  'nameZh',
  'nameEn',
  'category',
  'address',
  'lat',
  'lng',
  'website',
  'phone',
  'serviceLanguages',
  'createdAt',
];

const EVENT_COLUMNS = [
  'id',
  'cityId',
  'title',
  'description',
  'startAt',
  'endAt',
  'venue',
  'lat',
  'lng',
  'capacity',
  'status',
  'createdAt',
];

/** The query `(db, userId)` of each list in the export. */
export const RECORD_QUERIES = {
  identities: (db, userId) =>
    selectColumns(db, identities, ['provider', 'subject']).where(eq(identities.userId, userId)),
  sessions: (db, userId) =>
    selectColumns(db, sessions, ['lastUsedAt']).where(eq(sessions.userId, userId)),
  termsAcceptances: (db, userId) =>
    selectColumns(db, termsAcceptances, ['version', 'acceptedAt']).where(
      eq(termsAcceptances.userId, userId),
    ),
  posts: (db, userId) =>
    selectAuthoredRows(db, posts, userId, ['cityId', 'title', 'body', 'tags', 'placeId']),
  replies: (db, userId) => selectAuthoredRows(db, replies, userId, ['postId', 'parentId', 'body']),
  reviews: (db, userId) => selectAuthoredRows(db, reviews, userId, ['placeId', 'rating', 'text']),
  places: (db, userId) =>
    selectColumns(db, places, PLACE_COLUMNS).where(eq(places.createdBy, userId)),
  events: (db, userId) => selectColumns(db, events, EVENT_COLUMNS).where(eq(events.hostId, userId)),
  announcements: (db, userId) =>
    selectColumns(db, eventAnnouncements, ['eventId', 'text', 'createdAt'])
      .innerJoin(events, eq(events.id, eventAnnouncements.eventId))
      .where(eq(events.hostId, userId)),
  rsvps: (db, userId) =>
    selectColumns(db, rsvps, ['eventId', 'state', 'createdAt']).where(eq(rsvps.userId, userId)),
  savedItems: (db, userId) =>
    selectColumns(db, savedItems, ['targetType', 'targetId', 'createdAt']).where(
      eq(savedItems.userId, userId),
    ),
  notifications: (db, userId) =>
    selectColumns(db, notifications, ['type', 'targetType', 'targetId', 'createdAt', 'readAt'])
      .where(eq(notifications.userId, userId))
      .orderBy(notifications.createdAt),
};

export const selectUploads = (db, userId) =>
  selectColumns(db, media, ['type', 'key', 'targetType', 'targetId', 'createdAt'])
    .where(eq(media.uploaderId, userId))
    .orderBy(media.createdAt);
