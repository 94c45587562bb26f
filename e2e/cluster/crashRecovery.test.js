import { getFileStatus } from '@guzhi/server/test/mediaFactories.js';
import { beforeAll, expect, test } from 'vitest';

import { createCluster } from './support/cluster.js';
import { killDuringWrites } from './support/mixedWrites.js';

const KILL_COUNT = 20;

// A record of promotions that does not depend on the server's code.
const PROMOTION_AUDIT_SQL = `
  create table promotion_audit (event_id uuid, user_id uuid);
  create function audit_promotion() returns trigger language plpgsql as $$
    begin insert into promotion_audit values (new.event_id, new.user_id); return null; end $$;
  create trigger audit_promotion after update on rsvps for each row
    when (old.state = 'waitlist' and new.state = 'going') execute function audit_promotion()`;

const cluster = await createCluster({ JOB_CONCURRENCY: '2' });
const acknowledgedWrites = [];
let server;

beforeAll(async () => {
  await cluster.runQuery(PROMOTION_AUDIT_SQL);
  server = await cluster.startServer();
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const otherServer = await cluster.startServer();
    // Spreads the kills over the 39 writes that a round sends to `server`.
    const killThreshold = 1 + Math.floor(killIndex * 1.9);
    acknowledgedWrites.push(...(await killDuringWrites({ server, otherServer, killThreshold })));
    server = otherServer;
  }
});

const listWrites = (type) => acknowledgedWrites.filter((write) => write.type === type);

const selectSortedKeys = async (query) =>
  (await cluster.runQuery(query)).map((row) => row.key).sort();

test('interrupts writes of every type', () => {
  const retriedTypes = acknowledgedWrites
    .filter((write) => write.wasRetried)
    .map(({ type }) => type);

  expect(new Set(retriedTypes)).toEqual(
    new Set(['post', 'reply', 'review', 'rsvp', 'cancellation', 'profile', 'upload']),
  );
});

test.each([
  ['post', `select id as key from posts where body = 'Test post'`],
  ['reply', 'select id as key from replies'],
  ['review', 'select id as key from reviews'],
  ['profile', `select id as key from users where school = 'Test school'`],
])('stores exactly one row for each acknowledged %s', async (type, query) => {
  const expectedIds = listWrites(type).map(({ result }) => result.id);

  expect(await selectSortedKeys(query)).toEqual(expectedIds.sort());
});

test.each([
  ['rsvp', `select event_id || ':' || user_id as key from rsvps`],
  ['cancellation', `select event_id || ':' || user_id as key from rsvps where state = 'cancelled'`],
])('stores each acknowledged %s', async (type, query) => {
  const expectedKeys = listWrites(type).map(({ rsvpKey }) => rsvpKey);

  expect(await selectSortedKeys(query)).toEqual(expectedKeys.sort());
});

test('serves each acknowledged upload', async () => {
  const statuses = new Set();
  for (const { result } of listWrites('upload'))
    statuses.add(await getFileStatus(server, result.url));

  expect(statuses).toEqual(new Set([200]));
});

test.each([
  ['posts', 'reply_count', 'replies where post_id = posts.id'],
  ['tags', 'use_count', 'post_tags where city_id = tags.city_id and tag_key = tags.key'],
  ['places', 'rating_count', 'reviews where place_id = places.id'],
  ...[1, 2, 3, 4, 5].map((rating) => [
    'places',
    `rating_counts[${rating}]`,
    `reviews where place_id = places.id and rating = ${rating}`,
  ]),
  [
    'people_schools',
    'member_count',
    'users where city_id = people_schools.city_id and school_key = people_schools.school_key',
  ],
  [
    'people_cells',
    'member_count',
    `users where city_id = people_cells.city_id and people_cells.school_key in ('', school_key)`,
  ],
  ['events', 'going_count', `rsvps where event_id = events.id and state = 'going'`],
  ['events', 'waitlist_count', `rsvps where event_id = events.id and state = 'waitlist'`],
])('keeps %s.%s equal to its row count', async (table, column, countedRows) => {
  const rows = await cluster.runQuery(
    `select distinct ${column} = (select count(*) from ${countedRows}) as "isEqual" from ${table}`,
  );

  expect(rows).toEqual([{ isEqual: true }]);
});

test('stores exactly one notification for each promotion', async () => {
  const promotionKeys = await selectSortedKeys(
    `select event_id || ':' || user_id as key from promotion_audit`,
  );
  const notificationKeys = await selectSortedKeys(
    `select target_id || ':' || user_id as key from notifications where type = 'rsvp_promoted'`,
  );

  expect(promotionKeys).not.toEqual([]);
  expect(notificationKeys).toEqual(promotionKeys);
});
