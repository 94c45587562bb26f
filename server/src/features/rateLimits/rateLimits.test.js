import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEventInput } from '../../../test/eventFactories.js';
import { createTestPost, createTestUser } from '../../../test/factories.js';
import { drawImage, uploadFile } from '../../../test/mediaFactories.js';
import { sendReport } from '../../../test/moderationFactories.js';
import { createTestPlace, sendPlace, sendReview } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../time.js';
import { computeHmac } from '../auth/secrets.js';
import { recordUsage } from './rateLimitService.js';

const server = await startTestServer();

const sendPost = (user, fields, headers) =>
  user.api.post('/posts', { cityId: user.cityId, body: 'a', ...fields }, headers);

const createForeignPost = async () => createTestPost(await createTestUser(server));

const SENDERS = {
  posts: sendPost,
  replies: async (user) =>
    user.api.post(`/posts/${(await createForeignPost()).id}/replies`, { body: 'a' }),
  reviews: async (user) => sendReview(user, await createTestPlace(await createTestUser(server))),
  places: (user) => sendPlace(user, { skipDuplicateCheck: true }),
  events: (user) => user.api.post('/events', buildEventInput(server, user)),
  reports: async (user) => sendReport(user, { type: 'post', ...(await createForeignPost()) }),
  uploads: async (user) => uploadFile(user, await drawImage().jpeg().toBuffer()),
};

const createUserWithUsage = async (name, usedAmount) => {
  const user = await createTestUser(server);
  await recordUsage(server, name, user.id, usedAmount);
  return user;
};

describe('hourly limits', () => {
  it.each([
    ['posts', 30],
    ['replies', 120],
    ['reviews', 30],
    ['places', 30],
    ['events', 20],
    ['reports', 30],
    ['uploads', 200],
  ])('refuses %s after %i', async (name, limit) => {
    const user = await createUserWithUsage(name, limit - 1);

    const responses = [await SENDERS[name](user), await SENDERS[name](user)];

    expect(responses.map(({ status }) => status)).toEqual([201, 429]);
  });

  it('refuses an upload that takes the total past 2 GB', async () => {
    const user = await createUserWithUsage('uploadBytes', 2 * 1024 ** 3 - 1);

    expect((await SENDERS.uploads(user)).status).toBe(429);
  });

  it('refuses sign-in codes after 200 from one IP address, whatever X-Forwarded-For says', async () => {
    await recordUsage(
      server,
      'signInCodesPerIpAddress',
      computeHmac(server.config, '127.0.0.1'),
      199,
    );
    const requestCode = () =>
      server.anonymousApi.post(
        '/auth/code',
        { email: `${randomUUID()}@example.com` },
        { 'X-Forwarded-For': randomUUID() },
      );

    const responses = [await requestCode(), await requestCode()];

    expect(responses.map(({ status }) => status)).toEqual([204, 429]);
  });
});

describe('a rate limit window', () => {
  it('admits exactly the remaining amount of simultaneous requests', async () => {
    const user = await createUserWithUsage('posts', 28);

    const responses = await Promise.all([1, 2, 3, 4].map(() => sendPost(user)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 429, 429]);
  });

  it('resets after its duration', async () => {
    const user = await createUserWithUsage('posts', 30);

    server.clock.advanceTime(HOUR_MS);

    expect((await sendPost(user)).status).toBe(201);
  });

  it('does not count a refused write', async () => {
    const user = await createUserWithUsage('posts', 29);

    await sendPost(user, { placeId: randomUUID() });

    expect((await sendPost(user)).status).toBe(201);
  });

  it('does not count a repeated Idempotency-Key', async () => {
    const user = await createUserWithUsage('posts', 29);
    const headers = { 'Idempotency-Key': 'key' };
    await sendPost(user, {}, headers);

    expect((await sendPost(user, {}, headers)).status).toBe(201);
  });
});
