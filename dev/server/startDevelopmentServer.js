import path from 'node:path';

import { getDatabaseUrl } from '../database.js';
import { hasFfmpeg } from '../prerequisites.js';
import { findSignInCode } from '../smtpCatcher.js';
import { prepareDevelopmentDatabase } from './developmentDatabase.js';
import { findFreePort, findLanAddress } from './network.js';
import { seedDatabase } from './seedDatabase.js';
import { startLocalServer } from './startLocalServer.js';

const PREFERRED_API_PORT = 3000;
const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');

const printSignInCode = (mail) => {
  const code = findSignInCode([mail], mail.to);
  if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
};

/** Starts the API on the development database, with the sample content. */
export const startDevelopmentServer = async () => {
  if (!hasFfmpeg()) console.warn('ffmpeg is not on PATH, so video uploads are turned off.');

  console.log('Preparing the database…');
  const databaseName = await prepareDevelopmentDatabase();
  const port = process.env.PORT ?? (await findFreePort(PREFERRED_API_PORT));
  const env = {
    DATABASE_URL: getDatabaseUrl(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, databaseName),
    PORT: port,
    PUBLIC_URL: `http://${findLanAddress()}:${port}`,
    ...process.env,
  };
  await seedDatabase(env);

  return startLocalServer({
    env,
    adapters: hasFfmpeg() ? {} : { videoProcessor: null },
    onMail: printSignInCode,
  });
};
