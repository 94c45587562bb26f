import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import { createTestImage, getFileStatus } from '../../../test/mediaFactories.js';
import {
  applyTestAction,
  createReportFixture,
  createTestModerator,
  createTestReports,
  createTestTarget,
  findQueueItem,
  isListed,
  sendAppeal,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { reports } from '../../db/tables/moderation.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

const deleteAccount = (user) => requireSuccess(user.api.delete('/me'));

const applyUserAction = (user, action) =>
  applyTestAction(moderator, { type: 'user', id: user.id }, action);

describe('DELETE /me', () => {
  it("keeps the user's remaining post hidden from a member who blocked them", async () => {
    const [author, blocker] = await createTestUsers(server, 2);
    const target = await createTestTarget(server, author);
    await createTestBlock(server, blocker, author);

    await deleteAccount(author);

    expect(await isListed(blocker, target)).toBe(false);
  });

  it("leaves the user without a name in another member's blocked list", async () => {
    const [user, blocker] = await createTestUsers(server, 2);
    await createTestBlock(server, blocker, user);

    await deleteAccount(user);

    expect(await listAllItems(blocker, '/blocks')).toMatchObject([
      { id: user.id, displayName: null },
    ]);
  });

  it("erases the snapshot and note of a report on the user's profile", async () => {
    const [user, reporter] = await createTestUsers(server, 2);
    await createTestReports([reporter], { type: 'user', id: user.id }, { note: 'Test note' });

    await deleteAccount(user);

    expect(await server.db.select().from(reports)).toContainEqual(
      expect.objectContaining({
        targetId: user.id,
        snapshot: null,
        note: null,
        state: 'dismissed',
      }),
    );
  });

  it('deletes a photo that a report holds', async () => {
    const [author, reporter] = await createTestUsers(server, 2);
    const image = await createTestImage(author);
    const target = await createTestTarget(server, author, 'post', { mediaIds: [image.id] });
    await createTestReports([reporter], target);
    await author.api.delete(`/posts/${target.id}`);
    await server.runDueJobs();
    const [{ media }] = (await findQueueItem(moderator, target)).reportedVersions;

    await deleteAccount(author);
    await server.runDueJobs();

    expect(await getFileStatus(server, media[0].url)).toBe(404);
  });

  it("leaves the user's auto-hidden post hidden and in the queue", async () => {
    const { author, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters, target);

    await deleteAccount(author);

    expect(await findQueueItem(moderator, target)).toMatchObject({
      hiddenBy: 'reports',
      author: { displayName: null },
    });
  });

  it("removes the user's appeal from the queue", async () => {
    const user = await createTestUser(server);
    await applyUserAction(user, 'suspend');
    await requireSuccess(sendAppeal(user));

    await deleteAccount(user);

    expect(await findQueueItem(moderator, user)).toBeUndefined();
  });

  it("stops counting the user's reports toward a hide", async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters.slice(0, 1), target);
    await deleteAccount(reporters[0]);

    await createTestReports(reporters.slice(1), target);

    expect(await isListed(viewer, target)).toBe(true);
  });
});

describe('GET /me/export', () => {
  it("has the user's own blocks, reports and appeals", async () => {
    const [user, otherUser] = await createTestUsers(server, 2);
    await createTestReports([user], { type: 'user', id: otherUser.id }, { note: 'Test note' });
    await createTestBlock(server, user, otherUser);
    await createTestBlock(server, otherUser, user);
    await applyUserAction(user, 'suspend');
    await sendAppeal(user);

    expect((await user.api.get('/me/export')).body).toMatchObject({
      blocks: [{ blockedId: otherUser.id }],
      reports: [{ targetId: otherUser.id, note: 'Test note' }],
      moderationDecisions: [{ action: 'suspend', appeal: { text: 'Test appeal' } }],
    });
  });
});
