import { MAX_JSON_BYTES } from '@guzhi/contract/limits';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestUser } from '../test/factories.js';
import { startTestServer } from '../test/testServer.js';
import { createLogger } from './adapters/logger.js';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({ adapters: { logger } });

describe('HTTP conventions', () => {
  it('returns 200 from /health', async () => {
    expect((await server.anonymousApi.get('/health')).status).toBe(200);
  });

  it('returns the error format for an unknown route', async () => {
    const { status, body } = await server.anonymousApi.get('/unknown');

    expect([status, body.error.code]).toEqual([404, 'not_found']);
  });

  it.each([undefined, '{', '[]', 'null'])('returns 400 for the request body %j', async (body) => {
    const response = await fetch(`${server.baseUrl}/auth/code`, { method: 'POST', body });

    expect(response.status).toBe(400);
  });

  it('returns 413 for a JSON body over the limit', async () => {
    const email = 'a'.repeat(MAX_JSON_BYTES);

    expect((await server.anonymousApi.post('/auth/code', { email })).status).toBe(413);
  });

  it('generates /openapi.json from the contract schemas', async () => {
    const { body } = await server.anonymousApi.get('/openapi.json');

    const { requestBody, responses } = body.paths['/posts'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['cityId', 'body']);
    expect(responses[201].content['application/json'].schema.$ref).toMatch(/\/Post$/);
  });

  it('names the content type of every 200 and 201 response in /openapi.json', async () => {
    const { body } = await server.anonymousApi.get('/openapi.json');

    const operationsWithoutContent = Object.values(body.paths)
      .flatMap((operationsByMethod) => Object.values(operationsByMethod))
      .filter(({ responses }) => !responses[204] && !(responses[200] ?? responses[201]).content);
    expect(operationsWithoutContent.map(({ summary }) => summary)).toEqual([]);
  });
});

describe('logs', () => {
  it('records the request id, route pattern and user id', async () => {
    const viewer = await createTestUser(server);

    await viewer.api.get(`/cities/${viewer.cityId}/home`);

    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      requestId: expect.any(String),
      route: '/cities/:id/home',
      userId: viewer.id,
    });
  });

  it('omits bodies, query strings and tokens', async () => {
    const viewer = await createTestUser(server);

    await viewer.api.get(`/tags?cityId=${viewer.cityId}&q=private`);
    await server.anonymousApi.post('/auth/code', { email: 'private@example.com' });

    expect(logLines.join()).not.toMatch(new RegExp(`private|${viewer.token}`));
  });

  it('omits the parameters of a failed query', async () => {
    const error = await server.db.execute(sql`select ${'private\ntext'}::int`).catch((e) => e);

    logger.error({ error });

    expect(JSON.parse(logLines.at(-1)).error.code).toBe('22P02');
    expect(logLines.at(-1)).not.toContain('private');
  });
});
