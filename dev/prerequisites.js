import which from 'which';

import { getDatabaseUrl, runMaintenanceQuery } from './database.js';

const MIN_NODE_VERSION = '20.20';
const MIN_POSTGRES_VERSION = '15';
const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const isOlderVersion = (version, minVersion) =>
  version.localeCompare(minVersion, 'en', { numeric: true }) < 0;

const findExecutable = (command) => which.sync(command, { nothrow: true });

export const hasFfmpeg = () => ['ffmpeg', 'ffprobe'].every(findExecutable);

export const findChromium = () => {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return commands.map(findExecutable).find(Boolean);
};

export const checkNode = async () => {
  if (isOlderVersion(process.versions.node, MIN_NODE_VERSION)) {
    throw new Error(`Node.js ${MIN_NODE_VERSION} or later is required; found ${process.version}.`);
  }
};

export const checkFfmpeg = async () => {
  if (!hasFfmpeg()) throw new Error('ffmpeg is required: put ffmpeg and ffprobe on PATH.');
};

export const checkChromium = async () => {
  if (!findChromium()) {
    throw new Error('Chromium is required: put chromium on PATH, or set CHROMIUM_PATH to it.');
  }
};

export const checkPostgres = async () => {
  if (!URL.canParse(getDatabaseUrl())) {
    throw new Error('DATABASE_URL must be a URL such as postgres://user:password@host:5432/name.');
  }
  const { host } = new URL(getDatabaseUrl());
  const { rows } = await runMaintenanceQuery('show server_version').catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL to your server.`,
    );
  });
  const version = rows[0].server_version;
  if (isOlderVersion(version, MIN_POSTGRES_VERSION)) {
    throw new Error(
      `DATABASE_URL must name PostgreSQL ${MIN_POSTGRES_VERSION} or later; ${host} runs ${version}.`,
    );
  }
};
