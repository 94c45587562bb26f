import { and, eq, gt, inArray, isNull, lte, notInArray, or, sql } from 'drizzle-orm';

import { media } from '../../db/tables/media.js';

const isUnattached = isNull(media.targetId);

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
export const switchMediaKey = async (db, row, key, size) => {
  const { rowCount } = await db
    .update(media)
    .set({ key, originalKey: row.key, ...size })
    .where(and(eq(media.id, row.id), eq(media.key, row.key)));
  return rowCount === 1;
};

export const deleteTargetRows = (db, target, retainedIds) =>
  deleteRows(db, and(buildTargetFilter(target), notInArray(media.id, retainedIds)));

export const deleteUnattachedRows = (db, createdUntil) =>
  deleteRows(db, and(isUnattached, lte(media.createdAt, createdUntil)));
