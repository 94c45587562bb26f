import { loadSampleContent } from '../sampleContent/index.js';
import { loadOnce } from '../sampleContent/loadOnce.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import { startLocalServer } from './startLocalServer.js';

/**
 * Loads the sample content into a database without users, through a short-lived server. That
 * server runs no jobs, because its clock is set back and every delayed job would be due at once.
 */
export const seedDatabase = async (env) => {
  const server = await startLocalServer({
    env: { ...env, PORT: 0, JOB_CONCURRENCY: 0 },
    adapters: { clock: createAdjustableClock() },
  });
  await loadOnce(server.db, () => loadSampleContent(server)).finally(server.stop);
};
