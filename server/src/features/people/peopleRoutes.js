import { createPageSchema, idParamsSchema } from '@guzhi/contract/common';
import {
  cellListSchema,
  memberSchema,
  peopleFilterSchema,
  peopleQuerySchema,
  profileSchema,
  schoolSchema,
  schoolSearchSchema,
} from '@guzhi/contract/people';

import { getProfile, listCells, listMembers, listSchools } from './peopleViews.js';

export const peopleRoutes = [
  {
    method: 'get',
    path: '/people',
    summary: 'List the members of a city who opted in, newest account first',
    query: peopleQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (context, { viewer, query }) => listMembers(context, viewer, query),
  },
  {
    method: 'get',
    path: '/people/cells',
    summary: 'Count the listed members of a city in each grid cell',
    query: peopleFilterSchema,
    response: cellListSchema,
    handle: (context, { viewer, query }) => listCells(context, viewer, query),
  },
  {
    method: 'get',
    path: '/people/schools',
    summary: "Suggest the schools of a city's listed members, most common first",
    query: schoolSearchSchema,
    response: createPageSchema(schoolSchema),
    handle: (context, { viewer, query }) => listSchools(context, viewer, query),
  },
  {
    method: 'get',
    path: '/users/:id',
    summary: 'Read a profile',
    params: idParamsSchema,
    response: profileSchema,
    handle: (context, { viewer, params }) => getProfile(context, viewer, params.id),
  },
];
