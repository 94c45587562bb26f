import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestBlock } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import {
  CHINATOWN_POSITION,
  createTestMembers,
  MARKHAM_POSITION,
  updateTestLocation,
  updateTestProfile,
} from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { getCellCenter, getCellId } from '../users/locationGrid.js';
import { updateUser } from '../users/userQueries.js';

const server = await startTestServer();

const MEMBER_COUNT = 6;
const FILTERS = [
  '',
  'interest=food',
  'industry=law',
  'school=ubc',
  'interest=pets&industry=law',
  'interest=food&industry=law&school=ubc',
];

const listCells = async (viewer, filter = '') =>
  (await viewer.api.get(`/people/cells?cityId=${viewer.cityId}&${filter}`)).body.items;

const memberChanges = fc.record({
  position: fc.constantFrom(CHINATOWN_POSITION, MARKHAM_POSITION),
  interests: fc.subarray(['food', 'pets']),
  industry: fc.constantFrom('law', null),
  school: fc.constantFrom('UBC', 'ubc', null),
  visibleInPeople: fc.constantFrom(true, true, false),
});

const applyChange = async (member, { position, ...profile }) => {
  await updateTestProfile(member, { visibleInPeople: true });
  await updateTestLocation(member, position);
  await updateTestProfile(member, profile);
};

const expectCellsToMatchList = async (viewer, filter) => {
  const members = await listAllItems(viewer, `/people?cityId=${viewer.cityId}&${filter}`);
  const cells = await listCells(viewer, filter);

  expect(cells.flatMap(({ lat, lng, count }) => Array(count).fill([lat, lng])).sort()).toEqual(
    members.map(({ approxLat, approxLng }) => [approxLat, approxLng]).sort(),
  );
};

describe('GET /people/cells', () => {
  it('counts the members of a cell at its centre', async () => {
    const members = await createTestMembers(server, 2);
    await Promise.all(members.map((member) => updateTestLocation(member, CHINATOWN_POSITION)));
    const id = getCellId(CHINATOWN_POSITION);

    expect(await listCells(members[0])).toEqual([{ id, ...getCellCenter(id), count: 2 }]);
  });

  it("lets a member leave while another member's suspension is uncommitted", async () => {
    const [viewer, suspendedMember, leavingMember] = await createTestMembers(server, 3);

    await runTransaction(server, async (tx) => {
      await updateUser(tx.db, suspendedMember.id, { status: 'suspended' });
      await updateTestProfile(leavingMember, { visibleInPeople: false });
    });

    expect(await listCells(viewer)).toMatchObject([{ count: 1 }]);
  });

  it('agrees with GET /people under every filter after blocks and concurrent changes', async () => {
    const rounds = fc.array(
      fc.array(memberChanges, { minLength: MEMBER_COUNT, maxLength: MEMBER_COUNT }),
      { minLength: 2, maxLength: 3 },
    );
    const property = fc.asyncProperty(rounds, async (changeRounds) => {
      const members = await createTestMembers(server, MEMBER_COUNT);
      const [viewer, blockedMember, mutuallyBlockedMember] = members;
      await createTestBlock(server, viewer, blockedMember);
      await createTestBlock(server, viewer, mutuallyBlockedMember);
      await createTestBlock(server, mutuallyBlockedMember, viewer);
      for (const changes of changeRounds) {
        await Promise.all(members.map((member, index) => applyChange(member, changes[index])));
      }

      for (const filter of FILTERS) await expectCellsToMatchList(viewer, filter);
    });

    await fc.assert(property, { seed: 20270108, numRuns: 5 });
  });
});
