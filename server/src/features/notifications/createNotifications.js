import { notifications } from '../../db/tables/notifications.js';
import { getUserRoom } from '../../realtime/rooms.js';

/** Stores one notification for each of `userIds` but the actor, and emits it after the commit. */
export const createNotifications = async (tx, { userIds, ...notification }) => {
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== notification.actorId);
  if (recipientIds.length === 0) return;

  const rows = await tx.db
    .insert(notifications)
    .values(recipientIds.map((userId) => ({ ...notification, userId, createdAt: tx.clock.now() })))
    .returning();
  tx.runAfterCommit(() => {
    for (const row of rows) tx.io.to(getUserRoom(row.userId)).emit('notification:created', row);
  });
};
