import { Logger, run } from 'graphile-worker';

import { describeError } from '../adapters/logger.js';
import { createPool } from '../db/connection.js';
import { CRONTAB, TASKS } from './tasks.js';

const bindTask = (context, taskName, task) => async (payload) => {
  try {
    await task(context, payload);
  } catch (error) {
    // The queue logs and stores the message, so it gets one that holds no user data.
    throw new Error(`${taskName} failed: ${JSON.stringify(describeError(error))}`);
  }
};

export const createRunnerOptions = (context) => ({
  noHandleSignals: true,
  taskList: Object.fromEntries(
    Object.entries(TASKS).map(([name, task]) => [name, bindTask(context, name, task)]),
  ),
  logger: new Logger(() => (level, message) => {
    if (level === 'error') context.logger.error(message);
  }),
});

export const startJobRunner = async (context) => {
  const { databaseUrl, jobConcurrency } = context.config;
  // The extra connection listens for new jobs.
  const pool = createPool({ databaseUrl, poolSize: jobConcurrency + 1, logger: context.logger });
  const runner = await run({
    ...createRunnerOptions(context),
    pgPool: pool,
    concurrency: jobConcurrency,
    crontab: CRONTAB,
  });
  return {
    stop: async () => {
      await runner.stop();
      await pool.end();
    },
  };
};
