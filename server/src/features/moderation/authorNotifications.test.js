import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { createTestUsers } from '../../../test/factories.js';
import {
  applyTestAction,
  createReportFixture,
  createTestModerator,
  createTestReports,
  createTestTarget,
  listTargetNotifications,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

describe('the notification of a hide', () => {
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
});

describe('the notification of a dismissal', () => {
  it("omits the moderator's note", async () => {
    const { author, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author);
    await createTestReports(reporters, target);

    await applyTestAction(moderator, target, 'dismiss', { note: 'Moderator note' });

    const [notification] = await listTargetNotifications(author, target);
    expect(notification).toMatchObject({ type: 'content_restored', text: null });
  });
});
