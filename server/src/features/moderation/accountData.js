import { eq, inArray } from 'drizzle-orm';

import {
  appeals,
  moderationActions,
  moderationCases,
  reports,
} from '../../db/tables/moderation.js';
import { retainSuspendedIdentities } from '../auth/suspendedIdentities.js';
import { deleteOwnBlocks, selectOwnBlocks } from '../blocks/blockQueries.js';
import { selectAllDecisions } from './actionQueries.js';
import { pickActionFields } from './actionViews.js';
import { resolveReports } from './caseService.js';
import { selectFiledReports } from './reportQueries.js';

/** It omits who blocked or reported the user, and which moderator acted. */
export const exportSafetyData = async ({ db }, userId) => {
  const decisions = await selectAllDecisions(db, userId);
  return {
    blocks: await selectOwnBlocks(db, userId),
    reports: await selectFiledReports(db, userId),
    moderationDecisions: decisions.map((row) => ({ ...pickActionFields(row), appeal: row.appeal })),
  };
};

// The cases stay, because content that outlives the account must stay hidden or in the queue.
const eraseAuthorRecord = async (db, userId) => {
  const isOwnCase = eq(moderationCases.authorId, userId);
  const targetIds = db
    .select({ targetId: moderationCases.targetId })
    .from(moderationCases)
    .where(isOwnCase);
  await db
    .update(reports)
    .set({ snapshot: null, note: null, approvedContentHash: null })
    .where(inArray(reports.targetId, targetIds));
  await db.delete(appeals).where(inArray(appeals.targetId, targetIds));
  await db.update(moderationCases).set({ hasOpenAppeal: false }).where(isOwnCase);
  await db
    .update(moderationActions)
    .set({ note: null })
    .where(eq(moderationActions.authorId, userId));
};

// The reports stop counting, or one person could hide a target by registering three times.
const anonymizeFiledReports = (db, userId) =>
  db
    .update(reports)
    .set({ reporterId: null, note: null, countsTowardHiding: false })
    .where(eq(reports.reporterId, userId));

/**
 * For account deletion. `user` is the locked row as it was before the deletion, and the user's
 * `identities` rows must still exist.
 */
export const eraseSafetyData = async (tx, user) => {
  if (user.status === 'suspended') await retainSuspendedIdentities(tx, user);
  // Other members' blocks stay, because the user's content can outlive the account.
  await deleteOwnBlocks(tx.db, user.id);
  await resolveReports(tx, user.id, 'dismissed');
  await eraseAuthorRecord(tx.db, user.id);
  await anonymizeFiledReports(tx.db, user.id);
};
