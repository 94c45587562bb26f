import { and, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { contacts } from '../../db/tables/contacts.js';
import { notifications } from '../../db/tables/notifications.js';
import { users } from '../../db/tables/users.js';
import { USER_SUMMARY_FIELDS } from '../users/userSummary.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const { senderId, recipientId, senderDetails, recipientDetails } = contacts;

const buildPartyFilter = (userId) => or(eq(senderId, userId), eq(recipientId, userId));

const buildPairFilter = (firstId, secondId) =>
  and(
    sql`least(${senderId}, ${recipientId}) = least(${firstId}::uuid, ${secondId}::uuid)`,
    sql`greatest(${senderId}, ${recipientId}) = greatest(${firstId}::uuid, ${secondId}::uuid)`,
  );

const isViewerSender = eq(senderId, VIEWER_PLACEHOLDER.id);
const isViewerRecipient = eq(recipientId, VIEWER_PLACEHOLDER.id);
const isPending = eq(contacts.state, 'pending');
const isAccepted = eq(contacts.state, 'accepted');

const selectByViewerRole = (senderValue, recipientValue) =>
  sql`case when ${isViewerSender} then ${senderValue} else ${recipientValue} end`;

// `users` is the other member.
const STATE_FILTERS = {
  received: and(
    isViewerRecipient,
    isPending,
    isNull(contacts.declinedBy),
    eq(users.status, 'active'),
  ),
  sent: and(isViewerSender, isPending),
  accepted: and(buildPartyFilter(VIEWER_PLACEHOLDER.id), isAccepted),
};

const selectVisibleContacts = (db, filter) =>
  db
    .select({
      id: contacts.id,
      state: sql`case when ${isAccepted} then 'accepted' when ${isViewerSender} then 'sent' else 'received' end`,
      user: USER_SUMMARY_FIELDS,
      note: contacts.note,
      details: sql`case when ${isAccepted} then ${selectByViewerRole(recipientDetails, senderDetails)} end`,
      updatedAt: contacts.updatedAt,
    })
    .from(contacts)
    .innerJoin(users, eq(users.id, selectByViewerRole(recipientId, senderId)))
    .where(and(filter, buildVisibilityFilter(VIEWER_PLACEHOLDER, users)));

const defineContactPage = (state) =>
  definePageQuery({
    name: `${state}_contacts`,
    sortColumns: { updatedAt: contacts.updatedAt, id: contacts.id },
    buildQuery: (db, cursorFilter) =>
      selectVisibleContacts(db, and(STATE_FILTERS[state], cursorFilter)),
  });

const PAGE_QUERIES = Object.fromEntries(
  Object.keys(STATE_FILTERS).map((state) => [state, defineContactPage(state)]),
);

export const selectContactPage = (db, { state, ...values }) => PAGE_QUERIES[state](db, values);

export const selectContactWithUser = definePreparedQuery('select_contact_with_user', (db) =>
  selectVisibleContacts(
    db,
    and(
      buildPairFilter(VIEWER_PLACEHOLDER.id, sql.placeholder('userId')),
      or(...Object.values(STATE_FILTERS)),
    ),
  ),
);

export const selectLatestOwnDetails = definePreparedQuery('select_latest_own_details', (db) => {
  const details = selectByViewerRole(senderDetails, recipientDetails);
  return db
    .select({ details })
    .from(contacts)
    .where(and(buildPartyFilter(VIEWER_PLACEHOLDER.id), isNotNull(details)))
    .orderBy(desc(contacts.updatedAt))
    .limit(1);
});

export const findOwnContactRow = async (db, userId, contactId) =>
  (
    await db
      .select()
      .from(contacts)
      .where(and(eq(contacts.id, contactId), buildPartyFilter(userId)))
  )[0];

export const findPairRow = async (db, userIds) =>
  (
    await db
      .select()
      .from(contacts)
      .where(buildPairFilter(...userIds))
  )[0];

export const isListedForViewer = async (db, viewer, userId) => {
  const filter = and(eq(users.id, userId), users.isInPeople, buildVisibilityFilter(viewer, users));
  return (await db.$count(users, filter)) > 0;
};

export const saveContactRow = (db, row) =>
  db.insert(contacts).values(row).onConflictDoUpdate({ target: contacts.id, set: row });

export const updateContactRow = (db, contactId, changes) =>
  db.update(contacts).set(changes).where(eq(contacts.id, contactId)).returning();

export const deleteContactNotifications = (db, contact) =>
  db
    .delete(notifications)
    .where(
      and(
        or(
          eq(notifications.userId, contact.senderId),
          eq(notifications.userId, contact.recipientId),
        ),
        eq(notifications.targetId, contact.id),
      ),
    );

export const deleteUserContactRows = (db, userId) =>
  db.delete(contacts).where(buildPartyFilter(userId)).returning();
