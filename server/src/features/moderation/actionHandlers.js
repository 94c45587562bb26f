import {
  releaseSuspendedIdentities,
  retainSuspendedIdentities,
} from '../auth/suspendedIdentities.js';
import { updateUser } from '../users/userQueries.js';
import { findActiveSuspension, selectHideActions } from './actionQueries.js';
import { acceptOpenAppeal, rejectOpenAppeals } from './appealQueries.js';
import {
  hideTarget,
  logAction,
  notifyOfAction,
  resolveReports,
  unhideTarget,
} from './caseService.js';
import { getDefaultReason } from './reasons.js';
import { selectOpenReports, setApprovedContentHash } from './reportQueries.js';

const logModeratorAction = (tx, { target, moderator, input }, fields) =>
  logAction(tx, target, {
    moderatorId: moderator.id,
    action: input.action,
    note: input.note,
    ...fields,
  });

const notifyAuthor = (tx, type, loggedAction) =>
  notifyOfAction(tx, [loggedAction.authorId], type, loggedAction);

const chooseReason = async (db, { target, moderationCase, input }) => {
  if (input.reason) return input.reason;
  const reports = await selectOpenReports(db, [target.id]);
  const [hideAction] = await selectHideActions(db, [moderationCase]);
  return getDefaultReason({ moderationCase, reports, hideAction });
};

const approveContent = async (tx, request, { shouldUnhide }) => {
  const { target } = request;
  const loggedAction = await logModeratorAction(tx, request);
  await resolveReports(tx, target.id, 'dismissed');
  await setApprovedContentHash(tx.db, target.id, target.contentHash);
  if (!shouldUnhide) return;

  await unhideTarget(tx, target);
  if (!target.isDeleted) await notifyAuthor(tx, 'content_restored', loggedAction);
};

const dismissReports = async (tx, request) => {
  await approveContent(tx, request, {
    shouldUnhide: request.moderationCase.hiddenBy === 'reports',
  });
  return [];
};

const restoreContent = async (tx, request) => {
  const { targetId, hideActionId } = request.moderationCase;
  await approveContent(tx, request, { shouldUnhide: true });
  await acceptOpenAppeal(tx.db, { targetId, actionId: hideActionId });
  return [];
};

const hideContent = async (tx, request) => {
  const { target } = request;
  const reason = await chooseReason(tx.db, request);
  const loggedAction = await logModeratorAction(tx, request, { action: 'hide', reason });
  await hideTarget(tx, target, loggedAction);
  await resolveReports(tx, target.id, 'actioned');
  await notifyAuthor(tx, 'content_hidden', loggedAction);
  return [
    { taskName: 'rotateMediaKeys', payload: { mediaIds: target.media.map((item) => item.id) } },
  ];
};

const suspendAuthor = async (tx, request) => {
  const { target, moderationCase, input } = request;
  const { hiddenBy } = moderationCase;
  const reason = await chooseReason(tx.db, request);
  // An auto-hide is provisional, so it becomes a moderator's hide when its reports are closed.
  const shouldHideTarget =
    hiddenBy === 'reports' || (hiddenBy === null && input.hideScope === 'target');
  const followUps = shouldHideTarget ? await hideContent(tx, request) : [];

  const includesAllContent = input.hideScope === 'all';
  const suspension = await logModeratorAction(tx, request, { reason, includesAllContent });
  await updateUser(tx.db, target.authorId, { status: 'suspended' });
  await retainSuspendedIdentities(tx, request.author);
  await resolveReports(tx, target.id, 'actioned');
  await notifyAuthor(tx, 'account_suspended', suspension);
  if (!includesAllContent) return followUps;
  return [
    ...followUps,
    {
      taskName: 'hideAuthoredContent',
      payload: { authorId: target.authorId, suspensionId: suspension.id },
    },
  ];
};

const unsuspendAuthor = async (tx, request) => {
  const { authorId } = request.target;
  const suspension = await findActiveSuspension(tx.db, authorId);
  const includesAllContent = Boolean(
    request.input.shouldRestoreContent && suspension?.includesAllContent,
  );
  const loggedAction = await logModeratorAction(tx, request, { includesAllContent });
  await updateUser(tx.db, authorId, { status: 'active' });
  await releaseSuspendedIdentities(tx, request.author);
  // An operator can also suspend an account in the database, which logs nothing.
  if (suspension) await acceptOpenAppeal(tx.db, { targetId: authorId, actionId: suspension.id });
  await notifyAuthor(tx, 'account_unsuspended', loggedAction);
  if (!includesAllContent) return [];
  return [{ taskName: 'restoreAuthoredContent', payload: { suspensionId: suspension.id } }];
};

const rejectAppeal = async (tx, request) => {
  await rejectOpenAppeals(tx.db, request.target.id);
  await notifyAuthor(tx, 'appeal_rejected', await logModeratorAction(tx, request));
  return [];
};

/**
 * Each handler takes `(tx, {target, author, moderationCase, moderator, input})` under the case's
 * locks. It returns the tasks that must run after the commit, as `{taskName, payload}`.
 */
export const ACTION_HANDLERS = {
  dismiss: dismissReports,
  hide: hideContent,
  restore: restoreContent,
  suspend: suspendAuthor,
  unsuspend: unsuspendAuthor,
  reject_appeal: rejectAppeal,
};
