import { expect, it } from 'vitest';

import { createTestPost } from '../factories.js';
import { listAllIds } from '../lists.js';
import { createTestImage } from '../mediaFactories.js';
import { applyTestAction, createTestModerator } from '../moderationFactories.js';
import { createTestContactRequest } from '../peopleFactories.js';
import { startTestServer } from '../testServer.js';
import { createCommunity } from './community.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);

const { cityId, viewer, author, otherAuthor, post, reply, place, event } =
  await createCommunity(server);
const upload = await createTestImage(author);
const contact = await createTestContactRequest(otherAuthor, author);
const hiddenPost = { type: 'post', ...(await createTestPost(author)) };
await applyTestAction(await createTestModerator(server), hiddenPost, 'hide');
const [decisionId] = await listAllIds(author, '/me/decisions');

/** Each request names a resource of `author`, and has the status that `viewer` must get. */
const OWNED_WRITES = {
  'PATCH /me': [400, { body: { avatarId: upload.id } }],
  'POST /media/{id}/copy': [400, { params: upload }],
  'POST /posts': [400, { body: { cityId, body: 'a', mediaIds: [upload.id] } }],
  'PATCH /posts/{id}': [403, { params: post, body: { body: 'a' } }],
  'DELETE /posts/{id}': [403, { params: post }],
  'PATCH /replies/{id}': [403, { params: reply, body: { body: 'a' } }],
  'DELETE /replies/{id}': [403, { params: reply }],
  'PATCH /places/{id}': [403, { params: place, body: { nameEn: 'a' } }],
  'PATCH /events/{id}': [403, { params: event, body: { title: 'a' } }],
  'POST /events/{id}/cancel': [403, { params: event }],
  'POST /events/{id}/announcements': [403, { params: event, body: { text: 'a' } }],
  'DELETE /events/{id}/attendees/{userId}': [403, { params: { ...event, userId: viewer.id } }],
  'POST /contacts/{id}/accept': [404, { params: contact, body: { wechatId: 'viewer_1' } }],
  'POST /contacts/{id}/decline': [404, { params: contact }],
  'DELETE /contacts/{id}': [404, { params: contact }],
  'POST /appeals': [404, { body: { decisionId, text: 'a' } }],
};

/** These create something, change only the caller's own rows, or are guarded by a staff role. */
const UNOWNED_WRITES = [
  'DELETE /auth/session',
  'DELETE /me',
  'PUT /me/location',
  'PATCH /me/notification-settings',
  'PUT /me/saved/{type}/{id}',
  'DELETE /me/saved/{type}/{id}',
  'POST /notifications/read',
  'POST /geocode',
  'POST /media',
  'POST /posts/{id}/replies',
  'POST /places',
  'PUT /places/{id}/reviews/me',
  'DELETE /places/{id}/reviews/me',
  'POST /events',
  'PUT /events/{id}/rsvp',
  'DELETE /events/{id}/rsvp',
  'POST /contacts',
  'PUT /blocks/{userId}',
  'DELETE /blocks/{userId}',
  'POST /reports',
  'POST /moderation/actions',
  'POST /articles',
  'PATCH /articles/{id}',
  'DELETE /articles/{id}',
  'POST /editor/preview',
];

it('classifies every write route', () => {
  const writeRoutes = routes.filter(({ isWrite, isPublic }) => isWrite && !isPublic);

  expect([...Object.keys(OWNED_WRITES), ...UNOWNED_WRITES].sort()).toEqual(
    getRouteNames(writeRoutes),
  );
});

it.each(Object.entries(OWNED_WRITES))(
  "%s refuses another user's resource",
  async (name, [expectedStatus, request]) => {
    expect((await callRoute(viewer.api, name, request)).status).toBe(expectedStatus);
  },
);
