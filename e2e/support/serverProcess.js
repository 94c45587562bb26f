// The child process of startServerProcess: the real server on a temporary database.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '@guzhi/dev/database.js';
import { createDevToolsApp } from '@guzhi/dev/server/createDevToolsApp.js';
import { findFreePort, LOOPBACK_ADDRESS, serveOnLoopback } from '@guzhi/dev/server/network.js';
import { seedDatabase } from '@guzhi/dev/server/seedDatabase.js';
import { startLocalServer } from '@guzhi/dev/server/startLocalServer.js';
import { waitForStopRequest } from '@guzhi/dev/server/waitForStopRequest.js';
import { migrateDatabase } from '@guzhi/server/src/db/migrateDatabase.js';
import { createTestCity } from '@guzhi/server/test/factories.js';

const stopRequest = waitForStopRequest();

const serveUntilStopRequest = async (server) => {
  const devToolsApp = createDevToolsApp(server).post('/cities', async (c) => {
    const { nameEn } = await c.req.json();
    return c.json(await createTestCity(server, nameEn));
  });
  const devTools = await serveOnLoopback(devToolsApp);
  if (process.connected) process.send({ apiUrl: server.baseUrl, devToolsUrl: devTools.url });
  await stopRequest;
  devTools.stop();
};

const database = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'guzhi-media-'));
try {
  await migrateDatabase(database.url);
  const port = await findFreePort();
  const env = {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: port,
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}:${port}`,
  };
  if (process.argv.includes('--sample-content')) await seedDatabase(env);
  const server = await startLocalServer({ env });
  await serveUntilStopRequest(server).finally(server.stop);
} finally {
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
}
