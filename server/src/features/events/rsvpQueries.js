import { and, eq, inArray, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { events, isRsvpActive, rsvps } from '../../db/tables/events.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import { buildBlockFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const isEventRsvp = eq(rsvps.eventId, sql.placeholder('eventId'));
const isGoing = and(isEventRsvp, sql`${rsvps.state} = 'going'`);
const isWaitlisted = and(isEventRsvp, sql`${rsvps.state} = 'waitlist'`);

const countRsvps = (filter) => sql`(select count(*)::int from ${rsvps} where ${filter})`;

/** A repeated sign-up takes a new `sequence`, and so the last waitlist position. */
export const upsertRsvp = definePreparedQuery('upsert_rsvp', (db) =>
  db
    .insert(rsvps)
    .values({
      eventId: sql.placeholder('eventId'),
      userId: sql.placeholder('userId'),
      state: sql.placeholder('state'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [rsvps.userId, rsvps.eventId],
      set: {
        state: sql`excluded.state`,
        sequence: sql`excluded.sequence`,
        createdAt: sql`excluded.created_at`,
      },
    }),
);

export const updateActiveRsvp = definePreparedQuery('update_active_rsvp', (db) =>
  db
    .update(rsvps)
    .set({ state: sql.placeholder('state') })
    .where(and(isEventRsvp, eq(rsvps.userId, sql.placeholder('userId')), isRsvpActive))
    .returning({ userId: rsvps.userId }),
);

export const promoteEarliestRsvps = definePreparedQuery('promote_earliest_rsvps', (db) => {
  // A null capacity gives LIMIT NULL, which selects the whole waitlist.
  const earliestUserIds = sql`array(
    select ${rsvps.userId} from ${rsvps} where ${isWaitlisted}
    order by ${rsvps.sequence}
    limit ${sql.placeholder('capacity')}::int - ${countRsvps(isGoing)}
  )`;
  return db
    .update(rsvps)
    .set({ state: 'going' })
    .where(and(isEventRsvp, sql`${rsvps.userId} = any(${earliestUserIds})`))
    .returning({ userId: rsvps.userId });
});

export const updateRsvpCounts = definePreparedQuery('update_rsvp_counts', (db) =>
  db
    .update(events)
    .set({ goingCount: countRsvps(isGoing), waitlistCount: countRsvps(isWaitlisted) })
    .where(eq(events.id, sql.placeholder('eventId')))
    .returning({
      goingCount: events.goingCount,
      waitlistCount: events.waitlistCount,
    }),
);

export const listAttendeeIds = async (db, eventId, states) => {
  const rows = await db
    .select({ userId: rsvps.userId })
    .from(rsvps)
    .where(and(eq(rsvps.eventId, eventId), inArray(rsvps.state, states)));
  return rows.map((row) => row.userId);
};

export const selectAttendees = definePageQuery({
  name: 'attendees',
  isAscending: true,
  sortColumns: { sequence: rsvps.sequence },
  buildQuery: (db, cursorFilter) =>
    db
      .select({ user: USER_SUMMARY_FIELDS, sequence: rsvps.sequence })
      .from(rsvps)
      .innerJoin(users, eq(users.id, rsvps.userId))
      .where(
        and(
          isEventRsvp,
          eq(rsvps.state, sql.placeholder('state')),
          cursorFilter,
          buildBlockFilter(VIEWER_PLACEHOLDER, rsvps.userId),
        ),
      ),
});
