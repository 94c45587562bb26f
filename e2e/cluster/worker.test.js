import { createEventFixture } from '@guzhi/server/test/eventFactories.js';
import { createTestUser } from '@guzhi/server/test/factories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestMail, enqueueTestTranscoding } from './support/scenarios.js';

const cluster = await createCluster({ DATABASE_TIMEOUT_MS: '' });
const { databaseProxy, smtpProxy } = cluster;
let server;
let worker;

beforeEach(async () => {
  [server, worker] = await Promise.all([cluster.startServer(), cluster.startWorker()]);
});

afterEach(cluster.killProcesses);

/** Resolves once the worker is in a mail job, where it waits until `resumeJob` is called. */
const startPausedJob = async () => {
  const smtpResponse = smtpProxy.holdResponse('MAIL FROM');
  const recipient = await enqueueTestMail(server);
  return { recipient, resumeJob: await smtpResponse };
};

const expectOneMail = (recipient) =>
  expect.poll(() => cluster.listMails(recipient)).toHaveLength(1);

test('transcodes a video for a server that runs no jobs', async () => {
  const { originalUrl, getVideoUrl } = await enqueueTestTranscoding(await createTestUser(server));

  await expect.poll(getVideoUrl).not.toBe(originalUrl);
});

test("delivers a job's socket event to a client of a server process", async () => {
  const { event, attendees } = await createEventFixture(server, { attendeeCount: 1 });
  const socket = await connectTestSocket(server, attendees[0].token);
  const notification = waitForSocketEvent(socket, 'notification:created');

  await cluster.runQuery(
    `select graphile_worker.reschedule_jobs(array[id], run_at => now())
     from graphile_worker.jobs where key = $1`,
    [`event-reminder:${event.id}`],
  );

  expect(await notification).toMatchObject({ type: 'event_reminder', targetId: event.id });
});

test('finishes the running job at SIGTERM', async () => {
  const { recipient, resumeJob } = await startPausedJob();
  worker.waitForLogEntry('shutting down').then(resumeJob);

  expect(await worker.kill('SIGTERM')).toBe(0);

  expect(cluster.listMails(recipient)).toHaveLength(1);
});

test('runs the job of a killed worker on another worker', async () => {
  const { recipient } = await startPausedJob();

  await worker.kill('SIGKILL');
  await cluster.startWorker();

  await expectOneMail(recipient);
});

test('retries a job whose failure could not be recorded during a database outage', async () => {
  const { recipient } = await startPausedJob();

  databaseProxy.dropConnections();
  smtpProxy.dropConnections();
  await worker.waitForLogEntry('job runner failed');
  databaseProxy.restore();
  smtpProxy.restore();

  await expectOneMail(recipient);
});

test('runs new jobs after its database connections hang', async () => {
  databaseProxy.hangConnections();
  databaseProxy.restore();

  await expectOneMail(await enqueueTestMail(await cluster.startServer()));
});
