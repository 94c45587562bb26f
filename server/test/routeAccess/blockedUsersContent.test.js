import { describe, expect, it } from 'vitest';

import { createTestBlock } from '../factories.js';
import { startTestServer } from '../testServer.js';
import { AUTHOR_MARKER, createCommunity } from './community.js';
import { callRoute, getRouteNames, listDocumentedRoutes } from './documentedRoutes.js';

const server = await startTestServer();
const routes = await listDocumentedRoutes(server);

const queryCity = ({ cityId }) => ({ query: { cityId } });

/** Without a block, each response contains something that the author wrote. */
const READS = {
  'GET /cities/{id}/home': ({ cityId }) => ({ params: { id: cityId } }),
  'GET /posts': queryCity,
  'GET /posts/{id}': ({ post }) => ({ params: post }),
  'GET /posts/{id}/replies': ({ otherPost }) => ({ params: otherPost }),
  'GET /tags': queryCity,
  'GET /places/{id}/reviews': ({ place }) => ({ params: place }),
  'GET /reviews': ({ author }) => ({ query: { authorId: author.id } }),
  'GET /events': queryCity,
  'GET /events/{id}': ({ event }) => ({ params: event }),
  'GET /events/{id}/announcements': ({ event }) => ({ params: event }),
  'GET /events/{id}/attendees': ({ otherEvent }) => ({ params: otherEvent }),
  'GET /notifications': () => ({}),
  'GET /people': queryCity,
  'GET /people/schools': queryCity,
  'GET /users/{id}': ({ author }) => ({ params: author }),
  'GET /contacts': () => ({ query: { state: 'received' } }),
  'GET /search': ({ cityId }) => ({ query: { cityId, q: AUTHOR_MARKER } }),
  'GET /me/saved': () => ({}),
  'GET /me/export': () => ({}),
};

/** These return no text of another member. Their features test any photo or count. */
const READS_WITHOUT_MEMBER_TEXT = [
  'GET /me',
  'GET /me/contact-details',
  'GET /me/decisions',
  'GET /me/notification-settings',
  'GET /me/suspension',
  'GET /cities',
  'GET /places',
  'GET /places/markers',
  'GET /places/{id}',
  'GET /places/{id}/reviews/me',
  'GET /people/cells',
  'GET /articles',
  'GET /articles/{id}',
  'GET /editor/articles',
];

const READS_THAT_IGNORE_BLOCKS = [
  'GET /blocks',
  'GET /moderation/queue',
  'GET /moderation/log',
  'GET /moderation/targets/{targetType}/{targetId}',
];

const readAsViewer = async (community, name) =>
  JSON.stringify((await callRoute(community.viewer.api, name, READS[name](community))).body);

it('classifies every read route', () => {
  const names = [...Object.keys(READS), ...READS_WITHOUT_MEMBER_TEXT, ...READS_THAT_IGNORE_BLOCKS];

  expect(names.sort()).toEqual(
    getRouteNames(routes.filter(({ isWrite, isPublic }) => !isWrite && !isPublic)),
  );
});

describe('without a block', async () => {
  const community = await createCommunity(server);

  it.each(Object.keys(READS))("%s returns the author's text", async (name) => {
    expect(await readAsViewer(community, name)).toContain(AUTHOR_MARKER);
  });
});

describe.each([
  ['viewer', 'author'],
  ['author', 'viewer'],
])('when the %s blocks the %s', async (blocker, blockedUser) => {
  const community = await createCommunity(server);
  await createTestBlock(server, community[blocker], community[blockedUser]);

  it.each(Object.keys(READS))("%s omits the author's text", async (name) => {
    expect(await readAsViewer(community, name)).not.toContain(AUTHOR_MARKER);
  });
});
