import { MAX_LENGTH } from '@guzhi/contract/limits';
import { truncateText } from '@guzhi/contract/text';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { findOrInsertUser, lockIdentity, upsertIdentity } from './accountQueries.js';
import { createSession } from './sessionService.js';
import { inheritSuspension } from './suspendedIdentities.js';

/** `provider` is `apple` or `google`. A verified e-mail address links to its existing account. */
export const signInWithProvider = async (context, provider, input) => {
  const identityProvider = context.identityProviders[provider];
  if (!identityProvider) {
    throw new ApiError('invalid_id_token', `${provider} sign-in is not configured on this server`);
  }
  const { subject, verifiedEmail, refreshToken } = await identityProvider.verifyIdentity(input);
  const newUser = {
    authId: `${provider}:${subject}`,
    email: verifiedEmail?.toLowerCase(),
    displayName: input.displayName && truncateText(input.displayName, MAX_LENGTH.displayName - 1),
    language: input.language,
    chineseScript: input.chineseScript,
  };

  return runTransaction(context, async (tx) => {
    const identity = await lockIdentity(tx.db, { provider, subject });
    const userId = identity?.userId ?? (await findOrInsertUser(tx, newUser));
    await upsertIdentity(tx.db, { provider, subject, userId, refreshToken });
    await inheritSuspension(tx, userId);
    return createSession(tx, userId);
  });
};
