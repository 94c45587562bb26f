import { createPageSchema } from '@guzhi/contract/common';
import {
  cellListSchema,
  memberSchema,
  peopleFilterSchema,
  peopleQuerySchema,
  positionSchema,
  profileSchema,
  schoolSchema,
  schoolSearchSchema,
} from '@guzhi/contract/people';
import { meSchema } from '@guzhi/contract/users';

import { buildMember } from '../peopleFactories.js';
import { createPage, findRecord } from '../records.js';
import contactRoutes from './contacts.js';

const filterMembers = (members, { cityId, interest, industry, school, cellId }) =>
  members.filter(
    (member) =>
      member.cityId === cityId &&
      (!interest || member.interests.includes(interest)) &&
      (!industry || member.industry === industry) &&
      (!school || member.school === school) &&
      (!cellId || cellId.includes(member.cellId)),
  );

const countCells = (members) => {
  const cells = new Map();
  for (const { cellId: id, approxLat: lat, approxLng: lng } of members) {
    cells.set(id, { id, lat, lng, count: (cells.get(id)?.count ?? 0) + 1 });
  }
  return [...cells.values()];
};

export default [
  {
    method: 'PUT',
    path: '/me/location',
    body: positionSchema,
    response: meSchema,
    handle: ({ body, user }) => Object.assign(user, { approxLat: body.lat, approxLng: body.lng }),
  },
  {
    method: 'GET',
    path: '/people',
    query: peopleQuerySchema,
    response: createPageSchema(memberSchema),
    handle: ({ query, records }) => createPage(filterMembers(records.members, query), query),
  },
  {
    method: 'GET',
    path: '/people/cells',
    query: peopleFilterSchema,
    response: cellListSchema,
    handle: ({ query, records }) => ({ items: countCells(filterMembers(records.members, query)) }),
  },
  {
    method: 'GET',
    path: '/people/schools',
    query: schoolSearchSchema,
    response: createPageSchema(schoolSchema),
    handle: ({ query, records }) => {
      const names = new Set(records.members.map((member) => member.school));
      const matchingNames = [...names].filter((name) => name?.includes(query.q ?? ''));
      return createPage(
        matchingNames.map((name) => ({ name })),
        query,
      );
    },
  },
  {
    method: 'GET',
    path: '/users/:id',
    response: profileSchema,
    handle: ({ params, user, records }) => ({
      ...findRecord([buildMember(user), ...records.members], params.id),
      contact: records.contacts.find((contact) => contact.user.id === params.id) ?? null,
    }),
  },
  ...contactRoutes,
];
