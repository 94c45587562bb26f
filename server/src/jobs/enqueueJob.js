import { sql } from 'drizzle-orm';

import { definePreparedQuery } from '../db/preparedQuery.js';

const addJob = definePreparedQuery('add_job', (db) =>
  db.select({ id: sql`id` }).from(sql`graphile_worker.add_job(
    ${sql.placeholder('taskName')},
    ${sql.placeholder('payloadJson')}::json,
    run_at => ${sql.placeholder('runAt')},
    job_key => ${sql.placeholder('jobKey')},
    job_key_mode => ${sql.placeholder('jobKeyMode')},
    queue_name => ${sql.placeholder('queueName')},
    max_attempts => ${sql.placeholder('maxAttempts')}
  )`),
);

/**
 * Inserts a job through `db`, so that it commits or rolls back with its cause.
 * A job replaces a pending one with the same `jobKey`. Jobs of one `queueName` run serially.
 */
export const enqueueJob = (db, taskName, payload, options = {}) => {
  const { runAt, jobKey, jobKeyMode = 'replace', queueName, maxAttempts } = options;
  const payloadJson = JSON.stringify(payload);
  return addJob(db, { taskName, payloadJson, runAt, jobKey, jobKeyMode, queueName, maxAttempts });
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
