import { REPORT_TARGET_TYPES } from '@guzhi/contract/reports';
import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { createEventFixture, getTestEvent } from '../../../test/eventFactories.js';
import {
  createTestBlock,
  createTestPost,
  createTestReply,
  createTestUser,
  createTestUsers,
} from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import {
  applyTestAction,
  createReportFixture,
  createTestModerator,
  createTestReports,
  createTestTarget,
  findQueueItem,
  isListed,
  listTargetNotifications,
  sendReport,
} from '../../../test/moderationFactories.js';
import { createTestPlace, createTestReview, readPlace } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

const createPostFixture = async () => {
  const fixture = await createReportFixture(server);
  const target = await createTestTarget(server, fixture.author);
  return { ...fixture, target, path: `/posts/${target.id}` };
};

describe.each(REPORT_TARGET_TYPES)('reports of a %s', (type) => {
  it('hide the target at the third reporter', async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author, type);

    await createTestReports(reporters.slice(0, 2), target);
    expect(await isListed(viewer, target)).toBe(true);

    await createTestReports(reporters.slice(2), target);
    expect(await isListed(viewer, target)).toBe(false);
  });

  it('are reversed by a dismissal', async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const target = await createTestTarget(server, author, type);
    await createTestReports(reporters, target);

    await applyTestAction(moderator, target, 'dismiss');

    expect(await isListed(viewer, target)).toBe(true);
  });

  it('return 400 to its author', async () => {
    const author = await createTestUser(server);
    const target = await createTestTarget(server, author, type);

    expect((await sendReport(author, target)).status).toBe(400);
  });
});

