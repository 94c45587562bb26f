import { ROLES } from '@guzhi/contract/users';
import { expect, it } from 'vitest';

import { createTestCity, createTestUser } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);
const { id: cityId } = await createTestCity(server);

const STAFF_ROUTES = {
  'POST /articles': 'editor',
  'PATCH /articles/{id}': 'editor',
  'DELETE /articles/{id}': 'editor',
  'GET /editor/articles': 'editor',
  'POST /editor/preview': 'editor',
  'GET /moderation/queue': 'moderator',
  'GET /moderation/log': 'moderator',
  'GET /moderation/targets/{targetType}/{targetId}': 'moderator',
  'POST /moderation/actions': 'moderator',
};

it.each(getRouteNames(routes))('%s admits only the expected roles', async (name) => {
  const admittedRoles = [];

  for (const role of ROLES) {
    const user = await createTestUser(server, { cityId, role });
    if ((await callRoute(user.api, name)).status !== 403) admittedRoles.push(role);
  }

  expect(admittedRoles).toEqual(name in STAFF_ROUTES ? [STAFF_ROUTES[name]] : ROLES);
});
