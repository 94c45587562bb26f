import { and, eq, gt, inArray, isNull, lte, not, notInArray, or, sql } from 'drizzle-orm';

import { media } from '../../db/tables/media.js';
import { reportMedia } from '../../db/tables/moderation.js';

const isUnattached = isNull(media.targetId);

const isUnreported = not(
  sql`exists (select from ${reportMedia} where ${eq(reportMedia.mediaId, media.id)})`,
);

const buildTargetFilter = ({ type, id }) => and(eq(media.targetId, id), eq(media.targetType, type));

const deleteRows = (db, filter) => db.delete(media).where(filter).returning();

export const insertMedia = (db, values) => db.insert(media).values(values);

export const findMedia = async (db, mediaId) =>
  (await db.select().from(media).where(eq(media.id, mediaId)))[0];

/** Locks those of `mediaIds` that are on `target`, or are the uploader's recent unattached ones. */
export const lockAttachableMedia = (db, { mediaIds, target, uploaderId, createdAfter }) => {
  const isOwnUpload = and(
    isUnattached,
    eq(media.uploaderId, uploaderId),
    gt(media.createdAt, createdAfter),
  );
  return db
    .select({ id: media.id, type: media.type })
    .from(media)
    .where(and(inArray(media.id, mediaIds), or(buildTargetFilter(target), isOwnUpload)))
    .orderBy(media.id)
    .for('update');
};

export const setMediaTarget = (db, mediaIds, target) =>
  db
    .update(media)
    .set({
      targetType: target.type,
      targetId: target.id,
      position: sql`array_position(${sql.param(mediaIds)}::uuid[], ${media.id}) - 1`,
    })
    .where(inArray(media.id, mediaIds));

/** Returns false if the row was deleted, or changed its key, since it was read. */
export const replaceMediaKeys = async (db, row, changes) => {
  const { rowCount } = await db
    .update(media)
    .set(changes)
    .where(and(eq(media.id, row.id), eq(media.key, row.key)));
  return rowCount === 1;
};

const buildRemovedFilter = (target, retainedIds) =>
  and(buildTargetFilter(target), notInArray(media.id, retainedIds));

export const detachTargetRows = (db, target, retainedIds) =>
  db
    .update(media)
    .set({ targetType: null, targetId: null, position: null })
    .where(buildRemovedFilter(target, retainedIds))
    .returning();

export const deleteReleasedRows = (db, mediaIds) =>
  deleteRows(db, and(inArray(media.id, mediaIds), isUnattached, isUnreported));

export const deleteTargetRows = (db, target, retainedIds) =>
  deleteRows(db, and(buildRemovedFilter(target, retainedIds), isUnreported));

export const deleteUploaderRows = (db, uploaderId) =>
  deleteRows(
    db,
    and(eq(media.uploaderId, uploaderId), sql`${media.targetType} is distinct from 'article'`),
  );

export const deleteUnattachedRows = (db, createdUntil) =>
  deleteRows(db, and(isUnattached, isUnreported, lte(media.createdAt, createdUntil)));
