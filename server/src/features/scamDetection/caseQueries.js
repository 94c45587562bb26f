import { eq, sql } from 'drizzle-orm';

import { moderationCases } from '../../db/tables/moderation.js';

/** Inserts or updates the case of `target` (`{type, id, authorId}`), and returns its row. */
export const saveCase = async ({ db, clock }, target, changes) => {
  const now = clock.now();
  const [moderationCase] = await db
    .insert(moderationCases)
    .values({
      targetType: target.type,
      targetId: target.id,
      authorId: target.authorId,
      openedAt: now,
      ...changes,
    })
    .onConflictDoUpdate({
      target: moderationCases.targetId,
      set: {
        // An open case keeps its position in the queue.
        openedAt: sql`case when ${moderationCases.isOpen} then ${moderationCases.openedAt} else ${now} end`,
        ...changes,
      },
    })
    .returning();
  return moderationCase;
};

export const updateCase = (db, targetId, changes) =>
  db.update(moderationCases).set(changes).where(eq(moderationCases.targetId, targetId));
