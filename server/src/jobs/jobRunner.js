import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { Logger, run } from 'graphile-worker';

import { describeError } from '../adapters/logger.js';
import { createDatabase, createPool } from '../db/connection.js';
import { startLeaseRenewal } from './runnerLease.js';
import { CRONTAB, TASKS } from './tasks.js';

// One connection listens for new jobs. The others fetch jobs, record results and renew the lease.
const QUEUE_POOL_SIZE = 3;
// graphile-worker returns a hung connection to the pool, so only its age can remove it.
const QUEUE_CONNECTION_LIFETIME_SEC = 20;
// No request waits for a task, and a clean-up can delete many rows.
const TASK_QUERY_TIMEOUT_MS = 5 * 60_000;
const RESTART_DELAY_MS = 1000;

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
  // With batches, a failure to record a result ends the runner. Without, it ends the process.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  taskList: Object.fromEntries(
    Object.entries(TASKS).map(([name, task]) => [name, bindTask(context, name, task)]),
  ),
  logger: new Logger(() => (level, message) => {
    if (level === 'error') context.logger.error(message);
  }),
});

/** Runs jobs until `stopRequest` resolves or a query of the queue fails. */
const runJobs = async (context, queuePool, stopRequest) => {
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  // A failed fetch may have locked a job, which is unlocked only when this runner's lease ends.
  const fetchFailure = once(events, 'worker:getJob:error');
  const runner = await run({
    ...createRunnerOptions(context),
    events,
    pgPool: queuePool,
    concurrency: context.config.jobConcurrency,
    crontab: CRONTAB,
  });

  const [{ workerPool }] = await poolCreation;
  const stopLeaseRenewal = startLeaseRenewal(
    createDatabase(queuePool),
    context.logger,
    workerPool.id,
  );
  try {
    await Promise.race([stopRequest, fetchFailure, runner.promise]);
  } finally {
    await Promise.allSettled([runner.stop(), runner.promise]);
    stopLeaseRenewal();
  }
};

/** Runs jobs, and starts again after a database outage. `stop` waits for the running jobs. */
export const startJobRunner = (context) => {
  const { config, logger } = context;
  const queuePool = createPool(context, {
    max: QUEUE_POOL_SIZE,
    maxLifetimeSeconds: QUEUE_CONNECTION_LIFETIME_SEC,
  });
  const taskPool = createPool(context, {
    max: config.jobConcurrency,
    timeoutMs: TASK_QUERY_TIMEOUT_MS,
  });
  const taskContext = { ...context, db: createDatabase(taskPool) };
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  const runUntilStopped = async () => {
    while (!stopController.signal.aborted) {
      await runJobs(taskContext, queuePool, stopRequest).catch((error) => {
        logger.error({ error }, 'job runner failed');
      });
      await Promise.race([stopRequest, delay(RESTART_DELAY_MS)]);
    }
  };
  const completion = runUntilStopped();

  return {
    stop: async () => {
      stopController.abort();
      await completion;
      await Promise.all([queuePool.end(), taskPool.end()]);
    },
  };
};
