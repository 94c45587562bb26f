import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestArticle, createTestEditor } from '../../../test/articleFactories.js';
import { createTestEvent } from '../../../test/eventFactories.js';
import { createTestPost, createTestReply, createTestUser } from '../../../test/factories.js';
import { createTestPlace, createTestReview } from '../../../test/placeFactories.js';
import { listSearchIds } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { migrateDatabase } from '../../db/migrateDatabase.js';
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
