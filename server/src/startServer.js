import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './createApp.js';
import { cities } from './db/tables/cities.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createSocketServer } from './realtime/socketServer.js';

// Node's default of 5 minutes would end a large upload on a slow link. Idle sockets end instead.
const REQUEST_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

const checkDatabase = (db) =>
  db
    .select({ id: cities.id })
    .from(cities)
    .limit(1)
    .catch(({ cause }) => {
      throw new Error('DATABASE_URL must name a reachable, migrated database', { cause });
    });

/** Starts HTTP, Socket.IO and the job runner. `stop` also closes the adapters' database pool. */
export const startServer = async ({ config, adapters, middleware = [] }) => {
  await checkDatabase(adapters.db);

  const socketServer = createSocketServer({ config, ...adapters });
  const context = { config, ...adapters, io: socketServer.io };
  const app = createApp(context, middleware);

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  socketServer.io.attach(httpServer);
  await once(httpServer.listen(config.port), 'listening');

  const jobRunner = config.jobConcurrency > 0 ? await startJobRunner(context) : null;

  const stop = async () => {
    await jobRunner?.stop();
    await socketServer.close();
    await adapters.db.$client.end();
  };
  return { port: httpServer.address().port, context, stop };
};
