import { LEGAL_PAGES } from '@guzhi/contract/legal';
import { expect, it } from 'vitest';

import { startTestServer } from '../testServer.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/code',
  'POST /auth/email',
  'POST /auth/apple',
  'POST /auth/google',
  'GET /media/{key}',
  'GET /unsubscribe',
  'POST /unsubscribe',
  'GET /share/{type}/{id}',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  ...LEGAL_PAGES.map((page) => `GET /legal/${page}`),
];

it.each(getRouteNames(routes))('%s returns 401 without a session unless public', async (name) => {
  const { status } = await callRoute(server.anonymousApi, name);

  expect(status === 401).toBe(!PUBLIC_ROUTES.includes(name));
});
