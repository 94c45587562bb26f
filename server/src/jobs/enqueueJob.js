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

/** Inserts one job for each of `payloads`, in one statement. */
export const enqueueJobs = async (db, taskName, payloads, { maxAttempts }) => {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: taskName,
    payload,
    max_attempts: maxAttempts,
  }));
  await db.execute(sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`);
};

export const removeJob = (db, jobKey) =>
  db.execute(sql`select graphile_worker.remove_job(${jobKey})`);
