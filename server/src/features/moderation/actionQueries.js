import { DECISION_ACTIONS } from '@guzhi/contract/moderation';
import { and, desc, eq, getTableColumns, inArray, ne, or, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { appeals, moderationActions, moderationCases } from '../../db/tables/moderation.js';
import { users } from '../../db/tables/users.js';

const SORT_COLUMNS = { createdAt: moderationActions.createdAt, id: moderationActions.id };

export const insertAction = async (db, values) =>
  (await db.insert(moderationActions).values(values).returning())[0];

export const selectLogPage = definePageQuery({
  name: 'moderation_log',
  sortColumns: SORT_COLUMNS,
  buildQuery: (db, cursorFilter) => db.select().from(moderationActions).where(cursorFilter),
});

export const selectHideActions = (db, cases) => {
  const actionIds = cases.map((moderationCase) => moderationCase.hideActionId).filter(Boolean);
  return db.select().from(moderationActions).where(inArray(moderationActions.id, actionIds));
};

export const findLatestAction = async (db, target) => {
  const [action] = await db
    .select()
    .from(moderationActions)
    .where(
      and(
        eq(moderationActions.authorId, target.authorId),
        eq(moderationActions.targetId, target.id),
      ),
    )
    .orderBy(desc(moderationActions.createdAt))
    .limit(1);
  return action;
};

const selectDecisions = (db, authorId, filter) =>
  db
    .select({
      ...getTableColumns(moderationActions),
      appeal: { state: appeals.state, text: appeals.text, createdAt: appeals.createdAt },
      currentHideActionId: moderationCases.hideActionId,
    })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, moderationActions.authorId))
    .leftJoin(appeals, eq(appeals.actionId, moderationActions.id))
    .leftJoin(moderationCases, eq(moderationCases.targetId, moderationActions.targetId))
    .where(
      and(
        eq(moderationActions.authorId, authorId),
        inArray(moderationActions.action, DECISION_ACTIONS),
        filter,
      ),
    );

// A reviewed auto-hide is left out: it was reversed, or a moderator's hide replaced it.
const isListedDecision = or(
  ne(moderationActions.action, 'auto_hide'),
  eq(moderationCases.hideActionId, moderationActions.id),
);

export const selectDecisionPage = definePageQuery({
  name: 'decisions',
  sortColumns: SORT_COLUMNS,
  buildQuery: (db, cursorFilter) =>
    selectDecisions(db, sql.placeholder('authorId'), and(isListedDecision, cursorFilter)),
});

export const selectAllDecisions = (db, authorId) =>
  selectDecisions(db, authorId).orderBy(moderationActions.createdAt);

export const findDecisionRow = async (db, authorId, decisionId) =>
  (await selectDecisions(db, authorId, eq(moderationActions.id, decisionId)))[0];

/** Returns undefined unless the user is suspended. */
export const findActiveSuspension = async (db, userId) => {
  const filter = and(eq(moderationActions.action, 'suspend'), eq(users.status, 'suspended'));
  return (
    await selectDecisions(db, userId, filter).orderBy(desc(moderationActions.createdAt)).limit(1)
  )[0];
};
