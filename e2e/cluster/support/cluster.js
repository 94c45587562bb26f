import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiClient } from '@guzhi/dev/apiClient.js';
import { createTemporaryDatabase } from '@guzhi/dev/database.js';
import { spawnEntryProcess } from '@guzhi/dev/entryProcess.js';
import { startSmtpCatcher } from '@guzhi/dev/smtpCatcher.js';
import { createAdapters } from '@guzhi/server/src/adapters/createAdapters.js';
import { readConfig } from '@guzhi/server/src/config.js';
import { TEST_ENV } from '@guzhi/server/test/testServer.js';
import { afterAll, inject } from 'vitest';

import { startTcpProxy } from './tcpProxy.js';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * A database, SMTP server and media directory for production processes, until the end of the test
 * file. The processes reach both services through proxies. A server runs no jobs by default.
 */
export const createCluster = async (envOverrides) => {
  const database = await createTemporaryDatabase({ templateName: inject('templateName') });
  const databaseProxy = await startTcpProxy(database.url, DEFAULT_POSTGRES_PORT);
  const smtpCatcher = await startSmtpCatcher();
  const smtpProxy = await startTcpProxy(smtpCatcher.url);
  const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-cluster-'));
  const env = {
    ...TEST_ENV,
    PATH: process.env.PATH,
    TMPDIR: path.join(directory, 'tmp'),
    LISTEN_ADDRESS: '127.0.0.1',
    LOG_LEVEL: 'info',
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    ...envOverrides,
  };
  await mkdir(env.TMPDIR);

  // The context of the test factories, which reaches the database without the proxy.
  const config = readConfig({ ...env, ...TEST_ENV, DATABASE_URL: database.url });
  const context = { config, ...createAdapters(config) };
  const children = [];

  const spawnChild = (scriptName, options) => {
    const child = spawnEntryProcess(scriptName, { ...options, env: { ...env, ...options.env } });
    children.push(child);
    return child;
  };

  const startServer = async (options = {}) => {
    const child = spawnChild('start', options);
    const { port } = await child.waitForLogEntry('server listening');
    const baseUrl = `http://127.0.0.1:${port}`;
    const getApi = (user) => createApiClient(baseUrl, user?.token);
    return { ...context, ...child, baseUrl, getApi };
  };

  const startServerPair = (options) => Promise.all([startServer(options), startServer(options)]);

  const startWorker = async () => {
    const child = spawnChild('worker', { env: { JOB_CONCURRENCY: '2', PORT: '' } });
    await child.waitForLogEntry('worker started');
    return child;
  };

  const killProcesses = () => Promise.all(children.map((child) => child.kill('SIGKILL')));

  const runQuery = async (text, values) => (await context.db.$client.query(text, values)).rows;

  const listFailedTaskNames = async () => {
    const jobs = await runQuery('select * from graphile_worker.jobs where last_error is not null');
    return jobs.map((job) => job.task_identifier);
  };

  afterAll(async () => {
    await killProcesses();
    databaseProxy.stop();
    smtpProxy.stop();
    await Promise.all([smtpCatcher.stop(), context.db.$client.end()]);
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  });

  return {
    env,
    directory,
    databaseProxy,
    smtpProxy,
    startServer,
    startServerPair,
    startWorker,
    killProcesses,
    listMails: (user) => smtpCatcher.mails.filter((mail) => mail.to === user.email),
    runQuery,
    listFailedTaskNames,
  };
};
