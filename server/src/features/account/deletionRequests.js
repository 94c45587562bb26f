import { enqueueJob } from '../../jobs/enqueueJob.js';
import { requireUserByEmail } from '../users/requireUserByEmail.js';

/** For the admin command, which has a database but no sockets on which to notify attendees. */
export const enqueueAccountDeletion = async (db, email, shouldDeleteContent) => {
  const user = await requireUserByEmail(db, email);
  await enqueueJob(db, 'deleteAccount', { userId: user.id, shouldDeleteContent });
};
