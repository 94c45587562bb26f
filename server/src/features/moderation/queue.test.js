import { REPORT_TARGET_TYPES } from '@guzhi/contract/reports';
import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser, createTestUsers } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import {
  applyTestAction,
  createReportFixture,
  createTestModerator,
  createTestReports,
  createTestTarget,
  findQueueItem,
  isListed,
} from '../../../test/moderationFactories.js';
import { createTestMembers } from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

describe('GET /moderation/queue', () => {
  it("has one item a target, with its content, reasons and the author's record", async () => {
    const { author, reporters } = await createReportFixture(server);
    await applyTestAction(moderator, await createTestTarget(server, author), 'hide');
    const image = await createTestImage(author);
    const target = await createTestTarget(server, author, 'post', { mediaIds: [image.id] });
    await createTestReports(reporters.slice(0, 1), target, { reason: 'scam', note: 'Test note' });
    await createTestReports(reporters.slice(1), target, { reason: 'spam' });

    const items = await listAllItems(moderator, '/moderation/queue');

    expect(items.filter((item) => item.author.id === author.id)).toMatchObject([
      {
        targetId: target.id,
        content: { text: 'Test post', media: [image] },
        reasons: [
          { reason: 'spam', reportCount: 2 },
          { reason: 'scam', reportCount: 1 },
        ],
        reportNotes: ['Test note'],
        authorRecord: { reportCount: 3, hideCount: 1, suspensionCount: 0 },
      },
    ]);
  });

  it('pages through hidden targets first, then the oldest', async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const [older, newer, hidden] = await Promise.all(
      [1, 2, 3].map(() => createTestTarget(server, author)),
    );
    await createTestReports([viewer], older);
    await createTestReports([viewer], newer);
    await createTestReports(reporters, hidden);
    await createTestReports(reporters.slice(0, 1), older);

    const items = await listAllItems(moderator, '/moderation/queue?limit=1');

    const targetIds = items
      .filter((item) => item.author.id === author.id)
      .map((item) => item.targetId);
    expect(targetIds).toEqual([hidden.id, older.id, newer.id]);
  });

  it("ignores the moderator's blocks", async () => {
    const [author, reporter] = await createTestUsers(server, 2);
    const target = await createTestTarget(server, author);
    await createTestBlock(server, moderator, author);

    await createTestReports([reporter], target);

    expect((await findQueueItem(moderator, target)).content.text).toBe('Test post');
  });
});

describe('POST /moderation/actions', () => {
  it.each(REPORT_TARGET_TYPES)('hides and restores an unreported %s', async (type) => {
    const [author, viewer] = await createTestMembers(server, 2);
    const target = await createTestTarget(server, author, type);

    await applyTestAction(moderator, target, 'hide');
    expect(await isListed(viewer, target)).toBe(false);

    await applyTestAction(moderator, target, 'restore');
    expect(await isListed(viewer, target)).toBe(true);
  });

  it('offers hide and suspend for an unreported target', async () => {
    const target = await createTestTarget(server, await createTestUser(server));

    const { body } = await moderator.api.get(`/moderation/targets/post/${target.id}`);

    expect(body).toMatchObject({ openedAt: null, allowedActions: ['hide', 'suspend'] });
  });

  it.each([
    ['other', 'Test post'],
    ['scam', '换汇'],
  ])('defaults to reason %s for an unreported post with body %s', async (expectedReason, body) => {
    const target = await createTestTarget(server, await createTestUser(server), 'post', { body });

    const { body: item } = await moderator.api.get(`/moderation/targets/post/${target.id}`);

    expect(item.defaultReason).toBe(expectedReason);
  });

  it('logs each action', async () => {
    const { author, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters, target);
    await applyTestAction(moderator, target, 'hide', { note: 'Test note' });

    const { body } = await moderator.api.get('/moderation/log?limit=2');

    expect(body.items).toMatchObject([
      { action: 'hide', moderator: { id: moderator.id }, note: 'Test note', excerpt: 'Test post' },
      { action: 'auto_hide', moderator: null, author: { id: author.id } },
    ]);
  });
});
