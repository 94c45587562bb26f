import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { listAllItems } from '../../../test/lists.js';
import {
  applyTestAction,
  createTestModerator,
  createTestTarget,
  findQueueItem,
  isListed,
  listTargetNotifications,
  sendAction,
  sendAppeal,
} from '../../../test/moderationFactories.js';
import { createTestMembers } from '../../../test/peopleFactories.js';
import { createTestReview } from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

const CONTENT_TYPES = ['post', 'reply', 'review', 'event', 'place'];

const createPostFixture = async () => {
  const [author, viewer] = await createTestMembers(server, 2);
  const target = await createTestTarget(server, author);
  return { author, viewer, target, profile: await createTestTarget(server, author, 'user') };
};

const sendPost = (author) =>
  author.api.post('/posts', { cityId: author.cityId, body: 'Test post' });

describe('suspend', () => {
  it("refuses the author's next write until it is reversed", async () => {
    const { author, target } = await createPostFixture();

    await applyTestAction(moderator, target, 'suspend');
    expect(await sendPost(author)).toMatchObject({ status: 403, body: { status: 'suspended' } });

    await applyTestAction(moderator, target, 'unsuspend');
    expect((await sendPost(author)).status).toBe(201);
  });

  it("ends a moderator's access to the queue", async () => {
    const otherModerator = await createTestModerator(server);

    await applyTestAction(moderator, { type: 'user', id: otherModerator.id }, 'suspend');

    expect((await otherModerator.api.get('/moderation/queue')).status).toBe(403);
  });

  it('gives the author its reason', async () => {
    const { author, target } = await createPostFixture();

    await applyTestAction(moderator, target, 'suspend', {
      reason: 'harassment',
      note: 'Test note',
    });

    expect((await author.api.get('/me/suspension')).body).toMatchObject({
      reason: 'harassment',
      note: 'Test note',
      canAppeal: true,
    });
    expect(await listTargetNotifications(author, target)).toMatchObject([
      { type: 'account_suspended', reason: 'harassment' },
    ]);
  });

  it("defaults to the reason of the target's hide", async () => {
    const { author, target } = await createPostFixture();
    await applyTestAction(moderator, target, 'hide', { reason: 'harassment' });

    await applyTestAction(moderator, target, 'suspend');

    expect((await author.api.get('/me/suspension')).body.reason).toBe('harassment');
  });

  it('takes the author out of People and leaves their content', async () => {
    const { viewer, target, profile } = await createPostFixture();

    await applyTestAction(moderator, profile, 'suspend');

    expect(await isListed(viewer, profile)).toBe(false);
    expect(await isListed(viewer, target)).toBe(true);
  });

  it('hides the target with hideScope target', async () => {
    const { viewer, target } = await createPostFixture();

    await applyTestAction(moderator, target, 'suspend', { hideScope: 'target' });

    expect(await isListed(viewer, target)).toBe(false);
  });

  it.each(CONTENT_TYPES)(
    'hides a %s with hideScope all, until an unsuspend restores it',
    async (type) => {
      const { author, viewer, profile } = await createPostFixture();
      const target = await createTestTarget(server, author, type);

      await applyTestAction(moderator, profile, 'suspend', { hideScope: 'all' });
      expect(await isListed(viewer, target)).toBe(false);

      await applyTestAction(moderator, profile, 'unsuspend', { shouldRestoreContent: true });
      expect(await isListed(viewer, target)).toBe(true);
    },
  );

  it('leaves a place that another member has reviewed, with hideScope all', async () => {
    const { author, viewer, profile } = await createPostFixture();
    const place = await createTestTarget(server, author, 'place');
    await createTestReview(viewer, place);

    await applyTestAction(moderator, profile, 'suspend', { hideScope: 'all' });

    expect(await isListed(viewer, place)).toBe(true);
  });

  it('does not restore separately hidden content on unsuspend', async () => {
    const { viewer, target, profile } = await createPostFixture();
    await applyTestAction(moderator, target, 'hide');
    await applyTestAction(moderator, profile, 'suspend', { hideScope: 'all' });

    await applyTestAction(moderator, profile, 'unsuspend', { shouldRestoreContent: true });

    expect(await isListed(viewer, target)).toBe(false);
  });

  it.each(['user', 'post'])("returns 403 for the moderator's own %s", async (type) => {
    const target = await createTestTarget(server, moderator, type);

    expect((await sendAction(moderator, target, 'suspend')).status).toBe(403);
  });
});

describe.each([
  ['hide', 'target', 'restore'],
  ['suspend', 'profile', 'unsuspend'],
])('an appeal of %s', (action, queuedTargetName, reversal) => {
  const createAppealFixture = async () => {
    const fixture = await createPostFixture();
    await applyTestAction(moderator, fixture.target, action);
    await requireSuccess(sendAppeal(fixture.author));
    return { author: fixture.author, queuedTarget: fixture[queuedTargetName] };
  };

  it('enters the queue', async () => {
    const { queuedTarget } = await createAppealFixture();

    expect((await findQueueItem(moderator, queuedTarget)).appeals).toMatchObject([
      { action, text: 'Test appeal' },
    ]);
  });

  it(`is accepted by ${reversal}`, async () => {
    const { author, queuedTarget } = await createAppealFixture();

    await applyTestAction(moderator, queuedTarget, reversal);

    expect(await findQueueItem(moderator, queuedTarget)).toBeUndefined();
    expect(await listAllItems(author, '/me/decisions')).toMatchObject([
      { isActive: false, appealState: 'accepted' },
    ]);
  });

  it('is closed by reject_appeal, and the decision stays active', async () => {
    const { author, queuedTarget } = await createAppealFixture();

    await applyTestAction(moderator, queuedTarget, 'reject_appeal');

    expect(await findQueueItem(moderator, queuedTarget)).toBeUndefined();
    expect(await listAllItems(author, '/me/decisions')).toMatchObject([
      { isActive: true, appealState: 'rejected' },
    ]);
  });

  it('cannot be repeated after a rejection', async () => {
    const { author, queuedTarget } = await createAppealFixture();
    await applyTestAction(moderator, queuedTarget, 'reject_appeal');

    expect((await sendAppeal(author)).body.error.code).toBe('already_appealed');
  });
});

describe('POST /appeals', () => {
  it('accepts one of two simultaneous appeals', async () => {
    const { author, target } = await createPostFixture();
    await applyTestAction(moderator, target, 'hide');

    const responses = await Promise.all([sendAppeal(author), sendAppeal(author)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('returns 409 for a reversed decision', async () => {
    const { author, target } = await createPostFixture();
    await applyTestAction(moderator, target, 'hide');
    await applyTestAction(moderator, target, 'restore');

    expect((await sendAppeal(author)).body.error.code).toBe('already_resolved');
  });
});
