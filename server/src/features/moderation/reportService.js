import { runTransaction } from '../../db/transaction.js';
import { createInputError, createNotFoundError } from '../../http/ApiError.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time.js';
import { deleteReleasedMedia } from '../media/mediaAttachments.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { updateCase } from '../scamDetection/caseQueries.js';
import { hideTarget, lockCase, logAction, notifyOfAction, requireTarget } from './caseService.js';
import { selectModeratorIds } from './queueQueries.js';
import { countReasons } from './reasons.js';
import {
  deleteExpiredMediaHolds,
  deleteReport,
  findReport,
  insertReport,
  selectEarlierReports,
  selectOpenReports,
} from './reportQueries.js';
import { isRowVisible } from './targetQueries.js';

const AUTO_HIDE_REPORTER_COUNT = 3;
// The task runs hourly, and no file may be kept for over 30 days.
const MEDIA_RETENTION_MS = 30 * DAY_MS - HOUR_MS;

// Any profile can be reported, because a refusal would reveal that its owner blocked the reporter.
const isReportable = async (db, viewer, target) =>
  target.type === 'user' ||
  ((await isRowVisible(db, viewer, target)) && (await isRowVisible(db, viewer, target.link)));

/** Returns whether it hid the target. */
const hideIfThresholdReached = async (tx, target) => {
  const openReports = await selectOpenReports(tx.db, [target.id]);
  const countedReports = openReports.filter((report) => report.countsTowardHiding);
  if (countedReports.length < AUTO_HIDE_REPORTER_COUNT) return false;

  const [{ reason }] = countReasons(countedReports);
  const loggedAction = await logAction(tx, target, { action: 'auto_hide', reason });
  await hideTarget(tx, target, loggedAction);
  await notifyOfAction(tx, [target.authorId], 'content_under_review', loggedAction);
  await notifyOfAction(tx, await selectModeratorIds(tx.db), 'content_auto_hidden', loggedAction);
  return true;
};

const saveReport = async (tx, target, values) => {
  const { title, text, contentHash, media } = target;
  await updateCase(tx.db, target.id, { hasOpenReports: true });
  return insertReport(
    tx.db,
    { ...values, snapshot: { title, text, contentHash }, createdAt: tx.clock.now() },
    media.map((item) => item.id),
  );
};

/** A repeat returns the reporter's open report. */
export const createReport = async (context, viewer, input) => {
  // Checked before the lock, so that a report that waits behind the third one is still accepted.
  const canReport = await isReportable(context.db, viewer, await requireTarget(context.db, input));

  return runTransaction(context, async (tx) => {
    const { target, moderationCase } = await lockCase(tx, input);
    if (target.authorId === viewer.id) throw createInputError({ targetId: { code: 'invalid' } });

    const wasHidden = moderationCase.hiddenBy !== null;
    const earlierReports = await selectEarlierReports(tx.db, viewer.id, target.id);
    const openReport = earlierReports.find((report) => report.state === 'open');
    const countsTowardHiding = earlierReports.every(
      (report) => report.approvedContentHash !== target.contentHash,
    );
    // After an edit, a report that counts replaces the reporter's open one that did not.
    const isReplacement = countsTowardHiding && openReport?.countsTowardHiding === false;
    if (openReport && !isReplacement) {
      return { ...(await findReport(tx.db, openReport.id)), isTargetHidden: wasHidden };
    }
    if (!canReport || target.isDeleted) throw createNotFoundError(target.type, target.id);

    await consumeRateLimit(tx, 'reports', viewer.id);
    if (isReplacement) await deleteReport(tx.db, openReport.id);
    const reportId = await saveReport(tx, target, {
      ...input,
      reporterId: viewer.id,
      countsTowardHiding,
    });
    const isTargetHidden = wasHidden || (await hideIfThresholdReached(tx, target));
    return { ...(await findReport(tx.db, reportId)), isTargetHidden };
  });
};

export const deleteExpiredReportMedia = (context) =>
  runTransaction(context, async ({ db, clock }) => {
    const createdUntil = addMilliseconds(clock.now(), -MEDIA_RETENTION_MS);
    await deleteReleasedMedia(db, await deleteExpiredMediaHolds(db, createdUntil));
  });
