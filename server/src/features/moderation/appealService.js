import { runTransaction } from '../../db/transaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { updateCase } from '../scamDetection/caseQueries.js';
import { findDecisionRow } from './actionQueries.js';
import { formatDecisions } from './actionViews.js';
import { insertAppeal } from './appealQueries.js';
import { lockCase } from './caseService.js';

const getDecision = async (db, viewer, decisionId) => {
  const row = await findDecisionRow(db, viewer.id, decisionId);
  if (!row) throw createNotFoundError('decision', decisionId);
  return (await formatDecisions(db, viewer.id, [row]))[0];
};

const requireAppealable = ({ id, appealState, canAppeal }) => {
  if (appealState) throw new ApiError('already_appealed', `decision ${id} already has an appeal`);
  if (!canAppeal) {
    throw new ApiError('already_resolved', `decision ${id} must be an active hide or suspension`);
  }
};

export const createAppeal = (context, viewer, { decisionId, text }) =>
  runTransaction(context, async (tx) => {
    const decision = await getDecision(tx.db, viewer, decisionId);
    const reference =
      decision.action === 'suspend' ? { targetType: 'user', targetId: viewer.id } : decision;
    await lockCase(tx, reference);
    requireAppealable(await getDecision(tx.db, viewer, decisionId));

    await insertAppeal(tx.db, {
      actionId: decisionId,
      targetId: reference.targetId,
      text,
      createdAt: tx.clock.now(),
    });
    await updateCase(tx.db, reference.targetId, { hasOpenAppeal: true });
    return getDecision(tx.db, viewer, decisionId);
  });