describe('POST /reports', () => {
  it('keeps one open report for simultaneous repeats', async () => {
    const { viewer, target } = await createPostFixture();

    const responses = await Promise.all([1, 2, 3].map(() => sendReport(viewer, target)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await findQueueItem(moderator, target)).reasons).toEqual([
      { reason: 'spam', reportCount: 1 },
    ]);
  });

  it('returns the same body for a repeat of the report that hid the target', async () => {
    const { viewer, reporters, target } = await createPostFixture();
    await createTestReports(reporters.slice(0, 2), target);
    const report = await requireSuccess(sendReport(viewer, target));

    expect(report.isTargetHidden).toBe(true);
    expect((await sendReport(viewer, target)).body).toEqual(report);
  });

  it('hides and notifies once for 12 simultaneous reporters', async () => {
    const { target } = await createPostFixture();
    const reporters = await createTestUsers(server, 12);

    await Promise.all(reporters.map((reporter) => sendReport(reporter, target)));

    const logEntries = await listAllItems(moderator, '/moderation/log');
    expect(logEntries.filter(({ targetId }) => targetId === target.id)).toMatchObject([
      { action: 'auto_hide' },
    ]);
    expect(await listTargetNotifications(moderator, target)).toMatchObject([
      { type: 'content_auto_hidden' },
    ]);
  });

  it('does not deadlock with edits, replies and blocks in the same thread', async () => {
    const { author, viewer, reporters, target, path } = await createPostFixture();
    const reply = { ...(await createTestReply(viewer, target)), type: 'reply' };

    const responses = await Promise.all(
      reporters.flatMap((reporter) => [
        sendReport(reporter, reply),
        sendReport(reporter, target),
        author.api.patch(path, { body: '换汇', tags: ['a', 'b'] }),
        viewer.api.patch(`/replies/${reply.id}`, { body: '代写' }),
        reporter.api.post(`${path}/replies`, { body: '刷单' }),
        viewer.api.put(`/blocks/${author.id}`),
      ]),
    );

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('returns 404 for content that the reporter cannot see', async () => {
    const { viewer, target } = await createPostFixture();
    await applyTestAction(moderator, target, 'hide');

    expect((await sendReport(viewer, target)).status).toBe(404);
  });

  it('returns 404 for a reply to a hidden post', async () => {
    const { author, viewer, target } = await createPostFixture();
    const reply = await createTestReply(author, target);
    await applyTestAction(moderator, target, 'hide');

    expect((await sendReport(viewer, { type: 'reply', id: reply.id })).status).toBe(404);
  });

  it('returns 201 for a user who has blocked the reporter', async () => {
    const [blocker, reporter] = await createTestUsers(server, 2);
    await createTestBlock(server, blocker, reporter);

    expect((await sendReport(reporter, { type: 'user', id: blocker.id })).status).toBe(201);
  });
});

describe('an auto-hidden target', () => {
  it('stays hidden, and readable to its author, after an edit', async () => {
    const { author, reporters, target, path } = await createPostFixture();
    await createTestReports(reporters, target);

    const { body } = await author.api.patch(path, { body: 'Edited' });

    expect(body).toMatchObject({ body: 'Edited', status: 'hidden' });
  });

  it('leaves search', async () => {
    const { viewer, reporters, target } = await createPostFixture();
    const searchPath = `/search?cityId=${viewer.cityId}&q=test&type=post`;
    expect((await viewer.api.get(searchPath)).body.items).toHaveLength(1);

    await createTestReports(reporters, target);

    expect((await viewer.api.get(searchPath)).body.items).toEqual([]);
  });

  it('has no preview card', async () => {
    const { viewer, reporters, target } = await createPostFixture();
    await createTestReports(reporters, target);

    const post = await createTestPost(viewer, { body: `guzhi://share/post/${target.id}` });

    expect(post.linkPreviews).toMatchObject([{ isAvailable: false }]);
  });

  it('is not suspended when it is a user', async () => {
    const { author, reporters } = await createReportFixture(server);

    await createTestReports(reporters, { type: 'user', id: author.id });

    expect((await author.api.get('/me')).body.status).toBe('active');
  });

  it('stays open to the host and attendees, and refuses sign-ups, when it is an event', async () => {
    const { event, path, host, viewer, attendees } = await createEventFixture(server, {
      attendeeCount: 3,
    });

    await createTestReports(attendees, { type: 'event', id: event.id });

    expect((await getTestEvent(host, event)).isHidden).toBe(true);
    expect((await getTestEvent(attendees[0], event)).isHidden).toBe(true);
    expect((await viewer.api.put(`${path}/rsvp`)).status).toBe(404);
  });

  it('stays out of the rating when it is a review that is deleted and rewritten', async () => {
    const { author, viewer, reporters } = await createReportFixture(server);
    const place = await createTestPlace(viewer);
    const review = await createTestReview(author, place);
    await createTestReports(reporters, { type: 'review', id: review.id });

    await requireSuccess(author.api.delete(`/places/${place.id}/reviews/me`));

    expect((await createTestReview(author, place)).status).toBe('hidden');
    expect((await readPlace(viewer, place)).ratingCount).toBe(0);
  });

  it('is not restored by a dismissal once its author has deleted it', async () => {
    const { author, reporters, target, path } = await createPostFixture();
    await createTestReports(reporters, target);
    await author.api.delete(path);

    await applyTestAction(moderator, target, 'dismiss');

    expect((await author.api.get(path)).status).toBe(404);
  });
});

describe('after a dismissal', () => {
  const createDismissedFixture = async () => {
    const fixture = await createPostFixture();
    await createTestReports(fixture.reporters, fixture.target);
    await applyTestAction(moderator, fixture.target, 'dismiss');
    return fixture;
  };

  it('the same three reporters do not hide the target', async () => {
    const { viewer, reporters, target } = await createDismissedFixture();

    await createTestReports(reporters, target);

    expect(await isListed(viewer, target)).toBe(true);
  });

  it('three new reporters hide the target', async () => {
    const { viewer, target } = await createDismissedFixture();

    await createTestReports(await createTestUsers(server, 3), target);

    expect(await isListed(viewer, target)).toBe(false);
  });

  it('the same three reporters hide an edited target', async () => {
    const { author, viewer, reporters, target, path } = await createDismissedFixture();
    await createTestReports(reporters, target);
    await author.api.patch(path, { body: 'Edited' });
    expect(await isListed(viewer, target)).toBe(true);

    await createTestReports(reporters, target);

    expect(await isListed(viewer, target)).toBe(false);
  });

  it('an edit from before the dismissal does not count', async () => {
    const { author, viewer, reporters, target, path } = await createPostFixture();
    await createTestReports(reporters, target);
    await author.api.patch(path, { body: 'Edited' });
    await applyTestAction(moderator, target, 'dismiss');

    await createTestReports(reporters, target);

    expect(await isListed(viewer, target)).toBe(true);
  });
});
