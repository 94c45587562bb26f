import { createTestUser } from '@guzhi/server/test/factories.js';
import { startTestServer } from '@guzhi/server/test/testServer.js';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { createAdjustableClock } from '../server/createAdjustableClock.js';
import { loadSampleContent } from './index.js';
import { loadOnce } from './loadOnce.js';

const loadedServer = await startTestServer();
const interruptedServer = await startTestServer({ adapters: { clock: createAdjustableClock() } });

const countRowsByTable = async (db) => {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowCounts = {};
  for (const { tablename } of rows)
    rowCounts[tablename] = await db.$count(sql.identifier(tablename));
  return rowCounts;
};

test('does not load again after a complete load', async () => {
  const loadContent = vi.fn(() => createTestUser(loadedServer));

  await loadOnce(loadedServer.db, loadContent);
  await loadOnce(loadedServer.db, loadContent);

  expect(loadContent).toHaveBeenCalledOnce();
});

test('deletes every row of an interrupted load before loading again', async () => {
  const { db } = interruptedServer;
  const initialRowCounts = await countRowsByTable(db);
  const loadAndInterrupt = async () => {
    await loadSampleContent(interruptedServer);
    throw new Error('interrupted');
  };
  await expect(loadOnce(db, loadAndInterrupt)).rejects.toThrow('interrupted');
  const loadContent = vi.fn(() => countRowsByTable(db));

  await loadOnce(db, loadContent);

  expect(loadContent).toHaveResolvedWith(expect.objectContaining(initialRowCounts));
});
