import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createTestDraft, createTestEditor } from '@guzhi/server/test/articleFactories.js';
import { buildLocalTimes } from '@guzhi/server/test/eventFactories.js';
import { createTestReply, createTestUser } from '@guzhi/server/test/factories.js';
import { createTestImage, drawImage, uploadFile } from '@guzhi/server/test/mediaFactories.js';
import { createTestContactRequest } from '@guzhi/server/test/peopleFactories.js';
import { createCommunity } from '@guzhi/server/test/routeAccess/community.js';
import { encodeVideo } from '@guzhi/server/test/videoFactories.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { buildRequestArbitrary, listFields } from './support/malformedRequests.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUESTS_PER_FIELD = Number(process.env.FUZZ_REQUESTS_PER_FIELD ?? 5);
const ROLES = ['member', 'editor', 'moderator'];
const SERVER_FAULT_CODES = ['internal_error', 'service_unavailable'];

const cluster = await createCluster();
const server = await cluster.startServer();

const { paths } = await requireSuccess(server.getApi().get('/openapi.json'));
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => [
    method.toUpperCase(),
    path,
    listFields(operation),
  ]),
);

/** A user who owns one of everything, and the values that let a request reach its service. */
const createFixture = async () => {
  const { cityId, author, viewer, otherAuthor, otherPost, post, place, event } =
    await createCommunity(server);
  const reply = await createTestReply(author, post);
  const image = await createTestImage(author);
  const contact = await createTestContactRequest(otherAuthor, author);
  const article = await createTestDraft(await createTestEditor(server, { cityId }));
  const realValues = {
    articles: article.id,
    cities: cityId,
    contacts: contact.id,
    events: event.id,
    media: image.id,
    places: place.id,
    posts: post.id,
    replies: reply.id,
    users: viewer.id,

    authorId: author.id,
    cityId,
    parentId: reply.id,
    recipientId: viewer.id,
    userId: viewer.id,

    // The routes that take a type and an id get a post.
    me: post.id,
    share: post.id,
    targetId: otherPost.id,
    targetType: 'post',
    type: 'post',

    code: '123456',
    email: author.email,
    lat: place.lat,
    lng: place.lng,
    nameEn: 'Valid name',
    skipDuplicateCheck: true,
    wechatId: 'valid_wechat',
    ...buildLocalTimes(server, 7),
  };
  return { user: author, realValues };
};

const readOnlyFixture = await createFixture();

test.each(routes)('%s %s returns no 500 for malformed input', async (method, path, fields) => {
  const { user, realValues } = method === 'GET' ? readOnlyFixture : await createFixture();
  const arbitrary = buildRequestArbitrary(path, fields, realValues);
  const numRuns = REQUESTS_PER_FIELD * fields.length + 1;
  const failedRequests = [];

  for (const [roleIndex, role] of ROLES.entries()) {
    await cluster.runQuery('update users set role = $1 where id = $2', [role, user.id]);
    const seed = SEED * ROLES.length + roleIndex;
    for (const { url, body, headers } of fc.sample(arbitrary, { seed, numRuns, unbiased: true })) {
      const response = await user.api.sendRequest(method, url, body, headers);
      if (response.status === 429) await cluster.runQuery('delete from rate_limits');
      if (response.status === 500 || SERVER_FAULT_CODES.includes(response.body.error?.code)) {
        failedRequests.push({ role, url, body, headers });
      }
    }
  }

  expect(failedRequests).toEqual([]);
});

test.each([
  ...['jpeg', 'png', 'webp', 'gif'].map((format) => [
    format,
    () => drawImage().toFormat(format).toBuffer(),
  ]),
  ['mov', encodeVideo],
])('POST /media returns no 5xx for a corrupt %s file', async (_, encodeFile) => {
  const uploader = await createTestUser(server);
  const bytes = await encodeFile();
  const offsetArbitrary = fc.nat(bytes.length - 1);
  const corruptFileArbitrary = fc.oneof(
    offsetArbitrary.map((offset) => bytes.subarray(0, offset)),
    fc.tuple(offsetArbitrary, fc.nat(255)).map(([offset, byte]) => bytes.with(offset, byte)),
  );

  await fc.assert(
    fc.asyncProperty(corruptFileArbitrary, async (corruptBytes) => {
      expect((await uploadFile(uploader, corruptBytes)).status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: 3 * REQUESTS_PER_FIELD },
  );
});
