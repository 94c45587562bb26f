import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  cancelTestRsvp,
  createEventFixture,
  createTestEvent,
  createTestRsvp,
  getTestEvent,
  listNotifiedUserIds,
} from '../../../test/eventFactories.js';
import { createTestUsers } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { lockEventRow } from './eventQueries.js';
import { createRsvp } from './rsvpService.js';

const POOL_SIZE = 5;
const PROPERTY_USER_COUNT = 6;

const server = await startTestServer({ env: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });

it('gives 200 simultaneous sign-ups 20 going and 180 ordered waitlist positions', async () => {
  const { event, path, host } = await createEventFixture(server, { capacity: 20 });
  const users = await createTestUsers(server, 200);

  const rsvps = await Promise.all(users.map((user) => createTestRsvp(user, event)));

  const positions = new Map(users.map((user, index) => [user.id, rsvps[index].waitlistPosition]));
  const waitlistIds = await listAllIds(host, `${path}/attendees?state=waitlist&limit=50`);
  expect(await getTestEvent(host, event)).toMatchObject({ goingCount: 20, waitlistCount: 180 });
  expect(waitlistIds.map((userId) => positions.get(userId))).toEqual(
    Array.from({ length: 180 }, (_, index) => index + 1),
  );
});

it('serves the feed while more sign-ups than pooled connections wait for one event', async () => {
  const { event, viewer } = await createEventFixture(server);
  const users = await createTestUsers(server, POOL_SIZE * 2);

  const { signUps, feedResponse } = await runTransaction(server, async (tx) => {
    await lockEventRow(tx.db, { eventId: event.id });
    return {
      signUps: users.map((user) => createRsvp(server, user, event.id)),
      feedResponse: await viewer.api.get(`/posts?cityId=${viewer.cityId}`),
    };
  });
  await Promise.all(signUps);

  expect(feedResponse.status).toBe(200);
});

const userIndexArbitrary = fc.nat(PROPERTY_USER_COUNT - 1);
const capacityArbitrary = fc.option(fc.integer({ min: 1, max: 4 }), { freq: 8 });
const operationArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('signUp'), index: userIndexArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('cancel'), index: userIndexArbitrary }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('resize'), capacity: capacityArbitrary }) },
);

/** The model is one queue of user ids, of which the first `capacity` are going. */
const splitQueue = ({ queue, capacity }) => ({
  goingIds: queue.slice(0, capacity ?? Infinity),
  waitlistIds: queue.slice(capacity ?? Infinity),
});

const applyToModel = (model, { type, user, capacity }) => {
  if (type === 'signUp') return { ...model, queue: [...new Set([...model.queue, user.id])] };
  if (type === 'cancel') return { ...model, queue: model.queue.filter((id) => id !== user.id) };
  const isRefused = capacity !== null && capacity < splitQueue(model).goingIds.length;
  return isRefused ? model : { ...model, capacity };
};

const applyToServer = (event, host, { type, user, capacity }) => {
  if (type === 'signUp') return createTestRsvp(user, event);
  if (type === 'cancel') return cancelTestRsvp(user, event);
  return host.api.patch(`/events/${event.id}`, { capacity });
};

it('matches a single queue under random sign-ups, cancellations and capacity edits', async () => {
  const [host, ...users] = await createTestUsers(server, PROPERTY_USER_COUNT + 1);
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 15, maxLength: 25 });

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    let model = { queue: [], capacity: 2 };
    const event = await createTestEvent(server, host, { capacity: model.capacity });
    const attendeesPath = `/events/${event.id}/attendees`;
    const expectedPromotedIds = [];

    for (const { index, ...fields } of operations) {
      const operation = { ...fields, user: users[index] };
      const previousWaitlistIds = splitQueue(model).waitlistIds;
      model = applyToModel(model, operation);
      await applyToServer(event, host, operation);

      const { goingIds, waitlistIds } = splitQueue(model);
      expectedPromotedIds.push(...previousWaitlistIds.filter((id) => goingIds.includes(id)));
      expect(await listAllIds(host, attendeesPath)).toEqual(goingIds);
      expect(await listAllIds(host, `${attendeesPath}?state=waitlist`)).toEqual(waitlistIds);
    }

    const notifiedIds = await listNotifiedUserIds(server, event, 'rsvp_promoted');
    expect(notifiedIds).toEqual(expectedPromotedIds.sort());
  });

  await fc.assert(property, { seed: 20270115, numRuns: 8 });
});
