import { sql } from 'drizzle-orm';

/**
 * Inserts a job through `db`, so that it commits or rolls back with its cause.
 * A job replaces a pending one with the same `jobKey`. Jobs of one `queueName` run serially.
 */
export const enqueueJob = (db, taskName, payload, options = {}) => {
  const { runAt = null, jobKey = null, jobKeyMode = 'replace' } = options;
  const { queueName = null, maxAttempts = null } = options;
  return db.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt},
      job_key => ${jobKey},
      job_key_mode => ${jobKeyMode},
      queue_name => ${queueName},
      max_attempts => ${maxAttempts}
    )`);
};

export const removeJob = (db, jobKey) =>
  db.execute(sql`select graphile_worker.remove_job(${jobKey})`);
