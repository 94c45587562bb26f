import { expect, it } from 'vitest';

import { createTestCity, createTestUser } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);
const { id: cityId } = await createTestCity(server);

const WRITES_ALLOWED_WHILE_SUSPENDED = [
  'DELETE /auth/session',
  'PATCH /me',
  'DELETE /me',
  'PATCH /me/notification-settings',
  'POST /notifications/read',
  'PUT /blocks/{userId}',
  'DELETE /blocks/{userId}',
  'DELETE /events/{id}/rsvp',
  'POST /appeals',
];

const isRefused = ({ name, isWrite, isPublic }) =>
  isWrite && !isPublic && !WRITES_ALLOWED_WHILE_SUSPENDED.includes(name);

const callAsSuspendedUser = async (name) =>
  callRoute((await createTestUser(server, { cityId, status: 'suspended' })).api, name);

it.each(getRouteNames(routes.filter(isRefused)))('%s refuses a suspended user', async (name) => {
  const { status, body } = await callAsSuspendedUser(name);

  expect([status, body.status]).toEqual([403, 'suspended']);
});

it.each(getRouteNames(routes.filter((route) => !isRefused(route))))(
  '%s stays open to a suspended user',
  async (name) => {
    const { body } = await callAsSuspendedUser(name);

    expect(body?.error?.code).not.toBe('suspended');
  },
);
