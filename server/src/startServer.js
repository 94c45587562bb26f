import { once } from 'node:events';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './createApp.js';
import { checkDatabase } from './db/checkDatabase.js';
import { createHttpServer } from './http/httpServer.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { startSocketServer } from './realtime/socketServer.js';

/**
 * Starts HTTP, Socket.IO and the job runner. `stop` finishes the requests and jobs in flight, and
 * also closes the adapters' database pool.
 */
export const startServer = async ({ config, adapters, middleware = [] }) => {
  await checkDatabase(adapters.db);

  const { io, closePools } = await startSocketServer({ config, ...adapters });
  const context = { config, ...adapters, io };
  const app = createApp(context, middleware);

  const { httpServer, drainConnections } = createHttpServer(getRequestListener(app.fetch));
  io.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');

  const jobRunner = config.jobConcurrency > 0 ? startJobRunner(context) : null;

  const stop = async () => {
    drainConnections();
    // `io.close` also closes the HTTP server.
    await Promise.all([io.close(), jobRunner?.stop()]);
    await closePools();
    await adapters.db.$client.end();
  };
  return { port: httpServer.address().port, context, stop };
};
