import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, `expo start` downloads React Native DevTools even when offline.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts the Expo CLI in `workspace`: `mobile` is the phone app, and `dev` the browser preview. */
export const spawnExpo = (workspace, args, { env, stdout = 'inherit' } = {}) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(import.meta.dirname, '..', workspace),
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
