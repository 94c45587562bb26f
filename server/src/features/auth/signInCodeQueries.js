import { eq, lte, sql } from 'drizzle-orm';

import { signInCodes } from '../../db/tables/auth.js';

export const replaceCode = (db, values) =>
  db
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.emailHmac, set: values });

/** Counts one guess and returns the code's row, locked so that simultaneous guesses serialize. */
export const recordAttempt = async (db, emailHmac) => {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.emailHmac, emailHmac))
    .returning();
  return row;
};

export const deleteCode = (db, emailHmac) =>
  db.delete(signInCodes).where(eq(signInCodes.emailHmac, emailHmac));

export const deleteExpiredCodes = (db, now) =>
  db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
