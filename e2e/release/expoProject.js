import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const NODE_MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const CONFIGURATION_PATHS = [
  'package.json',
  'app.config.js',
  'react-native.config.js',
  'appConfig',
  'assets',
];

const BASE_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: tmpdir(),
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
};

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

export const RELEASE_ENV = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://guzhi.example',
  MAPBOX_ACCESS_TOKEN: 'pk.example',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  APP_STORE_URL: 'https://app-store.example/guzhi',
  PLAY_STORE_URL: 'https://play-store.example/guzhi',
};

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), 'guzhi-release-'));

/** Runs an installed command without the developer's own settings, and returns its stdout. */
export const runCommand = async ([name, ...args], { cwd, env }) => {
  const executablePath = path.join(NODE_MODULES_DIRECTORY, '.bin', name);
  const options = { cwd, env: { ...BASE_ENV, ...env } };
  const { stdout } = await promisify(execFile)(executablePath, args, options);
  return stdout;
};

/** Copies the app's configuration to a temporary directory, and returns that directory. */
export const copyProject = async ({ hasFirebaseFiles }) => {
  const directory = await createTemporaryDirectory();
  for (const name of CONFIGURATION_PATHS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(NODE_MODULES_DIRECTORY, path.join(directory, 'node_modules'));
  if (hasFirebaseFiles) {
    await writeFile(path.join(directory, 'google-services.json'), '{}');
    await writeFile(path.join(directory, 'GoogleService-Info.plist'), '<plist><dict/></plist>');
  }
  return directory;
};
