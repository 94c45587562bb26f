import { and, eq, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { savedItems } from '../../db/tables/savedItems.js';

export const selectSavedItemPage = definePageQuery({
  name: 'saved_items',
  sortColumns: { savedAt: savedItems.createdAt, id: savedItems.targetId },
  buildQuery: (db, cursorFilter) =>
    db
      .select({
        type: savedItems.targetType,
        id: savedItems.targetId,
        savedAt: savedItems.createdAt,
      })
      .from(savedItems)
      .where(and(eq(savedItems.userId, sql.placeholder('userId')), cursorFilter)),
});

/** Returns the stored row, which keeps its `createdAt` when the item was already saved. */
export const upsertSavedItem = async (db, values) => {
  const [row] = await db
    .insert(savedItems)
    .values(values)
    .onConflictDoUpdate({
      target: [savedItems.userId, savedItems.targetId],
      set: { targetType: values.targetType },
    })
    .returning();
  return row;
};

export const countSavedItems = (db, userId) => db.$count(savedItems, eq(savedItems.userId, userId));

export const deleteSavedItem = (db, userId, { type, id }) =>
  db
    .delete(savedItems)
    .where(
      and(
        eq(savedItems.userId, userId),
        eq(savedItems.targetType, type),
        eq(savedItems.targetId, id),
      ),
    );
