import { withConnection } from '@guzhi/server/src/db/connection.js';
import { users } from '@guzhi/server/src/db/tables/users.js';
import { sql } from 'drizzle-orm';

import { loadSampleContent } from '../sampleContent/index.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import { startLocalServer } from './startLocalServer.js';

export const hasUsers = (databaseUrl) =>
  withConnection(databaseUrl, async (db) => (await db.$count(users)) > 0);

// The mails about the sample content's history would otherwise all arrive at the first start.
const discardMailJobs = (db) =>
  db.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier in ('sendNotificationMail', 'sendReplyDigest')
    ))`);

/**
 * Loads the sample content through a short-lived server. That server runs no jobs, because its
 * clock is set back and every delayed job would be due at once.
 */
export const seedDatabase = async (env) => {
  const server = await startLocalServer({
    env: { ...env, PORT: 0, JOB_CONCURRENCY: 0 },
    adapters: { clock: createAdjustableClock() },
  });
  try {
    await loadSampleContent(server);
    await discardMailJobs(server.db);
  } finally {
    await server.stop();
  }
};
