import { lt, sql } from 'drizzle-orm';

import { jobRunnerLeases } from '../db/tables/jobs.js';

const RENEWAL_INTERVAL_MS = 5000;
// Leases use the database's clock, because the runners' machines may disagree.
const LEASE_DURATION = sql`interval '20 seconds'`;

const renewLease = (db, runnerId) => {
  const expiresAt = sql`now() + ${LEASE_DURATION}`;
  return db
    .insert(jobRunnerLeases)
    .values({ runnerId, expiresAt })
    .onConflictDoUpdate({ target: jobRunnerLeases.runnerId, set: { expiresAt } });
};

const unlockAbandonedJobs = async (db) => {
  await db.delete(jobRunnerLeases).where(lt(jobRunnerLeases.expiresAt, sql`now()`));
  // A runner can lock its first job before it has a lease, hence the condition on locked_at.
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${LEASE_DURATION}
      and locked_by not in (select ${jobRunnerLeases.runnerId} from ${jobRunnerLeases})
    having count(*) > 0`);
};

/**
 * Keeps this runner's lease, and unlocks the jobs of runners whose lease has expired, which
 * graphile-worker alone does after 4 hours. Returns the function that stops both.
 */
export const startLeaseRenewal = (db, logger, runnerId) => {
  const timer = setInterval(async () => {
    try {
      await renewLease(db, runnerId);
      await unlockAbandonedJobs(db);
    } catch (error) {
      logger.warn({ error }, 'job runner lease renewal failed');
    }
  }, RENEWAL_INTERVAL_MS);
  return () => clearInterval(timer);
};
