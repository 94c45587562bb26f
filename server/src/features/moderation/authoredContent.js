import { runTransaction } from '../../db/transaction.js';
import { rotateMediaKeys } from '../media/rotateMediaKeys.js';
import { updateCase } from '../scamDetection/caseQueries.js';
import { hideTarget, lockCase, resolveReports, unhideTarget } from './caseService.js';
import { selectCasesHiddenByAction } from './queueQueries.js';
import { findTargets, listAuthoredContent } from './targetQueries.js';

// These tasks use one transaction a target. A single one would lock many threads, places and tags
// in no fixed order, and could deadlock with members' writes.

/** The task that hides all that a suspended author has published. */
export const hideAuthoredContent = async (context, { authorId, suspensionId }) => {
  for (const reference of await listAuthoredContent(context.db, authorId)) {
    await runTransaction(context, async (tx) => {
      const { target, author, moderationCase } = await lockCase(tx, reference);
      if (author.status === 'active' || moderationCase.hiddenBy === 'moderator') return;
      await hideTarget(tx, target, { id: suspensionId, action: 'suspend' });
      await resolveReports(tx, target.id, 'actioned');
      await updateCase(tx.db, target.id, { version: moderationCase.version + 1 });
    });
  }

  const targetsById = await findTargets(
    context.db,
    await selectCasesHiddenByAction(context.db, suspensionId),
  );
  const mediaIds = [...targetsById.values()].flatMap((target) =>
    target.media.map((item) => item.id),
  );
  await rotateMediaKeys(context, { mediaIds });
};

/** The task that reverses `hideAuthoredContent`. Content that was hidden separately stays hidden. */
export const restoreAuthoredContent = async (context, { suspensionId }) => {
  for (const reference of await selectCasesHiddenByAction(context.db, suspensionId)) {
    await runTransaction(context, async (tx) => {
      const { target, moderationCase } = await lockCase(tx, reference);
      if (moderationCase.hideActionId === suspensionId) await unhideTarget(tx, target);
    });
  }
};
