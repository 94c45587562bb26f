import { describe, expect, it } from 'vitest';

import { createTestBlock } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { createCommunity } from './community.js';
import { callRoute } from './documentedRoutes.js';

const server = await startTestServer();

/** The writes that reach another member or their content. */
const WRITES = {
  'POST /posts/{id}/replies': ({ post }) => ({ params: post, body: { body: 'a' } }),
  'PATCH /posts/{id}': ({ post }) => ({ params: post }),
  'DELETE /replies/{id}': ({ reply }) => ({ params: reply }),
  'PATCH /events/{id}': ({ event }) => ({ params: event }),
  'PUT /events/{id}/rsvp': ({ event }) => ({ params: event }),
  'PUT /me/saved/{type}/{id}': ({ event }) => ({ params: { type: 'event', id: event.id } }),
  'POST /contacts': ({ author }) => ({
    body: { recipientId: author.id, note: 'a', wechatId: 'viewer_1' },
  }),
  'POST /reports': ({ post }) => ({
    body: { targetType: 'post', targetId: post.id, reason: 'spam' },
  }),
};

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
