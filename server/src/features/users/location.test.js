import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestCity, createTestUser, findCityByName } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import {
  CHINATOWN_POSITION,
  createTestMembers,
  MARKHAM_POSITION,
  updateTestLocation,
  updateTestProfile,
} from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { peopleCells } from '../../db/tables/people.js';
import { getCellCenter, getCellId } from './locationGrid.js';
import { findUser } from './userQueries.js';

const server = await startTestServer();
const toronto = await findCityByName(server, 'Toronto');

const CELL_CENTER = getCellCenter(getCellId(CHINATOWN_POSITION));
const CITY_CENTER_FIELDS = { approxLat: toronto.lat, approxLng: toronto.lng, isApproximate: true };

const listMembers = (viewer) => listAllItems(viewer, `/people?cityId=${viewer.cityId}`);

const createLocatedMember = async () => {
  const [member] = await createTestMembers(server, 1);
  await updateTestLocation(member, CHINATOWN_POSITION);
  return member;
};

describe('PUT /me/location', () => {
  it('changes no column but cellId', async () => {
    const [member] = await createTestMembers(server, 1);
    const earlierRow = await findUser(server.db, member.id);

    await updateTestLocation(member, CHINATOWN_POSITION);

    expect(await findUser(server.db, member.id)).toEqual({
      ...earlierRow,
      cellId: getCellId(CHINATOWN_POSITION),
    });
  });

  it('lists the member at the cell centre', async () => {
    const member = await createLocatedMember();

    expect(await listMembers(member)).toMatchObject([
      { approxLat: CELL_CENTER.lat, approxLng: CELL_CENTER.lng, isApproximate: false },
    ]);
  });

  it('gives a viewer identical responses for two positions in one cell', async () => {
    const [viewer, member] = await createTestMembers(server, 3);
    const paths = [
      `/people?cityId=${viewer.cityId}`,
      `/people/cells?cityId=${viewer.cityId}`,
      `/users/${member.id}`,
    ];
    const readBodiesAtOffset = async (degrees) => {
      await updateTestLocation(member, {
        lat: CELL_CENTER.lat + degrees,
        lng: CELL_CENTER.lng + degrees,
      });
      return Promise.all(paths.map(async (path) => (await viewer.api.get(path)).body));
    };

    expect(await readBodiesAtOffset(0.004)).toEqual(await readBodiesAtOffset(-0.004));
  });

  it("keeps the order of the list when the viewer's position changes", async () => {
    const [viewer, firstMember, secondMember] = await createTestMembers(server, 3);
    await updateTestLocation(firstMember, CHINATOWN_POSITION);
    await updateTestLocation(secondMember, MARKHAM_POSITION);
    const listIdsFrom = async (position) => {
      await updateTestLocation(viewer, position);
      return (await listMembers(viewer)).map((member) => member.id);
    };

    expect(await listIdsFrom(CHINATOWN_POSITION)).toEqual(await listIdsFrom(MARKHAM_POSITION));
  });

  it('returns not_in_people while the user is opted out', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.put('/me/location', CHINATOWN_POSITION);

    expect(body.error.code).toBe('not_in_people');
  });

  it.each([{ lat: 91, lng: 0 }, { lat: 0, lng: 181 }, { lat: 43 }])(
    'returns 400 for %j',
    async (position) => {
      const [member] = await createTestMembers(server, 1);

      expect((await member.api.put('/me/location', position)).status).toBe(400);
    },
  );
});

describe('the city centre', () => {
  it('stands in for a member without a position', async () => {
    const [member] = await createTestMembers(server, 1);

    expect(await listMembers(member)).toMatchObject([CITY_CENTER_FIELDS]);
  });

  it('replaces the cell when the new position is far from the city', async () => {
    const member = await createLocatedMember();

    await updateTestLocation(member, { lat: 31.23, lng: 121.47 });

    expect(await listMembers(member)).toMatchObject([CITY_CENTER_FIELDS]);
  });
});

describe('the stored cell', () => {
  it('is erased by opting out', async () => {
    const member = await createLocatedMember();
    await updateTestProfile(member, { visibleInPeople: false });

    const user = await updateTestProfile(member, { visibleInPeople: true });

    expect(user).toMatchObject({ approxLat: null, approxLng: null });
  });

  it('leaves no count row after opting out', async () => {
    const member = await createLocatedMember();

    await updateTestProfile(member, { visibleInPeople: false });

    expect(await server.db.$count(peopleCells, eq(peopleCells.cityId, member.cityId))).toBe(0);
  });

  it('is erased by a change of city', async () => {
    const member = await createLocatedMember();

    const user = await updateTestProfile(member, { cityId: (await createTestCity(server)).id });

    expect(user).toMatchObject({ approxLat: null, approxLng: null });
  });

  it('is kept by an update that repeats cityId and visibleInPeople', async () => {
    const member = await createLocatedMember();

    const user = await updateTestProfile(member, { cityId: member.cityId, visibleInPeople: true });

    expect(user).toMatchObject({ approxLat: CELL_CENTER.lat, approxLng: CELL_CENTER.lng });
  });
});
