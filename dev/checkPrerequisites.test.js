import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { expect, test } from 'vitest';

import { findFreePort } from './server/network.js';

const runCheck = (env) =>
  spawnSync(process.execPath, [path.join(import.meta.dirname, 'checkPrerequisites.js')], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

test('names every program that is missing from PATH', () => {
  expect(runCheck({ PATH: '', CHROMIUM_PATH: 'chromium' })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Chromium is required.*\nffmpeg is required.*\n$/),
  });
});

test('names DATABASE_URL, without its password, when PostgreSQL is unreachable', async () => {
  const host = `127.0.0.1:${await findFreePort()}`;

  expect(runCheck({ DATABASE_URL: `postgres://user:secret@${host}/guzhi` })).toMatchObject({
    status: 1,
    stderr: `Cannot connect to PostgreSQL at ${host} (connect ECONNREFUSED ${host}). Start it, or set DATABASE_URL to your server.\n`,
  });
});

test('names DATABASE_URL when it is not a URL', () => {
  expect(runCheck({ DATABASE_URL: 'guzhi_dev' }).stderr).toMatch(/^DATABASE_URL must be a URL/);
});
