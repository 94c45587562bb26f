import { describe, expect, it } from 'vitest';

import { createTestUsers } from '../../../test/factories.js';
import {
  applyTestAction,
  createTestReports,
  createTestTarget,
  sendAction,
} from '../../../test/moderationFactories.js';
import { sendOverlappingRequests } from '../../../test/overlappingRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { SECOND_MS } from '../../time.js';
import { lockUser } from '../users/userQueries.js';

const server = await startTestServer();
const [moderator, otherModerator] = await createTestUsers(server, 2, { role: 'moderator' });

const createReportedPost = async () => {
  const [author, reporter] = await createTestUsers(server, 2);
  const target = await createTestTarget(server, author);
  await createTestReports([reporter], target);
  return { author, reporter, target };
};

describe('an action with a version', () => {
  it.each([
    [409, 0],
    [204, 1],
  ])(
    "returns %i for version %i after another moderator's dismissal",
    async (expectedStatus, version) => {
      const { target } = await createReportedPost();
      await applyTestAction(otherModerator, target, 'dismiss', { version: 0 });

      expect((await sendAction(moderator, target, 'hide', { version })).status).toBe(
        expectedStatus,
      );
    },
  );
});

describe('an action without a version', () => {
  it.each([
    ['hide', 'hide'],
    ['hide', 'dismiss'],
    ['hide', 'suspend'],
    ['hide', 'restore'],
    ['dismiss', 'hide'],
  ])('applies only the first of an overlapping %s and %s', async (firstAction, secondAction) => {
    const { author, target } = await createReportedPost();

    const responses = await sendOverlappingRequests(server, (db) => lockUser(db, author.id), [
      () => sendAction(otherModerator, target, firstAction),
      () => sendAction(moderator, target, secondAction),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([204, 409]);
  });

  it.each([
    [204, 'restore', 'hide'],
    [204, 'suspend', 'hide'],
    [204, 'unsuspend', 'suspend'],
    [204, 'hide', 'suspend'],
    [409, 'hide', 'hide'],
    [409, 'dismiss', 'hide'],
    [409, 'hide', 'dismiss'],
    [409, 'suspend', 'dismiss'],
  ])(
    "returns %i for %s immediately after another moderator's %s",
    async (expectedStatus, action, earlierAction) => {
      const { target } = await createReportedPost();
      await applyTestAction(otherModerator, target, earlierAction);

      expect((await sendAction(moderator, target, action)).status).toBe(expectedStatus);
    },
  );

  it("hides immediately after the same moderator's dismissal", async () => {
    const { target } = await createReportedPost();
    await applyTestAction(moderator, target, 'dismiss');

    expect((await sendAction(moderator, target, 'hide')).status).toBe(204);
  });

  it("hides 10 seconds after another moderator's dismissal", async () => {
    const { target } = await createReportedPost();
    await applyTestAction(otherModerator, target, 'dismiss');
    server.clock.advanceTime(10 * SECOND_MS);

    expect((await sendAction(moderator, target, 'hide')).status).toBe(204);
  });

  it("hides a target that was reported again after another moderator's dismissal", async () => {
    const { reporter, target } = await createReportedPost();
    await applyTestAction(otherModerator, target, 'dismiss');
    await createTestReports([reporter], target);

    expect((await sendAction(moderator, target, 'hide')).status).toBe(204);
  });
});
