import { and, eq, inArray, isNull } from 'drizzle-orm';

import { identities } from '../../db/tables/auth.js';
import { moderationActions, suspendedIdentities } from '../../db/tables/moderation.js';
import { users } from '../../db/tables/users.js';
import { computeHmac } from './secrets.js';

const computeIdentityHmacs = (config, email, providerIdentities) => {
  const authIds = providerIdentities.map(({ provider, subject }) => `${provider}:${subject}`);
  if (email) authIds.push(`email:${email}`);
  return authIds.map((authId) => computeHmac(config, authId));
};

/** Call it when a suspended account is deleted, before its `identities` rows are. */
export const retainSuspendedIdentities = async ({ db, config }, user) => {
  const providerIdentities = await db
    .select()
    .from(identities)
    .where(eq(identities.userId, user.id));
  const hmacs = computeIdentityHmacs(config, user.email, providerIdentities);
  await db
    .insert(suspendedIdentities)
    .values(hmacs.map((hmac) => ({ hmac })))
    .onConflictDoNothing();
};

/**
 * Moves a deleted account's suspension to the new account that signs in with its e-mail address or
 * provider id. The HMACs are consumed, so that a moderator can lift the suspension permanently.
 */
export const inheritSuspension = async (
  { db, config, clock },
  userId,
  email,
  providerIdentities = [],
) => {
  const hmacs = computeIdentityHmacs(config, email, providerIdentities);
  const matches = await db
    .delete(suspendedIdentities)
    .where(inArray(suspendedIdentities.hmac, hmacs))
    .returning();
  if (matches.length === 0) return;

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
