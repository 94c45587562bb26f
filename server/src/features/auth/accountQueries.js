import { and, eq, sql } from 'drizzle-orm';

import { identities } from '../../db/tables/auth.js';
import { users } from '../../db/tables/users.js';

export const findUserLocale = async (db, email) => {
  const [locale] = await db
    .select({ language: users.language, chineseScript: users.chineseScript })
    .from(users)
    .where(eq(users.email, email));
  return locale;
};

/** Returns the id of the user with `values.email`, after inserting `values` if there is none. */
export const findOrInsertUser = async ({ db, clock }, values) => {
  const [user] = await db
    .insert(users)
    .values({ createdAt: clock.now(), ...values })
    // A no-op update, because DO NOTHING returns no row.
    .onConflictDoUpdate({ target: users.email, set: { authId: users.authId } })
    .returning({ id: users.id });
  return user.id;
};

/** Locks the identity even before its row exists, so that two first sign-ins make one user. */
export const lockIdentity = async (db, { provider, subject }) => {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  const [identity] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
    // Waits for an account deletion that is removing the row.
    .for('update');
  return identity;
};

export const upsertIdentity = (db, values) =>
  db
    .insert(identities)
    .values(values)
    .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: values });
