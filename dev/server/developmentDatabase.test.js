import { randomBytes } from 'node:crypto';

import { withConnection } from '@guzhi/server/src/db/connection.js';
import { expect, onTestFinished, test } from 'vitest';

import { buildDatabaseUrl, runMaintenanceQuery } from '../database.js';
import { prepareDatabase } from './developmentDatabase.js';

const createDatabaseName = () => {
  const name = `guzhi_temporary_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => runMaintenanceQuery(`drop database ${name}`));
  return name;
};

const runQuery = (url, statement) => withConnection(url, (db) => db.execute(statement));

const listTableNames = async (databaseName) => {
  const { rows } = await runQuery(
    buildDatabaseUrl(databaseName),
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return rows.map(({ tablename }) => tablename);
};

const populateCompletely = (url) => runQuery(url, 'create table complete_content ()');

const populateAndInterrupt = async (url) => {
  await runQuery(url, 'create table partial_content ()');
  throw new Error('interrupted');
};

test('discards the content of an interrupted first start', async () => {
  const name = createDatabaseName();
  await expect(prepareDatabase(name, populateAndInterrupt)).rejects.toThrow('interrupted');

  await prepareDatabase(name, populateCompletely);

  expect(await listTableNames(name)).toEqual(['complete_content']);
});

test('keeps the content of an existing database after an interrupted start', async () => {
  const name = createDatabaseName();
  await prepareDatabase(name, populateCompletely);
  await expect(prepareDatabase(name, populateAndInterrupt)).rejects.toThrow('interrupted');

  await prepareDatabase(name, async () => {});

  expect(await listTableNames(name)).toContain('complete_content');
});
