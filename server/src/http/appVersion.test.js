import { expect, it } from 'vitest';

import { createTestUser } from '../../test/factories.js';
import { startTestServer } from '../../test/testServer.js';

const server = await startTestServer({ env: { MIN_APP_VERSION: '1.9.0' } });

it.each([
  [{ 'X-App-Version': '1.8.12' }, 426],
  [{ 'X-App-Version': '1.9.0' }, 200],
  [{ 'X-App-Version': '1.10.0' }, 200],
  [{}, 200],
])(
  'with MIN_APP_VERSION 1.9.0, answers the headers %j with %i',
  async (headers, expectedStatus) => {
    const user = await createTestUser(server);

    expect((await user.api.get('/me', headers)).status).toBe(expectedStatus);
  },
);
