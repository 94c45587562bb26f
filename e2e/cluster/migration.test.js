import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createTemporaryDatabase } from '@guzhi/dev/database.js';
import { withConnection } from '@guzhi/server/src/db/connection.js';
import { expect, onTestFinished, test } from 'vitest';

import { createCluster } from './support/cluster.js';

const ROW_COUNT_QUERY = `select
  (select count(*) from drizzle.__drizzle_migrations) as migration_count,
  (select count(*) from graphile_worker.migrations) as queue_migration_count,
  (select count(*) from cities) as city_count`;

const referenceCluster = await createCluster();

test('gives the result of one migration when two processes migrate at once', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const env = { ...process.env, DATABASE_URL: database.url };
  const runMigration = () => promisify(execFile)('npm', ['run', 'db:migrate'], { env });

  await Promise.all([runMigration(), runMigration()]);

  const { rows } = await withConnection(database.url, (db) => db.execute(ROW_COUNT_QUERY));
  expect(rows).toEqual(await referenceCluster.runQuery(ROW_COUNT_QUERY));
});
