import { findOrInsertUser } from '@guzhi/server/src/features/auth/accountQueries.js';
import { createSession } from '@guzhi/server/src/features/auth/sessionService.js';

/** Resolves to `{token, user}`. `role` applies only when the account is new. */
export const signInWithoutCode = async (server, { email, role }) => {
  const userId = await findOrInsertUser(server, { authId: `email:${email}`, email, role });
  return createSession(server, userId);
};
