import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { listSearchIds } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { insertMissingRows } from '../../db/bulkInsert.js';
import { posts } from '../../db/tables/posts.js';
import { searchDocuments } from '../../db/tables/search.js';
import { WEEK_MS } from '../../time.js';
import { indexMissingContent } from '../searchIndex/indexMissingContent.js';
import { buildScope, listWindows } from '../searchIndex/scopes.js';
import { buildTsquery } from '../searchIndex/tokens.js';

// More than one indexing batch and one sample, over more weeks than the widest window.
const POST_COUNT = 3000;
const POSTS_PER_WEEK = 50;

const server = await startTestServer();
const author = await createTestUser(server);
const scope = buildScope('post', author.cityId);

const WORD_RULES = {
  租房: (index) => index % 20 === 0,
  牙医: (index) => index % 700 === 0,
  报税: (index) => index < 50,
  // Rare as a pair if they were independent, so the token index serves them, from its first window.
  '万锦 早茶': (index) => index % 30 === 0 || index >= POST_COUNT - 30,
};

const buildBody = (index) =>
  ['正文', ...Object.keys(WORD_RULES).filter((word) => WORD_RULES[word](index))].join(' ');

const rows = Array.from({ length: POST_COUNT }, (_, index) => ({
  id: randomUUID(),
  cityId: author.cityId,
  authorId: author.id,
  body: buildBody(index),
  bodyPreview: '',
  // A week's posts share its first millisecond.
  createdAt: new Date(Math.floor(index / POSTS_PER_WEEK) * WEEK_MS),
})).sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
await insertMissingRows(server.db, posts, rows);
await indexMissingContent(server.db);

const windows = listWindows(scope, rows[0].createdAt);

const countTokenHits = (tsquery) =>
  server.db.$count(searchDocuments, sql`${searchDocuments.tokens} @@ ${tsquery}::tsquery`);

test.each([...Object.keys(WORD_RULES), '租房 牙医'])(
  'pages through each match of %j once, newest first',
  async (query) => {
    const expectedIds = rows.filter(({ body }) => body.includes(query)).map(({ id }) => id);

    expect(await listSearchIds(author, query)).toEqual(expectedIds);
  },
);

test('the first window reads only the documents of the last 4 weeks', async () => {
  expect(await countTokenHits(buildTsquery(windows[0], '正文'))).toBe(4 * POSTS_PER_WEEK);
});

test('a term that is a prefix of the scope reads no document', async () => {
  expect(await countTokenHits(buildTsquery(windows.at(-1), 'post'))).toBe(0);
});
