import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiClient } from '@guzhi/dev/apiClient.js';
import { createTemporaryDatabase } from '@guzhi/dev/database.js';
import { startSmtpCatcher } from '@guzhi/dev/smtpCatcher.js';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { afterAll, inject } from 'vitest';

import { createAdapters } from '../src/adapters/createAdapters.js';
import { readConfig } from '../src/config.js';
import { createRunnerOptions } from '../src/jobs/jobRunner.js';
import { startServer } from '../src/startServer.js';
import { checkResponseContract } from './responseContract.js';

export const TEST_ENV = {
  PORT: '0',
  LISTEN_ADDRESS: '127.0.0.1',
  DATABASE_TIMEOUT_MS: '60000',
  PUBLIC_URL: 'https://guzhi.example',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  MAIL_FROM: 'Guzhi <noreply@guzhi.example>',
  SUPPORT_EMAIL: 'support@guzhi.example',
  JOB_CONCURRENCY: '0',
  LOG_LEVEL: 'error',
};

/** Real time plus an offset. Each reading is later than the last, so creation order is stable. */
const createTestClock = () => {
  let offsetMs = 0;
  let lastTimeMs = 0;
  return {
    now: () => {
      lastTimeMs = Math.max(Date.now() + offsetMs, lastTimeMs + 1);
      return new Date(lastTimeMs);
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
      lastTimeMs += durationMs;
    },
  };
};

const runDueJobs = async (context) => {
  await context.db.execute(sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at between now() and ${context.clock.now()}),
      run_at => now()
    )`);
  await runOnce({ ...createRunnerOptions(context), pgPool: context.db.$client });
};

/**
 * Starts the real server on a database of its own, until the end of the test file.
 * Jobs run only when the test calls `runDueJobs`, by the test clock.
 */
export const startTestServer = async ({ env, adapters } = {}) => {
  const database = await createTemporaryDatabase({ templateName: inject('templateName') });
  const smtpCatcher = await startSmtpCatcher();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'guzhi-media-'));
  const config = readConfig({
    ...TEST_ENV,
    DATABASE_URL: database.url,
    SMTP_URL: smtpCatcher.url,
    MEDIA_DIRECTORY: mediaDirectory,
    ...env,
  });
  const { port, context, stop } = await startServer({
    config,
    adapters: { ...createAdapters(config), clock: createTestClock(), ...adapters },
    middleware: [checkResponseContract],
  });

  afterAll(async () => {
    await stop();
    await smtpCatcher.stop();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });

  const baseUrl = `http://127.0.0.1:${port}`;
  return {
    ...context,
    baseUrl,
    anonymousApi: createApiClient(baseUrl),
    mails: smtpCatcher.mails,
    runDueJobs: () => runDueJobs(context),
  };
};
