import { checkDatabase } from './db/checkDatabase.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { startSocketPublisher } from './realtime/socketServer.js';

/** Starts the job runner without HTTP. `stop` also closes the adapters' database pool. */
export const startWorker = async ({ config, adapters }) => {
  if (config.jobConcurrency === 0) throw new Error('JOB_CONCURRENCY (0) must be >= 1 for a worker');
  await checkDatabase(adapters.db);

  const { io, closePublisher } = await startSocketPublisher({ config, ...adapters });
  const jobRunner = startJobRunner({ config, ...adapters, io });

  const stop = async () => {
    await jobRunner.stop();
    await closePublisher();
    await adapters.db.$client.end();
  };
  return { stop };
};
