import { MAX_CELL_ID_COUNT } from '@guzhi/contract/people';
import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import {
  CHINATOWN_POSITION,
  createTestMembers,
  MARKHAM_POSITION,
  updateTestLocation,
  updateTestProfile,
} from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { getCellId } from '../users/locationGrid.js';
import { updateUser } from '../users/userQueries.js';

const server = await startTestServer();

const PROFILE = { interests: ['hiking', 'food'], industry: 'law', school: '复旦大学' };

const listMemberIds = (viewer, query = '') =>
  listAllIds(viewer, `/people?cityId=${viewer.cityId}&${query}`);

const listSchoolNames = async (viewer, query = '') =>
  (await listAllItems(viewer, `/people/schools?cityId=${viewer.cityId}&${query}`)).map(
    (school) => school.name,
  );

/** Returns a viewer who is not in People, and a member for each profile. */
const createFixture = async (profiles) => {
  const members = await createTestMembers(server, profiles.length);
  await Promise.all(members.map((member, index) => updateTestProfile(member, profiles[index])));
  return { viewer: await createTestUser(server, { cityId: members[0].cityId }), members };
};

describe.each([
  ['opted out', (viewer, member) => updateTestProfile(member, { visibleInPeople: false }), 200],
  [
    'is suspended',
    (viewer, member) => updateUser(server.db, member.id, { status: 'suspended' }),
    200,
  ],
  ['is hidden', (viewer, member) => updateUser(server.db, member.id, { isHidden: true }), 404],
  ['is deleted', (viewer, member) => updateUser(server.db, member.id, { status: 'deleted' }), 404],
  ['is blocked by the viewer', (viewer, member) => createTestBlock(server, viewer, member), 404],
  ['blocked the viewer', (viewer, member) => createTestBlock(server, member, viewer), 404],
])('a member who %s', async (_, excludeMember, expectedProfileStatus) => {
  const { viewer, members } = await createFixture([PROFILE]);
  await excludeMember(viewer, members[0]);

  it.each(['', 'interest=hiking'])('is not in GET /people?%s', async (query) => {
    expect(await listMemberIds(viewer, query)).toEqual([]);
  });

  it('is in no cell', async () => {
    expect((await viewer.api.get(`/people/cells?cityId=${viewer.cityId}`)).body.items).toEqual([]);
  });

  it('adds no school suggestion', async () => {
    expect(await listSchoolNames(viewer)).toEqual([]);
  });

  it(`has a profile that returns ${expectedProfileStatus}`, async () => {
    expect((await viewer.api.get(`/users/${members[0].id}`)).status).toBe(expectedProfileStatus);
  });
});

describe('GET /people', () => {
  it.each([
    'interest=hiking',
    'industry=law',
    'school=復旦大學',
    'interest=food&industry=law&school=复旦大学',
  ])('filters by %s', async (query) => {
    const { viewer, members } = await createFixture([
      PROFILE,
      { interests: ['food'], industry: 'arts', school: 'UBC' },
    ]);

    expect(await listMemberIds(viewer, query)).toEqual([members[0].id]);
  });

  it('matches a school across case, width, spaces and punctuation', async () => {
    const { viewer, members } = await createFixture([{ school: "Queen's University" }]);

    expect(await listMemberIds(viewer, 'school=ＱＵＥＥＮＳ  university')).toEqual([members[0].id]);
  });

  it('matches nobody for a school of only punctuation', async () => {
    const { viewer } = await createFixture([PROFILE]);

    expect(await listMemberIds(viewer, 'school=%25')).toEqual([]);
  });

  it('lists the members of every cell in cellId', async () => {
    const { viewer, members } = await createFixture([{}, {}, {}]);
    await updateTestLocation(members[0], CHINATOWN_POSITION);
    await updateTestLocation(members[1], MARKHAM_POSITION);

    const ids = await listMemberIds(
      viewer,
      `cellId=${[CHINATOWN_POSITION, MARKHAM_POSITION].map(getCellId)}`,
    );

    expect(new Set(ids)).toEqual(new Set([members[0].id, members[1].id]));
  });

  it.each([
    ['is not a number', 'abc'],
    ['exceeds int32', '2147483648'],
    [
      'has too many ids',
      Array(MAX_CELL_ID_COUNT + 1)
        .fill(1)
        .join(),
    ],
  ])('returns a field error when cellId %s', async (_, cellId) => {
    const viewer = await createTestUser(server);

    const { body } = await viewer.api.get(`/people?cityId=${viewer.cityId}&cellId=${cellId}`);

    expect(body.error.fields).toHaveProperty('cellId');
  });

  it.each(['limit=2', 'limit=2&interest=food'])(
    'lists members with equal createdAt once for %s',
    async (query) => {
      const members = await createTestUsers(server, 5, {
        visibleInPeople: true,
        interests: ['food'],
        createdAt: new Date(),
      });

      const ids = await listMemberIds(members[0], query);

      expect(ids.sort()).toEqual(members.map((member) => member.id).sort());
    },
  );

  it('lists a member again once the suspension ends', async () => {
    const { viewer, members } = await createFixture([PROFILE]);
    await updateUser(server.db, members[0].id, { status: 'suspended' });

    await updateUser(server.db, members[0].id, { status: 'active' });

    expect(await listMemberIds(viewer, 'interest=hiking')).toEqual([members[0].id]);
  });
});

describe('GET /people/schools', async () => {
  const { viewer } = await createFixture([
    { school: 'UBC' },
    { school: 'ubc' },
    { school: '复旦大学' },
  ]);

  it('lists each school once, most common first', async () => {
    expect(await listSchoolNames(viewer, 'limit=1')).toEqual([
      expect.stringMatching(/^ubc$/i),
      '复旦大学',
    ]);
  });

  it('matches part of a name across scripts', async () => {
    expect(await listSchoolNames(viewer, 'q=大學')).toEqual(['复旦大学']);
  });
});

describe('GET /users/:id', () => {
  it('returns the profile fields and the city', async () => {
    const { viewer, members } = await createFixture([PROFILE]);

    const { body } = await viewer.api.get(`/users/${members[0].id}`);

    expect(body).toMatchObject({
      ...PROFILE,
      city: { nameEn: 'Toronto' },
      isInPeople: true,
      contact: null,
    });
  });

  it('returns a hidden profile to its owner', async () => {
    const user = await createTestUser(server, { isHidden: true });

    expect((await user.api.get(`/users/${user.id}`)).body.isHidden).toBe(true);
  });
});
