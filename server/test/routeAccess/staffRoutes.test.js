import { ROLES } from '@guzhi/contract/users';
import { expect, it } from 'vitest';

import { createTestCity, createTestUser } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const sessionRoutes = (await listDocumentedRoutes(server)).filter((route) => !route.isPublic);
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

it.each(getRouteNames(sessionRoutes))('%s admits only the expected roles', async (name) => {
  // Each route gets new users, because some routes end the session.
  const users = await Promise.all(ROLES.map((role) => createTestUser(server, { cityId, role })));

  const responses = await Promise.all(users.map((user) => callRoute(user.api, name)));

  const admittedRoles = ROLES.filter((_, index) => responses[index].status !== 403);
  expect(admittedRoles).toEqual(name in STAFF_ROUTES ? [STAFF_ROUTES[name]] : ROLES);
});
