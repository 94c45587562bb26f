import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { blocks } from '../../db/tables/blocks.js';
import { events } from '../../db/tables/events.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';

export const selectBlockPage = definePageQuery({
  name: 'blocks',
  sortColumns: { createdAt: blocks.createdAt, blockedId: blocks.blockedId },
  buildQuery: (db, cursorFilter) =>
    db
      .select({
        blockerId: blocks.blockerId,
        blockedId: blocks.blockedId,
        user: USER_SUMMARY_FIELDS,
        createdAt: blocks.createdAt,
      })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, sql.placeholder('viewerId')), cursorFilter)),
});

export const selectOwnBlocks = (db, userId) =>
  db
    .select({ blockedId: blocks.blockedId, createdAt: blocks.createdAt })
    .from(blocks)
    .where(eq(blocks.blockerId, userId))
    .orderBy(blocks.createdAt);

export const insertBlock = (db, values) => db.insert(blocks).values(values).onConflictDoNothing();

export const deleteBlock = (db, blockerId, blockedId) =>
  db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));

export const deleteOwnBlocks = (db, userId) =>
  db.delete(blocks).where(eq(blocks.blockerId, userId));

export const lockScheduledEvents = (db, hostIds, now) =>
  db
    .select()
    .from(events)
    .where(
      and(inArray(events.hostId, hostIds), eq(events.status, 'scheduled'), gt(events.endAt, now)),
    )
    .orderBy(events.id)
    .for('no key update');
