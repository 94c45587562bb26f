import path from 'node:path';

import { migrateDatabase } from '@guzhi/server/src/db/migrateDatabase.js';

import { getDatabaseUrl } from '../database.js';
import { hasFfmpeg } from '../prerequisites.js';
import { findSignInCode } from '../smtpCatcher.js';
import { getDatabaseName, prepareDatabase } from './developmentDatabase.js';
import { findFreePort, findLanAddress } from './network.js';
import { hasUsers, seedDatabase } from './seedDatabase.js';
import { startLocalServer } from './startLocalServer.js';

const PREFERRED_API_PORT = 3000;
const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');

const printSignInCode = (mail) => {
  const code = findSignInCode([mail], mail.to);
  if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
};

const populateDatabase = async (env) => {
  console.log('Migrating the database…');
  await migrateDatabase(env.DATABASE_URL);
  if (await hasUsers(env.DATABASE_URL)) return;

  console.log('Loading the sample content (first start only)…');
  await seedDatabase(env);
};

/** Starts the API on the development database, with the sample content. */
export const startDevelopmentServer = async () => {
  if (!hasFfmpeg()) console.warn('ffmpeg is not on PATH, so video uploads are turned off.');

  const databaseName = getDatabaseName(getDatabaseUrl());
  const port = process.env.PORT ?? (await findFreePort(PREFERRED_API_PORT));
  const env = {
    DATABASE_URL: getDatabaseUrl(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, databaseName),
    PORT: port,
    PUBLIC_URL: `http://${findLanAddress()}:${port}`,
    ...process.env,
  };
  await prepareDatabase(databaseName, (url) => populateDatabase({ ...env, DATABASE_URL: url }));

  return startLocalServer({
    env,
    adapters: hasFfmpeg() ? {} : { videoProcessor: null },
    onMail: printSignInCode,
  });
};
