import { emailSchema } from '@guzhi/contract/auth';
import { eq } from 'drizzle-orm';

import { users } from '../../db/tables/users.js';

/** Resolves the EMAIL argument of an admin command. */
export const requireUserByEmail = async (db, typedEmail) => {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new Error(`EMAIL (${typedEmail}) must be an e-mail address`);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`no user has the address ${email}; they must sign in first`);
  return user;
};
