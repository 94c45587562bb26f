import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

test('returns empty sections for a city without content', async () => {
  const viewer = await createTestUser(server);

  const { body } = await viewer.api.get(`/cities/${viewer.cityId}/home`);

  expect(body).toEqual({ article: null, posts: [], topPlaces: [], events: [] });
});

test('returns 404 for an unknown city', async () => {
  const viewer = await createTestUser(server);

  expect((await viewer.api.get(`/cities/${randomUUID()}/home`)).status).toBe(404);
});
