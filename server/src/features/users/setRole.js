import { ROLES } from '@guzhi/contract/users';

import { requireUserByEmail } from './requireUserByEmail.js';
import { updateUser } from './userQueries.js';

export const setRole = async (db, typedEmail, typedRole) => {
  const role = typedRole.toLowerCase();
  if (!ROLES.includes(role)) {
    throw new Error(`ROLE (${typedRole}) must be one of: ${ROLES.join(', ')}`);
  }
  const user = await requireUserByEmail(db, typedEmail);
  await updateUser(db, user.id, { role });
};
