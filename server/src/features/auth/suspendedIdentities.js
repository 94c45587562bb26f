import { and, eq, inArray, isNull } from 'drizzle-orm';

import { identities } from '../../db/tables/auth.js';
import { moderationActions, suspendedIdentities } from '../../db/tables/moderation.js';
import { users } from '../../db/tables/users.js';
import { computeHmac } from './secrets.js';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

// Mail providers ignore a `+` suffix, and Gmail also ignores dots.
const canonicalizeEmail = (email) => {
  const [localPart, domain] = email.split('@');
  const [mailbox] = localPart.split('+');
  if (GMAIL_DOMAINS.includes(domain)) return `${mailbox.replaceAll('.', '')}@gmail.com`;
  return `${mailbox}@${domain}`;
};

const computeIdentityHmacs = (config, email, providerIdentities) => {
  const authIds = providerIdentities.map(({ provider, subject }) => `${provider}:${subject}`);
  if (email) authIds.push(`email:${canonicalizeEmail(email)}`);
  return authIds.map((authId) => computeHmac(config, authId));
};

const listUserHmacs = async ({ db, config }, user) => {
  const providerIdentities = await db
    .select()
    .from(identities)
    .where(eq(identities.userId, user.id));
  return computeIdentityHmacs(config, user.email, providerIdentities);
};

/** Call it when a suspended account is deleted, before its `identities` rows are. */
export const retainSuspendedIdentities = async (tx, user) => {
  const hmacs = await listUserHmacs(tx, user);
  await tx.db
    .insert(suspendedIdentities)
    .values(hmacs.map((hmac) => ({ hmac })))
    .onConflictDoNothing();
};

/** Call it when a suspension is lifted, so that the user's next account starts active. */
export const releaseSuspendedIdentities = async (tx, user) => {
  const hmacs = await listUserHmacs(tx, user);
  await tx.db.delete(suspendedIdentities).where(inArray(suspendedIdentities.hmac, hmacs));
};

/** Suspends a new account that has the mailbox or a provider id of a deleted, suspended one. */
export const inheritSuspension = async (
  { db, config, clock },
  userId,
  email,
  providerIdentities = [],
) => {
  const hmacs = computeIdentityHmacs(config, email, providerIdentities);
  const matchCount = await db.$count(suspendedIdentities, inArray(suspendedIdentities.hmac, hmacs));
  if (matchCount === 0) return;

  const isNewAccount = and(eq(users.id, userId), eq(users.status, 'active'), isNull(users.cityId));
  const { rowCount } = await db.update(users).set({ status: 'suspended' }).where(isNewAccount);
  if (rowCount === 0) return;

  await db.insert(moderationActions).values({
    targetType: 'user',
    targetId: userId,
    authorId: userId,
    action: 'suspend',
    reason: 'previous_suspension',
    createdAt: clock.now(),
  });
};
