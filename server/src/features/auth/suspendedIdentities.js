import { and, eq, inArray, isNull, ne, notExists } from 'drizzle-orm';

import { identities } from '../../db/tables/auth.js';
import { moderationActions, suspendedIdentities } from '../../db/tables/moderation.js';
import { users } from '../../db/tables/users.js';
import { findUser } from '../users/userQueries.js';
import { computeHmac } from './secrets.js';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

// Mail providers ignore a `+` suffix, and Gmail also ignores dots.
const canonicalizeEmail = (email) => {
  const [localPart, domain] = email.split('@');
  const [mailbox] = localPart.split('+');
  if (GMAIL_DOMAINS.includes(domain)) return `${mailbox.replaceAll('.', '')}@gmail.com`;
  return `${mailbox}@${domain}`;
};

const buildHmacFilter = (hmacs) => inArray(suspendedIdentities.hmac, hmacs);

const listUserHmacs = async ({ db, config }, user) => {
  const providerIdentities = await db
    .select()
    .from(identities)
    .where(eq(identities.userId, user.id));
  const authIds = providerIdentities.map(({ provider, subject }) => `${provider}:${subject}`);
  if (user.email) authIds.push(`email:${canonicalizeEmail(user.email)}`);
  return authIds.map((authId) => computeHmac(config, authId));
};

/** Call it at a suspension, and again before a suspended user's `identities` rows are deleted. */
export const retainSuspendedIdentities = async (tx, user) => {
  const hmacs = await listUserHmacs(tx, user);
  await tx.db
    .insert(suspendedIdentities)
    .values(hmacs.map((hmac) => ({ hmac })))
    // A no-op update, because DO NOTHING would not lock the row against a concurrent release.
    .onConflictDoUpdate({
      target: suspendedIdentities.hmac,
      set: { hmac: suspendedIdentities.hmac },
    });
};

const hasSuspendedAlias = async (db, user) => {
  if (!user.email) return false;
  const mailbox = canonicalizeEmail(user.email);
  const suspendedUsers = await db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.status, 'suspended'), ne(users.id, user.id)));
  return suspendedUsers.some(({ email }) => email && canonicalizeEmail(email) === mailbox);
};

/**
 * Call it when a suspension is lifted, so that the user's next account starts active. The mailbox
 * is released with the last of its suspended accounts.
 */
export const releaseSuspendedIdentities = async (tx, user) => {
  const hmacs = await listUserHmacs(tx, user);
  // Serializes the decisions about accounts that share a mailbox.
  await tx.db.select().from(suspendedIdentities).where(buildHmacFilter(hmacs)).for('update');

  const releasedHmacs = (await hasSuspendedAlias(tx.db, user))
    ? await listUserHmacs(tx, { ...user, email: null })
    : hmacs;
  await tx.db.delete(suspendedIdentities).where(buildHmacFilter(releasedHmacs));
};

/** An account is new until it completes onboarding or a moderator unsuspends it. */
const suspendNewAccount = async (db, userId) => {
  const unsuspensions = db
    .select()
    .from(moderationActions)
    .where(and(eq(moderationActions.authorId, userId), eq(moderationActions.action, 'unsuspend')));
  const isNew = and(eq(users.status, 'active'), isNull(users.cityId), notExists(unsuspensions));
  const [user] = await db
    .update(users)
    .set({ status: 'suspended' })
    .where(and(eq(users.id, userId), isNew))
    .returning();
  return user;
};

/**
 * Suspends a new account that has the mailbox or a provider id of a suspended one, deleted or not.
 * Call it at sign-in, and again at onboarding, because a suspension can come between them.
 */
export const inheritSuspension = async (tx, userId) => {
  const { db, clock } = tx;
  const hmacs = await listUserHmacs(tx, await findUser(db, userId));
  const matchCount = await db.$count(suspendedIdentities, buildHmacFilter(hmacs));
  if (matchCount === 0) return;

  const user = await suspendNewAccount(db, userId);
  if (!user) return;

  await retainSuspendedIdentities(tx, user);
  await db.insert(moderationActions).values({
    targetType: 'user',
    targetId: userId,
    authorId: userId,
    action: 'suspend',
    reason: 'previous_suspension',
    createdAt: clock.now(),
  });
};
