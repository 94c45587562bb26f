import { expect, it } from 'vitest';

import { buildEventInput, createEventFixture } from '../../../test/eventFactories.js';
import { createTestCity, createTestUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';

const clock = { now: () => new Date('2027-01-01T17:00:00Z') };
const server = await startTestServer({ adapters: { clock } });

const sendEvent = async (cityName, fields) => {
  const city = await createTestCity(server, cityName);
  const host = await createTestUser(server, { cityId: city.id });
  const input = buildEventInput(server, host, { endLocal: '2028-01-01T00:00', ...fields });
  return host.api.post('/events', input);
};

it.each([
  ['Toronto', '2027-03-13T19:00', '2027-03-14T00:00:00.000Z'],
  ['Toronto', '2027-03-14T19:00', '2027-03-14T23:00:00.000Z'],
  ['Toronto', '2027-11-07T01:30', '2027-11-07T05:30:00.000Z'],
  ['Toronto', '2027-01-01T12:01', '2027-01-01T17:01:00.000Z'],
  ['Vancouver', '2027-01-15T19:00', '2027-01-16T02:00:00.000Z'],
])('converts %s %s to %s', async (cityName, startLocal, expectedStartAt) => {
  const { body } = await sendEvent(cityName, { startLocal });

  expect(body).toMatchObject({ startLocal, startAt: expectedStartAt });
});

it.each([
  ['2027-03-14T02:30', 'nonexistent_time'],
  ['2027-01-01T12:00', 'in_the_past'],
  ['2027-02-30T19:00', 'invalid'],
  ['2027-01-15T19:00Z', 'invalid'],
  ['9999-12-31T23:59', 'invalid'],
])('refuses startLocal %s as %s', async (startLocal, expectedCode) => {
  const { body } = await sendEvent('Toronto', { startLocal });

  expect(body.error.fields).toEqual({ startLocal: { code: expectedCode } });
});

it('refuses an endLocal equal to startLocal', async () => {
  const wallClock = '2027-01-15T19:00';

  const { body } = await sendEvent('Toronto', { startLocal: wallClock, endLocal: wallClock });

  expect(body.error.fields).toEqual({ endLocal: { code: 'before_start' } });
});

it('checks an edited startLocal against the stored endLocal', async () => {
  const { host, path } = await createEventFixture(server);

  const { body } = await host.api.patch(path, { startLocal: '2027-02-01T19:00' });

  expect(body.error.fields).toEqual({ endLocal: { code: 'before_start' } });
});

it('refuses an edit that moves startLocal into the past', async () => {
  const { host, path } = await createEventFixture(server);

  const { body } = await host.api.patch(path, { startLocal: '2026-12-31T19:00' });

  expect(body.error.fields).toEqual({ startLocal: { code: 'in_the_past' } });
});
