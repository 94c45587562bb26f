import { RSVP_STATES } from '@guzhi/contract/events';
import { gt, lte, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { defineCityId } from './cities.js';
import { defineUserId } from './users.js';

export const events = pgTable(
  'events',
  {
    id: defineId(),
    cityId: defineCityId(),
    hostId: defineUserId(),
    title: text().notNull(),
    description: text().notNull(),
    startLocal: text().notNull(),
    endLocal: text().notNull(),
    startAt: defineTimestamp().notNull(),
    endAt: defineTimestamp().notNull(),
    venue: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    capacity: integer(),
    goingCount: integer().notNull().default(0),
    waitlistCount: integer().notNull().default(0),
    // The status `ended` is derived from `endAt` on each read.
    status: text().notNull().default('scheduled'),
    isHidden: boolean().notNull().default(false),
    createdAt: defineCreatedAt(),
    editedAt: defineTimestamp(),
  },
  (table) => [
    index('events_city_index').on(table.cityId, table.startAt, table.id),
    index('events_host_index').on(table.hostId),
    defineValueCheck('events_status_check', table.status, ['scheduled', 'cancelled']),
    check('events_time_order_check', gt(table.endAt, table.startAt)),
    check('events_capacity_check', lte(table.goingCount, table.capacity)),
  ],
);

const defineEventId = () =>
  uuid()
    .notNull()
    .references(() => events.id);

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: defineEventId(),
    userId: defineUserId(),
    state: text().notNull(),
    // Orders the waitlist. Unlike a timestamp, it follows the order of the event's row lock.
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index('rsvps_event_index').on(table.eventId, table.state, table.sequence),
    defineValueCheck('rsvps_state_check', table.state, RSVP_STATES),
  ],
);

export const isRsvpActive = sql`${rsvps.state} in ('going', 'waitlist')`;

export const eventAnnouncements = pgTable(
  'event_announcements',
  {
    id: defineId(),
    eventId: defineEventId(),
    text: text().notNull(),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    index('event_announcements_event_index').on(table.eventId, table.createdAt, table.id),
  ],
);
