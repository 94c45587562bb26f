import { hash } from 'node:crypto';

import { and, eq, inArray, ne, not, notExists } from 'drizzle-orm';

import { places, reviews } from '../../db/tables/places.js';
import { selectMediaList } from '../media/mediaViews.js';
import { buildVisibilityFilter } from '../visibility/visibilityFilter.js';
import { TARGET_TYPES } from './targetTypes.js';

const hashContent = ({ title, text, media }) =>
  hash('sha256', JSON.stringify([title, text, media.map((item) => item.id)]), 'base64url');

const selectTargetsOfType = async (db, type, ids) => {
  const { table, fields, parent = { type, idColumn: table.id } } = TARGET_TYPES[type];
  const rows = await db
    .select({ ...fields, id: table.id, linkId: parent.idColumn, media: selectMediaList(table.id) })
    .from(table)
    .where(inArray(table.id, ids));
  return rows.map(({ linkId, ...row }) => ({
    ...row,
    type,
    link: { type: parent.type, id: linkId },
    contentHash: hashContent(row),
  }));
};

/** Reads a target whatever its status and the viewer's blocks. */
export const findTarget = async (db, { targetType, targetId }) =>
  (await selectTargetsOfType(db, targetType, [targetId]))[0];

/** Returns a Map by id for a list of `{targetType, targetId}`, with one query a type. */
export const findTargets = async (db, references) => {
  const targetsById = new Map();
  for (const type of new Set(references.map((reference) => reference.targetType))) {
    const ids = references
      .filter(({ targetType }) => targetType === type)
      .map(({ targetId }) => targetId);
    for (const target of await selectTargetsOfType(db, type, ids))
      targetsById.set(target.id, target);
  }
  return targetsById;
};

export const lockTargetRow = (db, { link }) => {
  const { table } = TARGET_TYPES[link.type];
  return db.select({ id: table.id }).from(table).where(eq(table.id, link.id)).for('no key update');
};

export const isRowVisible = async (db, viewer, { type, id }) => {
  const { table } = TARGET_TYPES[type];
  return (await db.$count(table, and(eq(table.id, id), buildVisibilityFilter(viewer, table)))) > 0;
};

// A place that another member has reviewed belongs to the city.
const buildUnreviewedPlaceFilter = (db) =>
  notExists(
    db
      .select({ id: reviews.id })
      .from(reviews)
      .where(
        and(
          eq(reviews.placeId, places.id),
          ne(reviews.authorId, places.createdBy),
          eq(reviews.status, 'visible'),
        ),
      ),
  );

/** Returns `{targetType, targetId}` for all that an author has published and not deleted. */
export const listAuthoredContent = async (db, authorId) => {
  const idsByType = {};
  for (const type of ['post', 'reply', 'review', 'event', 'place']) {
    const { table, fields } = TARGET_TYPES[type];
    const placeFilter = type === 'place' ? buildUnreviewedPlaceFilter(db) : undefined;
    idsByType[type] = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(fields.authorId, authorId), not(fields.isDeleted), placeFilter));
  }
  return Object.entries(idsByType).flatMap(([targetType, rows]) =>
    rows.map(({ id }) => ({ targetType, targetId: id })),
  );
};
