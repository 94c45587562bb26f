import { requireSuccess } from '@guzhi/dev/apiClient.js';

import { createTestEvent } from './eventFactories.js';
import { createTestPost, createTestReply, createTestUser, createTestUsers } from './factories.js';
import { listAllIds, listAllItems } from './lists.js';
import { createTestPlace, createTestReview } from './placeFactories.js';

/** Members of one new empty city: an author, three reporters, and a viewer who reports nothing. */
export const createReportFixture = async (server) => {
  const [author, viewer, ...reporters] = await createTestUsers(server, 5, {
    visibleInPeople: true,
    language: 'en',
  });
  return { author, viewer, reporters };
};

export const createTestModerator = (server) => createTestUser(server, { role: 'moderator' });

// Each resolves to the target's id and the path of a list that shows it.
const TARGET_FACTORIES = {
  post: async (_, author, fields) => ({
    id: (await createTestPost(author, fields)).id,
    listPath: `/posts?cityId=${author.cityId}`,
  }),
  reply: async (server, author) => {
    const post = await createTestPost(await createTestUser(server, { cityId: author.cityId }));
    return { id: (await createTestReply(author, post)).id, listPath: `/posts/${post.id}/replies` };
  },
  review: async (server, author) => {
    const place = await createTestPlace(await createTestUser(server, { cityId: author.cityId }));
    return {
      id: (await createTestReview(author, place)).id,
      listPath: `/places/${place.id}/reviews`,
    };
  },
  place: async (_, author) => ({
    id: (await createTestPlace(author)).id,
    listPath: `/places?cityId=${author.cityId}`,
  }),
  event: async (server, author) => ({
    id: (await createTestEvent(server, author)).id,
    listPath: `/events?cityId=${author.cityId}`,
  }),
  user: async (_, author) => ({ id: author.id, listPath: `/people?cityId=${author.cityId}` }),
};

/** Resolves to `{type, id, listPath}`. `fields` are those of a post. */
export const createTestTarget = async (server, author, type = 'post', fields) => ({
  type,
  ...(await TARGET_FACTORIES[type](server, author, fields)),
});

export const isListed = async (viewer, target) =>
  (await listAllIds(viewer, target.listPath)).includes(target.id);

export const sendReport = (reporter, { type, id }, fields) =>
  reporter.api.post('/reports', { targetType: type, targetId: id, reason: 'spam', ...fields });

export const createTestReports = async (reporters, target, fields) => {
  for (const reporter of reporters) await requireSuccess(sendReport(reporter, target, fields));
};

export const sendAction = (moderator, { type, id }, action, fields) =>
  moderator.api.post('/moderation/actions', { targetType: type, targetId: id, action, ...fields });

export const applyTestAction = (moderator, target, action, fields) =>
  requireSuccess(sendAction(moderator, target, action, fields));

export const findQueueItem = async (moderator, target) =>
  (await listAllItems(moderator, '/moderation/queue')).find((item) => item.targetId === target.id);

export const listTargetNotifications = async (user, target) =>
  (await listAllItems(user, '/notifications')).filter(({ targetId }) => targetId === target.id);

/** Appeals the newest decision about `author`. */
export const sendAppeal = async (author) => {
  const [decision] = await listAllItems(author, '/me/decisions');
  return author.api.post('/appeals', { decisionId: decision.id, text: 'Test appeal' });
};
