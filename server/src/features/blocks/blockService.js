import { mapPage } from '../../db/pagination.js';
import { runTransaction } from '../../db/transaction.js';
import { createInputError, createNotFoundError } from '../../http/ApiError.js';
import { endContactExchange } from '../contacts/contactService.js';
import { endRsvp } from '../events/rsvpService.js';
import { lockUsers } from '../users/userQueries.js';
import { formatUserSummary } from '../users/userSummary.js';
import { deleteBlock, insertBlock, lockScheduledEvents, selectBlockPage } from './blockQueries.js';

const endMutualRsvps = async (tx, userIds) => {
  // Events without an RSVP are locked too, so that a concurrent sign-up sees the block.
  for (const event of await lockScheduledEvents(tx.db, userIds, tx.clock.now())) {
    const attendeeId = userIds.find((userId) => userId !== event.hostId);
    await endRsvp(tx, event, attendeeId, 'cancelled');
  }
};

/** It applies no visibility filter, because a 404 would reveal a block by the other user. */
export const blockUser = (context, viewer, blockedId) =>
  runTransaction(context, async (tx) => {
    if (blockedId === viewer.id) throw createInputError({ userId: { code: 'invalid' } });

    const userIds = [viewer.id, blockedId];
    const lockedUsers = await lockUsers(tx.db, userIds);
    if (lockedUsers.length < userIds.length) throw createNotFoundError('user', blockedId);

    await insertBlock(tx.db, { blockerId: viewer.id, blockedId, createdAt: tx.clock.now() });
    await endContactExchange(tx, userIds);
    await endMutualRsvps(tx, userIds);
  });

export const unblockUser = async ({ db }, viewer, blockedId) => {
  await deleteBlock(db, viewer.id, blockedId);
};

export const listBlocks = async ({ db, config }, viewer, query) => {
  const page = await selectBlockPage(db, { ...query, viewerId: viewer.id });
  return mapPage(page, ({ user, ...block }) => ({ ...formatUserSummary(config, user), ...block }));
};
