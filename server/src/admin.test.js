import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createTestPost, createTestUser, createTestUsers } from '../test/factories.js';
import { startTestServer } from '../test/testServer.js';

const server = await startTestServer();

const runAdmin = (...args) =>
  promisify(execFile)(process.execPath, [path.join(import.meta.dirname, 'admin.js'), ...args], {
    env: { DATABASE_URL: server.config.databaseUrl },
  });

describe('set-role', () => {
  it('changes the role, ignoring the case of its arguments', async () => {
    const user = await createTestUser(server);

    await runAdmin('set-role', user.email.toUpperCase(), 'Editor');

    expect((await user.api.get('/me')).body.role).toBe('editor');
  });

  it.each([
    [['nobody@example.com', 'editor'], 'no user has the address nobody@example.com'],
    [['nobody@example.com', 'owner'], 'ROLE (owner) must be one of: member, editor, moderator'],
    [[], 'Usage:'],
  ])('exits with status 1 for the arguments %j', async (args, expectedMessage) => {
    await expect(runAdmin('set-role', ...args)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('delete-account', () => {
  it.each([
    ['keep-content', { status: 200, body: { author: { displayName: null } } }],
    ['delete-content', { status: 404 }],
  ])("with %s, answers %j for the account's post", async (contentOption, expectedResponse) => {
    const [author, viewer] = await createTestUsers(server, 2);
    const post = await createTestPost(author);

    await runAdmin('delete-account', author.email.toUpperCase(), contentOption);
    await server.runDueJobs();

    expect(await viewer.api.get(`/posts/${post.id}`)).toMatchObject(expectedResponse);
  });

  it.each([[['nobody@example.com']], [['nobody@example.com', 'everything']]])(
    'prints the usage for the arguments %j',
    async (args) => {
      await expect(runAdmin('delete-account', ...args)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('Usage:'),
      });
    },
  );
});
