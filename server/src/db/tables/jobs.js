import { pgTable, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

/** One row for each live job runner. `runnerId` is the `locked_by` of the jobs that it holds. */
export const jobRunnerLeases = pgTable('job_runner_leases', {
  runnerId: text().primaryKey(),
  expiresAt: defineTimestamp().notNull(),
});
