import { startTestServer } from '@guzhi/server/test/testServer.js';
import { expect, test } from 'vitest';

import { createApiClient } from '../apiClient.js';
import { createDevToolsApp } from './createDevToolsApp.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';

const server = await startTestServer();
const app = createDevToolsApp(server, [PREVIEW_ORIGIN]);

// `app.request` calls the handler directly and opens no connection.
const requestLogin = (origin) =>
  app.request('http://127.0.0.1/logins', {
    method: 'POST',
    headers: { origin },
    body: JSON.stringify({ email: 'member@guzhi.example' }),
  });

test('returns a session that the API accepts', async () => {
  const { token } = await (await requestLogin(PREVIEW_ORIGIN)).json();

  const { body } = await createApiClient(server.baseUrl, token).get('/me');

  expect(body.email).toBe('member@guzhi.example');
});

test("returns 403 when Origin is not the preview's", async () => {
  expect((await requestLogin('http://localhost:9000')).status).toBe(403);
});

test('returns 403 when Host is a domain name', async () => {
  expect((await app.request('http://other.example/mails')).status).toBe(403);
});
