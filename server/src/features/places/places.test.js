import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser, createTestUsers } from '../../../test/factories.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import {
  createTestPlace,
  createTestReview,
  offsetNorth,
  readPlace,
  sendPlace,
  setTestPlaceStatus,
} from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

describe('POST /places', () => {
  it('returns 201 and the place, with one name and normalized contacts', async () => {
    const creator = await createTestUser(server);

    const { status, body } = await sendPlace(creator, {
      nameZh: '金龍酒樓',
      nameEn: undefined,
      website: 'example.com',
      phone: '(416) 555-0123',
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      nameZh: '金龍酒樓',
      nameEn: null,
      website: 'https://example.com/',
      phone: '4165550123',
      ratingAvg: 0,
      ratingCount: 0,
    });
  });

  it('accepts null for every optional field', async () => {
    const { body } = await sendPlace(await createTestUser(server), {
      nameZh: null,
      geocodeId: null,
      website: null,
      phone: null,
      serviceLanguages: null,
      mediaIds: null,
      skipDuplicateCheck: null,
    });

    expect(body).toMatchObject({ website: null, serviceLanguages: [], photos: [] });
  });

  it.each([
    ['no name', { nameEn: ' \u3000' }, { nameZh: { code: 'required' } }],
    [
      'a name of 101 graphemes',
      { nameZh: '店'.repeat(101), nameEn: null },
      { nameZh: { code: 'too_long', limit: 100 } },
    ],
    ['U+0000 in the address', { address: 'a\u0000' }, { address: { code: 'invalid_characters' } }],
    ['a script URL', { website: 'javascript:alert(1)' }, { website: { code: 'invalid_url' } }],
    ['an unknown city', { cityId: randomUUID() }, { cityId: { code: 'invalid' } }],
  ])('returns a field error for %s', async (_, fields, expectedErrors) => {
    const { body } = await sendPlace(await createTestUser(server), fields);

    expect(body.error.fields).toEqual(expectedErrors);
  });

  it('returns the first place for a repeated Idempotency-Key', async () => {
    const creator = await createTestUser(server);
    const headers = { 'idempotency-key': 'key' };

    const [first, second] = await Promise.all([
      sendPlace(creator, {}, headers),
      sendPlace(creator, {}, headers),
    ]);

    expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
  });
});

describe('duplicate detection', () => {
  it('returns 409 with the candidates for a similar name at 49 m', async () => {
    const creator = await createTestUser(server);
    const place = await createTestPlace(creator, { nameZh: '金龙酒楼', nameEn: null });

    const { status, body } = await sendPlace(creator, { nameZh: '金龍餐廳', ...offsetNorth(49) });

    expect(status).toBe(409);
    expect(body).toMatchObject({
      error: { code: 'possible_duplicate' },
      candidates: [{ id: place.id }],
    });
  });

  it.each([
    ['the same name at 51 m', offsetNorth(51)],
    ['another name at the same position', { nameEn: 'Maple Dental' }],
    ['the same name with skipDuplicateCheck', { skipDuplicateCheck: true }],
  ])('accepts %s', async (_, fields) => {
    const creator = await createTestUser(server);
    await createTestPlace(creator);

    expect((await sendPlace(creator, fields)).status).toBe(201);
  });

  it('offers no hidden place as a candidate', async () => {
    const [creator, otherUser] = await createTestUsers(server, 2);
    await setTestPlaceStatus(server, await createTestPlace(creator), 'hidden');

    expect((await sendPlace(otherUser)).status).toBe(201);
  });
});

describe('GET /places/:id', () => {
  it('returns a place whose creator is blocked', async () => {
    const [creator, viewer] = await createTestUsers(server, 2);
    const place = await createTestPlace(creator);
    await createTestBlock(server, viewer, creator);

    expect(await readPlace(viewer, place)).toMatchObject({ id: place.id, canEdit: false });
  });

  it.each(['', '/reviews'])('returns 404 for /places/:id%s of a hidden place', async (suffix) => {
    const [creator, viewer] = await createTestUsers(server, 2);
    const place = await createTestPlace(creator);
    await setTestPlaceStatus(server, place, 'hidden');

    expect((await viewer.api.get(`/places/${place.id}${suffix}`)).status).toBe(404);
  });
});

describe('PATCH /places/:id', () => {
  const sendChanges = (user, place, changes = { nameEn: 'Renamed' }) =>
    user.api.patch(`/places/${place.id}`, changes);

  it('changes only the given fields', async () => {
    const creator = await createTestUser(server);
    const place = await createTestPlace(creator, {
      website: 'example.com',
      phone: '4165550123',
      serviceLanguages: ['cantonese'],
    });

    const { body } = await sendChanges(creator, place, { nameZh: '新名', phone: '' });

    expect(body).toEqual({ ...place, nameZh: '新名', phone: null });
  });

  it('returns a field error when both names would be empty', async () => {
    const creator = await createTestUser(server);

    const { body } = await sendChanges(creator, await createTestPlace(creator), { nameEn: '' });

    expect(body.error.fields).toEqual({ nameZh: { code: 'required' } });
  });

  it('allows the creator after only their own review', async () => {
    const creator = await createTestUser(server);
    const place = await createTestPlace(creator);
    await createTestReview(creator, place);

    expect((await sendChanges(creator, place)).status).toBe(200);
  });

  it("returns 403 to the creator after another user's review", async () => {
    const [creator, reviewer] = await createTestUsers(server, 2);
    const place = await createTestPlace(creator);
    await createTestReview(reviewer, place);

    expect((await sendChanges(creator, place)).status).toBe(403);
  });

  it("lets a moderator edit a reviewed place and keep the creator's photo", async () => {
    const [creator, reviewer] = await createTestUsers(server, 2);
    const moderator = await createTestUser(server, { role: 'moderator' });
    const mediaIds = [(await createTestImage(creator)).id];
    const place = await createTestPlace(creator, { mediaIds });
    await createTestReview(reviewer, place);

    const { body } = await sendChanges(moderator, place, { nameEn: 'Renamed', mediaIds });

    expect(body).toMatchObject({ nameEn: 'Renamed', photos: place.photos });
  });
});
