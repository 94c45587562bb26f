import { emailSchema } from '@guzhi/contract/auth';
import { ROLES } from '@guzhi/contract/users';
import { eq } from 'drizzle-orm';

import { users } from '../../db/tables/users.js';

export const setRole = async (db, typedEmail, typedRole) => {
  const role = typedRole.toLowerCase();
  if (!ROLES.includes(role))
    throw new Error(`ROLE (${typedRole}) must be one of: ${ROLES.join(', ')}`);
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new Error(`EMAIL (${typedEmail}) must be an e-mail address`);

  const { rowCount } = await db.update(users).set({ role }).where(eq(users.email, email));
  if (rowCount === 0) throw new Error(`no user has the address ${email}; they must sign in first`);
};
