import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { createFakeTransport } from '@guzhi/dev/fakeServer/createFakeTransport';

import client, { configureClient, subscribeToApiErrors } from './client';

const errorListener = jest.fn();
subscribeToApiErrors(errorListener);

let server;

beforeEach(() => {
  server = createFakeServer();
  configureClient({ transport: server.transport, token: server.token });
  errorListener.mockClear();
});

const setResponse = (response) =>
  configureClient({ transport: createFakeTransport(() => ({ headers: {}, ...response })) });

test('sends the token, the app version and the language', async () => {
  await client.get('/me');

  expect(server.requests[0].headers).toMatchObject({
    authorization: `Bearer ${server.token}`,
    'x-app-version': '1.0.0',
    'accept-language': 'en',
  });
});

test('sends no Authorization header once the token is null', async () => {
  configureClient({ transport: server.transport, token: null });

  await client.post('/auth/code', { email: 'member@example.com' });

  expect(server.requests[0].headers).not.toHaveProperty('authorization');
});

test('gives the transport a timeout of 15 s', async () => {
  const axiosAdapter = jest.fn(server.transport.axiosAdapter);
  configureClient({ transport: { ...server.transport, axiosAdapter }, token: server.token });

  await client.get('/me');

  expect(axiosAdapter.mock.calls[0][0].timeout).toBe(15_000);
});

test.each(['timeout', 'network_error'])('rejects with code %s without a response', async (code) => {
  server.failNext('GET /me', code);

  await expect(client.get('/me')).rejects.toMatchObject({ code, status: undefined });
});

test('rejects with code cancelled when the signal is aborted', async () => {
  const abortController = new AbortController();
  abortController.abort();

  const request = client.get('/me', { signal: abortController.signal });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test('rejects with the field errors of a 400', async () => {
  await expect(client.patch('/me', { displayName: 'a'.repeat(31) })).rejects.toMatchObject({
    code: 'invalid_input',
    status: 400,
    fields: { displayName: { code: 'too_long', limit: 30 } },
  });
});

test('rejects with the Retry-After seconds of a 429', async () => {
  server.failNext('GET /me', 'rate_limited');

  await expect(client.get('/me')).rejects.toMatchObject({ retryAfterSec: 30 });
});

test('rejects with the keys beside error as details', async () => {
  setResponse({ status: 409, data: { error: { code: 'possible_duplicate' }, candidates: [] } });

  await expect(client.post('/places')).rejects.toMatchObject({ details: { candidates: [] } });
});

test("rejects with code service_unavailable for a proxy's HTML error page", async () => {
  setResponse({ status: 502, data: '<h1>Bad Gateway</h1>' });

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('keeps the token and the request body out of the error', async () => {
  server.failNext('PATCH /me', 'internal_error');

  const error = await client.patch('/me', { school: 'Private School' }).catch((cause) => cause);

  const errorText = JSON.stringify(Object.getOwnPropertyDescriptors(error));
  expect(errorText).not.toMatch(new RegExp(`${server.token}|Private School`));
});

test('reports a 401 for the current token to the listeners', async () => {
  server.expireSessions();

  await client.get('/me').catch(() => {});

  expect(errorListener).toHaveBeenCalledWith(expect.objectContaining({ code: 'unauthenticated' }));
});

test('does not report a 401 for a token that was replaced during the request', async () => {
  server.expireSessions();
  const request = client.get('/me');
  configureClient({ transport: server.transport, token: server.token });

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(errorListener).not.toHaveBeenCalled();
});
