import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'contract/**/*.test.js',
      'server/**/*.test.js',
      'dev/*.test.js',
      'bench/*.test.js',
      'dev/{server,locales,sampleContent,illustrations}/**/*.test.js',
    ],
    globalSetup: 'server/test/globalSetup.js',
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    // The default of one worker on two cores would idle while it waits for PostgreSQL. Many more
    // workers would exceed its default of 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
