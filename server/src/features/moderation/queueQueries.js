import { and, count, eq, inArray, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { moderationActions, moderationCases, reports } from '../../db/tables/moderation.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';

export const selectQueuePage = definePageQuery({
  name: 'moderation_queue',
  sortColumns: {
    queueRank: moderationCases.queueRank,
    openedAt: moderationCases.openedAt,
    targetId: moderationCases.targetId,
  },
  isAscending: true,
  buildQuery: (db, cursorFilter) =>
    db.select().from(moderationCases).where(and(moderationCases.isOpen, cursorFilter)),
});

const countMatches = (filter) => sql`(count(*) filter (where ${filter}))::int`;

export const countOpenCases = async (db) => {
  const [counts] = await db
    .select({
      open: count(),
      autoHidden: countMatches(eq(moderationCases.hiddenBy, 'reports')),
      appealed: countMatches(moderationCases.hasOpenAppeal),
    })
    .from(moderationCases)
    .where(moderationCases.isOpen);
  return counts;
};

export const findCase = async (db, targetId) =>
  (await db.select().from(moderationCases).where(eq(moderationCases.targetId, targetId)))[0];

export const selectCasesHiddenByAction = (db, actionId) =>
  db.select().from(moderationCases).where(eq(moderationCases.hideActionId, actionId));

const countAuthorActions = (action) => sql`(
  select count(*)::int from ${moderationActions}
  where ${and(eq(moderationActions.authorId, users.id), eq(moderationActions.action, action))}
)`;

const authorReportCount = sql`(
  select count(*)::int
  from ${moderationCases} join ${reports} on ${eq(reports.targetId, moderationCases.targetId)}
  where ${eq(moderationCases.authorId, users.id)}
)`;

export const selectAuthorRecords = (db, userIds) =>
  db
    .select({
      ...USER_SUMMARY_FIELDS,
      record: {
        status: users.status,
        joinedAt: users.createdAt,
        reportCount: authorReportCount,
        hideCount: countAuthorActions('hide'),
        suspensionCount: countAuthorActions('suspend'),
      },
    })
    .from(users)
    .where(inArray(users.id, userIds));

export const selectUserSummaries = (db, userIds) =>
  db.select(USER_SUMMARY_FIELDS).from(users).where(inArray(users.id, userIds));

export const selectModeratorIds = async (db) => {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'moderator'), eq(users.status, 'active')));
  return rows.map((row) => row.id);
};
