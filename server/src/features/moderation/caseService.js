import { createNotFoundError } from '../../http/ApiError.js';
import { deleteReleasedMedia } from '../media/mediaAttachments.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { saveCase, updateCase } from '../scamDetection/caseQueries.js';
import { lockUser } from '../users/userQueries.js';
import { insertAction } from './actionQueries.js';
import { closeOpenReports, deleteTargetMediaHolds } from './reportQueries.js';
import { findTarget, lockTargetRow } from './targetQueries.js';
import { TARGET_TYPES } from './targetTypes.js';

/** `reference` is `{targetType, targetId}`. */
export const requireTarget = async (db, reference) => {
  const target = await findTarget(db, reference);
  if (!target) throw createNotFoundError(reference.targetType, reference.targetId);
  return target;
};

/**
 * The first step of every report, action and appeal. It locks the author's row and then the
 * content's, in the order that blocks and account deletion use. Those two locks guard the case.
 */
export const lockCase = async (tx, reference) => {
  const unlockedTarget = await requireTarget(tx.db, reference);
  const author = await lockUser(tx.db, unlockedTarget.authorId);
  await lockTargetRow(tx.db, unlockedTarget);
  const target = await findTarget(tx.db, reference);
  return { target, author, moderationCase: await saveCase(tx, target, {}) };
};

export const logAction = (tx, target, fields) =>
  insertAction(tx.db, {
    targetType: target.type,
    targetId: target.id,
    authorId: target.authorId,
    createdAt: tx.clock.now(),
    ...fields,
  });

/** The notification has no actor, so it names neither a reporter nor the moderator. */
export const notifyOfAction = (tx, userIds, type, { id, targetType, targetId }) =>
  createNotifications(tx, { userIds, type, targetType, targetId, moderationActionId: id });

// Deleted content stays deleted. A deleted review still takes the status, for when it is rewritten.
const setTargetStatus = async (tx, target, status) => {
  if (target.isDeleted && target.type !== 'review') return;
  await TARGET_TYPES[target.type].setStatus(tx, target.id, status);
};

export const hideTarget = async (tx, target, loggedAction) => {
  const hiddenBy = loggedAction.action === 'auto_hide' ? 'reports' : 'moderator';
  await setTargetStatus(tx, target, 'hidden');
  await updateCase(tx.db, target.id, { hiddenBy, hideActionId: loggedAction.id });
};

export const unhideTarget = async (tx, target) => {
  await setTargetStatus(tx, target, 'visible');
  await updateCase(tx.db, target.id, { hiddenBy: null, hideActionId: null });
};

/** Closes the target's reports as `dismissed` or `actioned`, with its scam phrase match. */
export const resolveReports = async (tx, targetId, state) => {
  await closeOpenReports(tx.db, targetId, state);
  await deleteReleasedMedia(tx.db, await deleteTargetMediaHolds(tx.db, targetId));
  await updateCase(tx.db, targetId, { hasOpenReports: false, scamPhrases: [] });
};
