import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import { media } from '../../db/tables/media.js';
import { reportMedia, reports } from '../../db/tables/moderation.js';
import { MEDIA_JSON } from '../media/mediaViews.js';

const REPORT_FIELDS = {
  id: reports.id,
  reporterId: reports.reporterId,
  targetType: reports.targetType,
  targetId: reports.targetId,
  reason: reports.reason,
  note: reports.note,
  state: reports.state,
  createdAt: reports.createdAt,
};

const isOpen = eq(reports.state, 'open');

const reportedMediaList = sql`(
  select coalesce(json_agg(${MEDIA_JSON} order by ${sql`${reportMedia.position}`}), '[]')
  from ${reportMedia} join ${media} on ${eq(media.id, reportMedia.mediaId)}
  where ${eq(reportMedia.reportId, reports.id)}
)`;

export const findReport = async (db, reportId) =>
  (await db.select(REPORT_FIELDS).from(reports).where(eq(reports.id, reportId)))[0];

export const selectFiledReports = (db, reporterId) =>
  db
    .select(REPORT_FIELDS)
    .from(reports)
    .where(eq(reports.reporterId, reporterId))
    .orderBy(reports.createdAt);

export const selectEarlierReports = (db, reporterId, targetId) =>
  db
    .select()
    .from(reports)
    .where(and(eq(reports.targetId, targetId), eq(reports.reporterId, reporterId)));

export const selectOpenReports = (db, targetIds) =>
  db
    .select({
      targetId: reports.targetId,
      reason: reports.reason,
      note: reports.note,
      snapshot: reports.snapshot,
      countsTowardHiding: reports.countsTowardHiding,
      media: reportedMediaList,
    })
    .from(reports)
    .where(and(inArray(reports.targetId, targetIds), isOpen))
    .orderBy(reports.createdAt);

/** Returns the new report's id. */
export const insertReport = async (db, values, mediaIds) => {
  const [{ reportId }] = await db
    .insert(reports)
    .values(values)
    .returning({ reportId: reports.id });
  const mediaRows = mediaIds.map((mediaId, position) => ({ reportId, mediaId, position }));
  if (mediaRows.length > 0) await db.insert(reportMedia).values(mediaRows);
  return reportId;
};

export const deleteReport = (db, reportId) => db.delete(reports).where(eq(reports.id, reportId));

export const closeOpenReports = (db, targetId, state) =>
  db
    .update(reports)
    .set({ state })
    .where(and(eq(reports.targetId, targetId), isOpen));

export const setApprovedContentHash = (db, targetId, approvedContentHash) =>
  db.update(reports).set({ approvedContentHash }).where(eq(reports.targetId, targetId));

const deleteMediaHolds = async (db, reportFilter) => {
  const reportIds = db.select({ id: reports.id }).from(reports).where(reportFilter);
  const rows = await db
    .delete(reportMedia)
    .where(inArray(reportMedia.reportId, reportIds))
    .returning();
  return rows.map((row) => row.mediaId);
};

/** Returns the ids of the media that the target's reports held. */
export const deleteTargetMediaHolds = (db, targetId) =>
  deleteMediaHolds(db, eq(reports.targetId, targetId));

export const deleteExpiredMediaHolds = (db, createdUntil) =>
  deleteMediaHolds(db, lte(reports.createdAt, createdUntil));
