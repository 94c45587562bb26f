import { describe, expect, it } from 'vitest';

import { createTestBlock } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { createCommunity } from './community.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);

/** The writes that reach another member or their content. */
const WRITES = {
  'POST /posts/{id}/replies': ({ post }) => ({ params: post, body: { body: 'a' } }),
  'PATCH /posts/{id}': ({ post }) => ({ params: post }),
  'DELETE /posts/{id}': ({ post }) => ({ params: post }),
  'PATCH /replies/{id}': ({ reply }) => ({ params: reply, body: { body: 'a' } }),
  'DELETE /replies/{id}': ({ reply }) => ({ params: reply }),
  'PATCH /events/{id}': ({ event }) => ({ params: event }),
  'PUT /events/{id}/rsvp': ({ event }) => ({ params: event }),
  'DELETE /events/{id}/rsvp': ({ event }) => ({ params: event }),
  'POST /events/{id}/cancel': ({ event }) => ({ params: event }),
  'POST /events/{id}/announcements': ({ event }) => ({ params: event, body: { text: 'a' } }),
  'DELETE /events/{id}/attendees/{userId}': ({ event }) => ({ params: event }),
  'PUT /me/saved/{type}/{id}': ({ event }) => ({ params: { type: 'event', id: event.id } }),
  'POST /contacts': ({ author }) => ({
    body: { recipientId: author.id, note: 'a', wechatId: 'viewer_1' },
  }),
  'POST /contacts/{id}/accept': ({ contact }) => ({
    params: contact,
    body: { wechatId: 'viewer_1' },
  }),
  'POST /contacts/{id}/decline': ({ contact }) => ({ params: contact }),
  'DELETE /contacts/{id}': ({ contact }) => ({ params: contact }),
  'POST /reports': ({ post }) => ({
    body: { targetType: 'post', targetId: post.id, reason: 'spam' },
  }),
};

/** These reach the caller's own rows or a place, or are guarded by a staff role. */
const WRITES_THAT_IGNORE_BLOCKS = [
  'DELETE /auth/session',
  'PATCH /me',
  'DELETE /me',
  'PUT /me/location',
  'PATCH /me/notification-settings',
  'DELETE /me/saved/{type}/{id}',
  'POST /notifications/read',
  'POST /geocode',
  'POST /media',
  'POST /media/{id}/copy',
  'POST /posts',
  'POST /places',
  'PATCH /places/{id}',
  'PUT /places/{id}/reviews/me',
  'DELETE /places/{id}/reviews/me',
  'POST /events',
  'PUT /blocks/{userId}',
  'DELETE /blocks/{userId}',
  'POST /appeals',
  'POST /moderation/actions',
  'POST /articles',
  'PATCH /articles/{id}',
  'DELETE /articles/{id}',
  'POST /editor/preview',
];

it('classifies every write route', () => {
  expect([...Object.keys(WRITES), ...WRITES_THAT_IGNORE_BLOCKS].sort()).toEqual(
    getRouteNames(routes.filter(({ isWrite, isPublic }) => isWrite && !isPublic)),
  );
});

describe.each([
  ['viewer', 'author'],
  ['author', 'viewer'],
])('when the %s blocks the %s', async (blocker, blockedUser) => {
  const community = await createCommunity(server);
  await createTestBlock(server, community[blocker], community[blockedUser]);

  it.each(Object.entries(WRITES))('%s returns 404', async (name, buildRequest) => {
    const { status } = await callRoute(community.viewer.api, name, buildRequest(community));

    expect(status).toBe(404);
  });
});
