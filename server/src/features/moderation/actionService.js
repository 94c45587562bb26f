import { randomUUID } from 'node:crypto';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob, removeJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time.js';
import { rotateMediaKeys } from '../media/rotateMediaKeys.js';
import { updateCase } from '../scamDetection/caseQueries.js';
import { ACTION_HANDLERS } from './actionHandlers.js';
import { selectOtherModeratorsActions } from './actionQueries.js';
import { listAllowedActions } from './allowedActions.js';
import { hideAuthoredContent, restoreAuthoredContent } from './authoredContent.js';
import { lockCase } from './caseService.js';

const CONFLICT_WINDOW_MS = 10 * SECOND_MS;
const RESOLVING_ACTIONS = ['dismiss', 'hide', 'suspend'];

export const FOLLOW_UP_TASKS = { hideAuthoredContent, restoreAuthoredContent, rotateMediaKeys };

// A request without `version` conflicts with another moderator's resolution of the last seconds.
const hasConflict = async (tx, { target, moderationCase, moderator, input }) => {
  if (input.version !== undefined) return input.version !== moderationCase.version;
  if (!RESOLVING_ACTIONS.includes(input.action)) return false;

  const createdAfter = addMilliseconds(tx.clock.now(), -CONFLICT_WINDOW_MS);
  const recentActions = await selectOtherModeratorsActions(tx.db, {
    target,
    moderatorId: moderator.id,
    createdAfter,
  });
  return recentActions.some(({ action }) => RESOLVING_ACTIONS.includes(action));
};

const checkAction = async (tx, request) => {
  const { target, moderator, input } = request;
  if (input.action === 'suspend' && target.authorId === moderator.id) {
    throw new ApiError('forbidden', `moderator ${moderator.id} cannot suspend their own account`);
  }
  if (
    !listAllowedActions(moderator, request).includes(input.action) ||
    (await hasConflict(tx, request))
  ) {
    throw new ApiError(
      'already_resolved',
      `action (${input.action}) no longer applies to ${target.type} ${target.id}`,
    );
  }
};

const enqueueFollowUps = async (tx, tasks) => {
  const followUps = tasks.map((task) => ({ ...task, jobKey: randomUUID() }));
  const runAt = addMilliseconds(tx.clock.now(), MINUTE_MS);
  for (const { taskName, payload, jobKey } of followUps) {
    await enqueueJob(tx.db, taskName, payload, { jobKey, runAt });
  }
  return followUps;
};

// It runs before the response, so the action has its full effect by then. The job is the retry.
const runFollowUp = async (context, { taskName, payload, jobKey }) => {
  try {
    await FOLLOW_UP_TASKS[taskName](context, payload);
    await removeJob(context.db, jobKey);
  } catch (error) {
    context.logger.error({ error, taskName }, 'moderation follow-up failed and is left to its job');
  }
};

export const applyAction = async (context, moderator, input) => {
  const followUps = await runTransaction(context, async (tx) => {
    const request = { ...(await lockCase(tx, input)), moderator, input };
    await checkAction(tx, request);
    await updateCase(tx.db, input.targetId, { version: request.moderationCase.version + 1 });
    return enqueueFollowUps(tx, await ACTION_HANDLERS[input.action](tx, request));
  });
  for (const followUp of followUps) await runFollowUp(context, followUp);
};
