import { randomUUID } from 'node:crypto';

import { DECISION_ACTIONS } from '@guzhi/contract/moderation';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob, removeJob } from '../../jobs/enqueueJob.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time.js';
import { rotateMediaKeys } from '../media/rotateMediaKeys.js';
import { updateCase } from '../scamDetection/caseQueries.js';
import { ACTION_HANDLERS } from './actionHandlers.js';
import { findLatestAction } from './actionQueries.js';
import { listAllowedActions } from './allowedActions.js';
import { hideAuthoredContent, restoreAuthoredContent } from './authoredContent.js';
import { lockCase } from './caseService.js';
import { findCase } from './queueQueries.js';

const DISMISSAL_CONFLICT_WINDOW_MS = 10 * SECOND_MS;

export const FOLLOW_UP_TASKS = { hideAuthoredContent, restoreAuthoredContent, rotateMediaKeys };

// A dismissed target looks like an unreported one, so its state cannot refuse a late hide or suspend.
const contradictsRecentDismissal = async (tx, { target, moderationCase, moderator, input }) => {
  if (moderationCase.isOpen || !DECISION_ACTIONS.includes(input.action)) return false;

  const latestAction = await findLatestAction(tx.db, target);
  return (
    latestAction?.action === 'dismiss' &&
    latestAction.moderatorId !== moderator.id &&
    tx.clock.now() - latestAction.createdAt < DISMISSAL_CONFLICT_WINDOW_MS
  );
};

const hasConflict = async (tx, request, versionOnArrival) => {
  const { moderationCase, input } = request;
  if (input.version !== undefined) return input.version !== moderationCase.version;
  return versionOnArrival !== moderationCase.version || contradictsRecentDismissal(tx, request);
};

const checkAction = async (tx, request, versionOnArrival) => {
  const { target, moderator, input } = request;
  if (input.action === 'suspend' && target.authorId === moderator.id) {
    throw new ApiError('forbidden', `moderator ${moderator.id} cannot suspend their own account`);
  }
  const isAllowed = listAllowedActions(moderator, request).includes(input.action);
  if (!isAllowed || (await hasConflict(tx, request, versionOnArrival))) {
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
  const versionOnArrival = (await findCase(context.db, input.targetId))?.version ?? 0;
  const followUps = await runTransaction(context, async (tx) => {
    const request = { ...(await lockCase(tx, input)), moderator, input };
    await checkAction(tx, request, versionOnArrival);
    await updateCase(tx.db, input.targetId, { version: request.moderationCase.version + 1 });
    return enqueueFollowUps(tx, await ACTION_HANDLERS[input.action](tx, request));
  });
  for (const followUp of followUps) await runFollowUp(context, followUp);
};
