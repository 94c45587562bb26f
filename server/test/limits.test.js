import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from './eventFactories.js';
import { createTestPost, createTestUser } from './factories.js';
import { startTestServer } from './testServer.js';

const server = await startTestServer();
const editor = await createTestUser(server, { role: 'editor' });
const post = await createTestPost(await createTestUser(server));
const { api, cityId } = editor;

const SENDERS = {
  profile: (fields) => api.patch('/me', fields),
  post: (fields) => api.post('/posts', { cityId, body: 'Test post', ...fields }),
  reply: (fields) => api.post(`/posts/${post.id}/replies`, fields),
  event: (fields) => api.post('/events', buildEventInput(server, editor, fields)),
  report: (fields) =>
    api.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam', ...fields }),
  article: (fields) => api.post('/articles', { titleEn: 'Test article', ...fields }),
};

describe.each([
  ['profile', 'displayName', 30],
  ['post', 'title', 100],
  ['reply', 'body', 2000],
  ['event', 'title', 100],
  ['event', 'description', 5000],
  ['report', 'note', 500],
])('%s.%s', (resourceType, field, limit) => {
  const sendText = (graphemeCount) =>
    SENDERS[resourceType]({ [field]: '👍🏽'.repeat(graphemeCount) });

  it(`accepts ${limit} graphemes`, async () => {
    expect((await sendText(limit)).body[field]).toBe('👍🏽'.repeat(limit));
  });

  it(`refuses ${limit + 1} graphemes`, async () => {
    const { body } = await sendText(limit + 1);

    expect(body.error.fields).toEqual({ [field]: { code: 'too_long', limit } });
  });
});

describe('JSON body size', () => {
  it.each([
    [201, 'post', 255],
    [413, 'post', 256],
    [201, 'article', 1023],
    [413, 'article', 1024],
  ])(
    'returns %i for one %s with %i KB of padding',
    async (expectedStatus, resourceType, kilobyteCount) => {
      const { status } = await SENDERS[resourceType]({ padding: 'a'.repeat(kilobyteCount * 1024) });

      expect(status).toBe(expectedStatus);
    },
  );
});

it("returns 429 for an event's sixth announcement in a day", async () => {
  const event = await createTestEvent(server, editor);
  const sendAnnouncement = () =>
    api.post(`/events/${event.id}/announcements`, { text: 'Test text' });

  const responses = await Promise.all(Array.from({ length: 6 }, sendAnnouncement));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 429]);
});
