import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: ['support/checkPrograms.js', '../../server/test/globalSetup.js'],
    // Most tests wait for a timeout or a retry, so more files than cores can run at once. The pools
    // of a fourth file could exceed PostgreSQL's default max_connections.
    maxWorkers: 3,
    testTimeout: 3 * MINUTE_MS,
    hookTimeout: 6 * MINUTE_MS,
    expect: { poll: { timeout: 2 * MINUTE_MS, interval: 200 } },
  },
});
