import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestArticle, createTestEditor } from '../../../test/articleFactories.js';
import { createTestEvent } from '../../../test/eventFactories.js';
import { createTestPost, createTestReply, createTestUser } from '../../../test/factories.js';
import { createTestPlace, createTestReview } from '../../../test/placeFactories.js';
import { listSearchIds } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { insertMissingRows } from '../../db/bulkInsert.js';
import { migrateDatabase } from '../../db/migrateDatabase.js';
import { posts } from '../../db/tables/posts.js';
import { searchDocuments } from '../../db/tables/search.js';
import { runTransaction } from '../../db/transaction.js';
import { setPostStatus } from '../posts/postService.js';
import { indexMissingContent } from './indexMissingContent.js';

const server = await startTestServer();

const listDocuments = () => server.db.select().from(searchDocuments).orderBy(searchDocuments.id);

describe('indexContent', () => {
  it("removes a deleted post's text and that of its replies", async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);
    await createTestReply(author, post);

    await author.api.delete(`/posts/${post.id}`);

    expect(await server.db.$count(searchDocuments, eq(searchDocuments.targetId, post.id))).toBe(0);
  });

  it('rolls back with the transaction', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author, { body: '牙医' });

    const deletion = runTransaction(server, async (tx) => {
      await setPostStatus(tx, post.id, 'deleted');
      throw new Error('rollback');
    });

    await expect(deletion).rejects.toThrow('rollback');
    expect(await listSearchIds(author, '牙医')).toEqual([post.id]);
  });
});

describe('indexMissingContent', () => {
  it('rebuilds on migration the same documents that the writes made', async () => {
    const editor = await createTestEditor(server);
    await createTestReply(editor, await createTestPost(editor));
    await createTestReview(editor, await createTestPlace(editor, { nameZh: '海底捞' }));
    await createTestEvent(server, editor);
    await createTestArticle(editor);
    const expectedDocuments = await listDocuments();
    await server.db.delete(searchDocuments);

    await migrateDatabase(server.config.databaseUrl);

    expect(new Set(expectedDocuments.map(({ sourceType }) => sourceType)).size).toBe(6);
    expect(await listDocuments()).toEqual(expectedDocuments);
  });

  it('writes nothing when the index is complete', async () => {
    await createTestPost(await createTestUser(server));

    expect(await indexMissingContent(server.db)).toBe(0);
  });
});

describe('a city with more posts than one batch and one scan', async () => {
  const author = await createTestUser(server);
  const rows = Array.from({ length: 2100 }, (_, index) => ({
    id: randomUUID(),
    cityId: author.cityId,
    authorId: author.id,
    body: ['正文', index % 20 === 0 && '租房', index % 700 === 0 && '牙医', index < 50 && '报税']
      .filter(Boolean)
      .join(' '),
    bodyPreview: '',
    // A hundred posts share each timestamp.
    createdAt: new Date(Math.floor(index / 100)),
  })).sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  await insertMissingRows(server.db, posts, rows);
  await indexMissingContent(server.db);

  it.each(['租房', '牙医', '报税', '租房 牙医'])(
    'pages through each match of %j once, newest first',
    async (query) => {
      const expectedIds = rows.filter(({ body }) => body.includes(query)).map(({ id }) => id);

      expect(await listSearchIds(author, query)).toEqual(expectedIds);
    },
  );
});
