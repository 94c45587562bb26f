import { randomUUID } from 'node:crypto';

import { runTransaction } from '../../db/transaction.js';
import { ApiError, createInputError, createNotFoundError } from '../../http/ApiError.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { consumeRateLimit } from '../rateLimits/rateLimitService.js';
import { lockUsers } from '../users/userQueries.js';
import {
  deleteContactNotifications,
  deleteUserContactRows,
  findOwnContactRow,
  findPairRow,
  isListedForViewer,
  saveContactRow,
  updateContactRow,
} from './contactQueries.js';
import { findContact, formatDetails } from './contactViews.js';

// Every write locks both user rows. That serializes it with the pair's other writes, with a block
// and with an account deletion, even before the pair has a row.

const WITHDRAWN_COLUMNS = {
  state: 'withdrawn',
  note: null,
  senderDetails: null,
  recipientDetails: null,
};

const notifyOtherMember = (tx, viewer, contact, type) =>
  createNotifications(tx, {
    userIds: [contact.user.id],
    type,
    targetType: 'contact',
    targetId: contact.id,
    actorId: viewer.id,
  });

const saveAcceptance = async (tx, viewer, contact, input) => {
  await updateContactRow(tx.db, contact.id, {
    state: 'accepted',
    recipientDetails: formatDetails(input),
    updatedAt: tx.clock.now(),
  });
  await notifyOtherMember(tx, viewer, contact, 'contact_accepted');
  return findContact(tx, viewer, contact.user.id);
};

const saveRequest = async (tx, viewer, contactId, { recipientId, note, ...details }) => {
  await saveContactRow(tx.db, {
    id: contactId,
    senderId: viewer.id,
    recipientId,
    state: 'pending',
    note,
    senderDetails: formatDetails(details),
    updatedAt: tx.clock.now(),
  });
  return findContact(tx, viewer, recipientId);
};

/** A repeat updates the pending request. A request that crosses the other member's accepts it. */
export const requestContact = (context, viewer, input) =>
  runTransaction(context, async (tx) => {
    const { recipientId } = input;
    if (recipientId === viewer.id) throw createInputError({ recipientId: { code: 'invalid' } });

    const userIds = [viewer.id, recipientId];
    const hasDeletedUser = (await lockUsers(tx.db, userIds)).some(
      (user) => user.status === 'deleted',
    );
    if (hasDeletedUser || !(await isListedForViewer(tx.db, viewer, recipientId))) {
      throw createNotFoundError('member', recipientId);
    }

    const row = await findPairRow(tx.db, userIds);
    // Only the member who declined can lift the decline, by sending a request of their own.
    if (row?.declinedBy === viewer.id) await updateContactRow(tx.db, row.id, { declinedBy: null });

    const contact = await findContact(tx, viewer, recipientId);
    if (contact?.state === 'accepted') return contact;
    if (contact?.state === 'received') return saveAcceptance(tx, viewer, contact, input);
    if (contact?.state === 'sent') return saveRequest(tx, viewer, contact.id, input);

    await consumeRateLimit(tx, 'contactRequests', viewer.id);
    const request = await saveRequest(tx, viewer, row?.id ?? randomUUID(), input);
    if (row?.declinedBy !== recipientId) {
      await notifyOtherMember(tx, viewer, request, 'contact_requested');
    }
    return request;
  });

/** Returns the contact as the viewer sees it. */
const lockContact = async (tx, viewer, contactId) => {
  const row = await findOwnContactRow(tx.db, viewer.id, contactId);
  if (!row) throw createNotFoundError('contact', contactId);

  const otherUserId = row.senderId === viewer.id ? row.recipientId : row.senderId;
  await lockUsers(tx.db, [viewer.id, otherUserId]);
  const contact = await findContact(tx, viewer, otherUserId);
  if (!contact) throw createNotFoundError('contact', contactId);
  return contact;
};

const requireState = (contact, allowedStates) => {
  if (!allowedStates.includes(contact.state)) {
    throw new ApiError(
      'forbidden',
      `state (${contact.state}) must be ${allowedStates.join(' or ')}`,
    );
  }
};

export const acceptContact = (context, viewer, contactId, input) =>
  runTransaction(context, async (tx) => {
    const contact = await lockContact(tx, viewer, contactId);
    if (contact.state === 'accepted') return contact;
    requireState(contact, ['received']);
    return saveAcceptance(tx, viewer, contact, input);
  });

/** Changes nothing that the sender can read, `updatedAt` included. */
export const declineContact = (context, viewer, contactId) =>
  runTransaction(context, async (tx) => {
    requireState(await lockContact(tx, viewer, contactId), ['received']);
    const [row] = await updateContactRow(tx.db, contactId, { declinedBy: viewer.id });
    await deleteContactNotifications(tx.db, row);
  });

/** Ends any request or exchange between the two `userIds`, and erases its note and details. */
export const endContactExchange = async (tx, userIds) => {
  await lockUsers(tx.db, userIds);
  const row = await findPairRow(tx.db, userIds);
  if (!row) return;
  await updateContactRow(tx.db, row.id, WITHDRAWN_COLUMNS);
  await deleteContactNotifications(tx.db, row);
};

export const withdrawContact = (context, viewer, contactId) =>
  runTransaction(context, async (tx) => {
    const contact = await lockContact(tx, viewer, contactId);
    requireState(contact, ['sent', 'accepted']);
    await endContactExchange(tx, [viewer.id, contact.user.id]);
  });

/** For account deletion, which must already hold the lock on the user's row. */
export const deleteUserContacts = async (tx, userId) => {
  for (const row of await deleteUserContactRows(tx.db, userId)) {
    await deleteContactNotifications(tx.db, row);
  }
};
