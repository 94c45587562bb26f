import { and, eq, gt, lte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { events, isRsvpActive, rsvps } from '../../db/tables/events.js';
import { users } from '../../db/tables/users.js';
import { CITY_FIELDS, CITY_SUMMARY_FIELDS } from '../cities/cityQueries.js';
import { selectFirstMedia } from '../media/mediaViews.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import {
  buildVisibilityFilter,
  selectBlockedUserIds,
  VIEWER_PLACEHOLDER,
} from '../visibility/visibilityFilter.js';

const SORT_COLUMNS = { startAt: events.startAt, id: events.id };

const isEventVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, events);
const isRequestedEvent = eq(events.id, sql.placeholder('eventId'));
const isInRequestedCity = eq(events.cityId, sql.placeholder('cityId'));
const isViewerRsvp = and(eq(rsvps.eventId, events.id), eq(rsvps.userId, VIEWER_PLACEHOLDER.id));

const waitlist = alias(rsvps, 'waitlist');

const VIEWER_RSVP_FIELDS = {
  rsvpState: rsvps.state,
  waitlistPosition: sql`case when ${rsvps.state} = 'waitlist' then (
    select count(*)::int from ${rsvps} ${waitlist}
    where ${eq(waitlist.eventId, events.id)}
      and ${waitlist.state} = 'waitlist'
      and ${lte(waitlist.sequence, rsvps.sequence)}
  ) end`,
};

const CARD_FIELDS = {
  ...VIEWER_RSVP_FIELDS,
  id: events.id,
  city: CITY_SUMMARY_FIELDS,
  host: USER_SUMMARY_FIELDS,
  title: events.title,
  startLocal: events.startLocal,
  endLocal: events.endLocal,
  startAt: events.startAt,
  endAt: events.endAt,
  timeZone: cities.timeZone,
  venue: events.venue,
  lat: events.lat,
  lng: events.lng,
  cover: selectFirstMedia(events.id),
  capacity: events.capacity,
  goingCount: events.goingCount,
  waitlistCount: events.waitlistCount,
  status: events.status,
  isHidden: events.isHidden,
};

const selectEvents = (db, fields) =>
  db
    .select(fields)
    .from(events)
    .innerJoin(users, eq(users.id, events.hostId))
    .innerJoin(cities, eq(cities.id, events.cityId))
    .leftJoin(rsvps, isViewerRsvp);

export const selectEventCards = (db) => selectEvents(db, CARD_FIELDS);

const defineListQuery = ({ name, isAscending, listFilter }) =>
  definePageQuery({
    name,
    isAscending,
    sortColumns: SORT_COLUMNS,
    buildQuery: (db, cursorFilter) =>
      selectEventCards(db).where(and(listFilter, cursorFilter, isEventVisible)),
  });

export const selectUpcomingEvents = defineListQuery({
  name: 'upcoming_events',
  isAscending: true,
  listFilter: and(
    isInRequestedCity,
    gt(events.startAt, sql.placeholder('now')),
    sql`${events.status} = 'scheduled'`,
    not(events.isHidden),
  ),
});

// An array makes PostgreSQL start from the viewer's few ids, however many events exist.
const isViewerEvent = and(
  sql`${events.id} = any(array(
    select ${rsvps.eventId} from ${rsvps}
    where ${eq(rsvps.userId, VIEWER_PLACEHOLDER.id)} and ${isRsvpActive}
    union all
    select ${events.id} from ${events} where ${eq(events.hostId, VIEWER_PLACEHOLDER.id)}
  ))`,
  sql`(${sql.placeholder('cityId')}::uuid is null or ${isInRequestedCity})`,
);

export const selectViewerEvents = defineListQuery({
  name: 'viewer_events',
  isAscending: true,
  listFilter: and(isViewerEvent, gt(events.endAt, sql.placeholder('now'))),
});

export const selectEndedViewerEvents = defineListQuery({
  name: 'ended_viewer_events',
  isAscending: false,
  listFilter: and(isViewerEvent, lte(events.endAt, sql.placeholder('now'))),
});

export const selectEventDetail = definePreparedQuery('select_event_detail', (db) =>
  selectEvents(db, { ...CARD_FIELDS, city: CITY_FIELDS, description: events.description }).where(
    and(isRequestedEvent, isEventVisible),
  ),
);

export const selectEventAccess = definePreparedQuery('select_event_access', (db) =>
  db
    .select({ ...VIEWER_RSVP_FIELDS, hostId: events.hostId })
    .from(events)
    .leftJoin(rsvps, isViewerRsvp)
    .where(and(isRequestedEvent, isEventVisible)),
);

export const selectHostBlocks = definePreparedQuery('select_host_blocks', (db) =>
  db
    .select({ blockedUserIds: sql`array${selectBlockedUserIds({ id: events.hostId })}` })
    .from(events)
    .where(isRequestedEvent),
);

export const lockEventRow = definePreparedQuery('lock_event_row', (db) =>
  db.select().from(events).where(isRequestedEvent).for('no key update'),
);

export const insertEvent = async (db, values) =>
  (await db.insert(events).values(values).returning())[0];

export const updateEventRow = async (db, eventId, changes) =>
  (await db.update(events).set(changes).where(eq(events.id, eventId)).returning())[0];
