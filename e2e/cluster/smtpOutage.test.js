import { afterEach, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { enqueueTestMail } from './support/scenarios.js';

const MAIL_UNAVAILABLE = { status: 503, body: { error: { code: 'mail_unavailable' } } };

const cluster = await createCluster({ JOB_CONCURRENCY: '2' });
const { smtpProxy } = cluster;
const [server, otherServer] = await cluster.startServerPair();

afterEach(smtpProxy.restore);

const requestSignInCode = ({ getApi }, email) => getApi().post('/auth/code', { email });

test.each([
  ['drops', smtpProxy.dropConnections],
  ['hangs', smtpProxy.hangConnections],
])(
  'returns 503 for a sign-in code on both processes when SMTP %s',
  async (faultName, startOutage) => {
    startOutage();

    const responses = await Promise.all([
      requestSignInCode(server, `first-${faultName}@example.com`),
      requestSignInCode(otherServer, `second-${faultName}@example.com`),
    ]);

    expect(responses).toMatchObject([MAIL_UNAVAILABLE, MAIL_UNAVAILABLE]);
  },
);

test('sends a sign-in code on the first retry after an outage', async () => {
  const email = 'retry@example.com';
  smtpProxy.dropConnections();
  await requestSignInCode(server, email);

  smtpProxy.restore();
  await requestSignInCode(otherServer, email);

  expect(cluster.listMails({ email })).toHaveLength(1);
});

test('sends queued mail after an outage', async () => {
  smtpProxy.dropConnections();
  const recipient = await enqueueTestMail(server);
  await expect.poll(cluster.listFailedTaskNames).toEqual(['sendNotificationMail']);

  smtpProxy.restore();

  await expect.poll(() => cluster.listMails(recipient)).toHaveLength(1);
});
