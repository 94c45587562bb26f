import path from 'node:path';

import { getDatabaseUrl } from '../database.js';
import { hasFfmpeg } from '../prerequisites.js';
import { loadSampleContent } from '../sampleContent/index.js';
import { loadOnce } from '../sampleContent/loadOnce.js';
import { findSignInCode } from '../smtpCatcher.js';
import { prepareDevelopmentDatabase } from './developmentDatabase.js';
import { findFreePort, findLanAddress } from './network.js';
import { startLocalServer } from './startLocalServer.js';

const PREFERRED_API_PORT = 3000;
const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');

const printMail = (mail) => {
  const code = findSignInCode([mail], mail.to);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`,
  );
};

/** Starts the API on the development database, with the sample content. */
export const startDevelopmentServer = async () => {
  if (!hasFfmpeg()) console.warn('ffmpeg is not on PATH, so video uploads are turned off.');

  console.log('Preparing the database…');
  const databaseName = await prepareDevelopmentDatabase();
  const port = process.env.PORT ?? (await findFreePort(PREFERRED_API_PORT));
  const server = await startLocalServer({
    env: {
      DATABASE_URL: getDatabaseUrl(),
      MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, databaseName),
      PORT: port,
      PUBLIC_URL: `http://${findLanAddress()}:${port}`,
      ...process.env,
    },
    adapters: hasFfmpeg() ? {} : { videoProcessor: null },
    onMail: printMail,
  });

  await loadOnce(server.db, () => {
    console.log('Loading the sample content…');
    return loadSampleContent(server);
  });
  return server;
};
