import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createTemporaryDatabase } from '@guzhi/dev/database.js';
import { createEventFixture, createTestRsvp } from '@guzhi/server/test/eventFactories.js';
import { createTestPost, createTestReply, createTestUser } from '@guzhi/server/test/factories.js';
import { createTestImage, fetchFile } from '@guzhi/server/test/mediaFactories.js';
import { CHINATOWN_POSITION, updateTestLocation } from '@guzhi/server/test/peopleFactories.js';
import { createTestPlace } from '@guzhi/server/test/placeFactories.js';
import { connectTestSocket, waitForSocketEvent } from '@guzhi/server/test/sockets.js';
import { afterAll, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestMail } from './support/scenarios.js';

const manual = await readFile(new URL('../../docs/deployment.md', import.meta.url), 'utf8');

const restoredDatabase = await createTemporaryDatabase();
afterAll(restoredDatabase.drop);
const cluster = await createCluster();
const restoredEnv = {
  DATABASE_URL: restoredDatabase.url,
  MEDIA_DIRECTORY: path.join(cluster.directory, 'restored-media'),
};

/** Runs the first shell block under `heading` in docs/deployment.md. */
const runDocumentedCommands = (heading, env) => {
  const [, script] = manual.split(`# ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  const backupEnv = { BACKUP_DIRECTORY: path.join(cluster.directory, 'backup') };
  return promisify(execFile)('sh', ['-euc', script], {
    env: { ...cluster.env, ...backupEnv, ...env },
  });
};

const server = await cluster.startServer();
const author = await createTestUser(server, { visibleInPeople: true });
const image = await createTestImage(author);
const { bytes: imageBytes } = await fetchFile(server, image.url);
const post = await createTestPost(author, { mediaIds: [image.id] });
const reply = await createTestReply(author, post);
const place = await createTestPlace(author);
await updateTestLocation(author, CHINATOWN_POSITION);
const { event, host, viewer } = await createEventFixture(server);
const mailRecipient = await enqueueTestMail(server);

await runDocumentedCommands('Back up');
await server.kill('SIGKILL');
await rm(cluster.env.MEDIA_DIRECTORY, { recursive: true });
await runDocumentedCommands('Restore', restoredEnv);

const [restoredServer, otherRestoredServer] = await cluster.startServerPair({
  env: { ...restoredEnv, JOB_CONCURRENCY: '1' },
});
const api = restoredServer.getApi(author);

const listIds = async (listPath) =>
  (await requireSuccess(api.get(listPath))).items.map(({ id }) => id);

test('serves a post to a session from before the backup', async () => {
  expect(await listIds(`/posts?cityId=${author.cityId}`)).toEqual([post.id]);
});

test('serves a query that needs the PostgreSQL extensions', async () => {
  const query = `cityId=${author.cityId}&sort=distance&lat=${place.lat}&lng=${place.lng}`;

  expect(await listIds(`/places?${query}`)).toEqual([place.id]);
});

test('serves the same media bytes', async () => {
  expect((await fetchFile(restoredServer, image.url)).bytes).toEqual(imageBytes);
});

test('orders a new reply after a restored one', async () => {
  const newReply = await createTestReply({ api }, post);

  expect(await listIds(`/posts/${post.id}/replies`)).toEqual([reply.id, newReply.id]);
});

test('runs a job that was queued before the backup', async () => {
  await expect.poll(() => cluster.listMails(mailRecipient)).toHaveLength(1);
});

test('delivers a socket event between two restored processes', async () => {
  const socket = await connectTestSocket(otherRestoredServer, host.token);
  const payload = waitForSocketEvent(socket, 'rsvp:changed');

  await createTestRsvp({ api: restoredServer.getApi(viewer) }, event);

  expect(await payload).toMatchObject({ eventId: event.id, going: 1 });
});
