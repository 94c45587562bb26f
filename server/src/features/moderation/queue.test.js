import { REPORT_TARGET_TYPES } from '@guzhi/contract/reports';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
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
  listTargetNotifications,
  sendAction,
} from '../../../test/moderationFactories.js';
import { createTestMembers } from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../time.js';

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
    ['dismiss', 'hide', undefined],
    ['hide', 'hide', undefined],
    ['hide', 'suspend', undefined],
    ['dismiss', 'hide', 0],
    ['hide', 'suspend', 0],
  ])(
    'accepts one of a simultaneous %s and %s with version %s',
    async (action, otherAction, version) => {
      const [author, reporter] = await createTestUsers(server, 2);
      const otherModerator = await createTestModerator(server);
      const target = await createTestTarget(server, author);
      await createTestReports([reporter], target);

      const responses = await Promise.all([
        sendAction(moderator, target, action, { version }),
        sendAction(otherModerator, target, otherAction, { version }),
      ]);

      expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    },
  );

  it("accepts a later reversal of another moderator's dismissal", async () => {
    const [author, reporter] = await createTestUsers(server, 2);
    const target = await createTestTarget(server, author);
    await createTestReports([reporter], target);
    await applyTestAction(await createTestModerator(server), target, 'dismiss');
    server.clock.advanceTime(MINUTE_MS);

    expect((await sendAction(moderator, target, 'hide')).status).toBe(204);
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

describe('the notice of a hide', () => {
  const hideReportedPost = async () => {
    const [author, reporter] = await createTestUsers(server, 2, { language: 'en' });
    const target = await createTestTarget(server, author);
    await createTestReports([reporter], target, { reason: 'scam', note: 'Reporter note' });
    await applyTestAction(moderator, target, 'hide', { note: 'Moderator note' });
    return { author, reporter, target };
  };

  it('gives the reason and the note in the inbox', async () => {
    const { author, target } = await hideReportedPost();

    expect(await listTargetNotifications(author, target)).toMatchObject([
      { type: 'content_hidden', reason: 'scam', text: 'Moderator note', actor: null },
    ]);
  });

  it('gives the reason and the note by mail', async () => {
    const { author } = await hideReportedPost();

    await server.runDueJobs();

    const mail = server.mails.find(({ to }) => to.includes(author.email));
    expect(mail.text).toContain('Reason: Scam or fraud\n\nModerator note');
  });

  it.each(['/notifications', '/me/decisions', '/me/export'])(
    'names no reporter in %s',
    async (path) => {
      const { author, reporter } = await hideReportedPost();

      const responseText = JSON.stringify(await requireSuccess(author.api.get(path)));

      expect(responseText).toContain('Moderator note');
      expect(responseText).not.toMatch(new RegExp(`${reporter.id}|Reporter note`));
    },
  );

  it('omits the note of a dismissal', async () => {
    const { author, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters, target);

    await applyTestAction(moderator, target, 'dismiss', { note: 'Moderator note' });

    const [notification] = await listTargetNotifications(author, target);
    expect(notification).toMatchObject({ type: 'content_restored', text: null });
  });
});
