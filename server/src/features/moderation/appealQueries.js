import { and, eq, inArray } from 'drizzle-orm';

import { appeals, moderationActions } from '../../db/tables/moderation.js';
import { updateCase } from '../scamDetection/caseQueries.js';

const isOpen = eq(appeals.state, 'open');

export const insertAppeal = (db, values) => db.insert(appeals).values(values);

export const selectOpenAppeals = (db, targetIds) =>
  db
    .select({
      targetId: appeals.targetId,
      action: moderationActions.action,
      reason: moderationActions.reason,
      text: appeals.text,
    })
    .from(appeals)
    .innerJoin(moderationActions, eq(moderationActions.id, appeals.actionId))
    .where(and(inArray(appeals.targetId, targetIds), isOpen))
    .orderBy(appeals.createdAt);

// A profile's case can hold two appeals: of its hide and of a suspension.
const closeAppeals = async (db, filter, state) => {
  const [appeal] = await db.update(appeals).set({ state }).where(and(filter, isOpen)).returning();
  if (!appeal) return;
  const openAppeals = await selectOpenAppeals(db, [appeal.targetId]);
  await updateCase(db, appeal.targetId, { hasOpenAppeal: openAppeals.length > 0 });
};

export const acceptOpenAppeal = (db, { targetId, actionId }) =>
  closeAppeals(db, and(eq(appeals.targetId, targetId), eq(appeals.actionId, actionId)), 'accepted');

export const rejectOpenAppeals = (db, targetId) =>
  closeAppeals(db, eq(appeals.targetId, targetId), 'rejected');
