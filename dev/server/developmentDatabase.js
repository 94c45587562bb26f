import pg from 'pg';

import { buildDatabaseUrl, createDatabase, runMaintenanceQuery } from '../database.js';

export const getDatabaseName = (databaseUrl) => {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) throw new Error('DATABASE_URL must end with a database name, such as /guzhi_dev.');
  return name;
};

const hasDatabase = async (name) =>
  (await runMaintenanceQuery('select from pg_database where datname = $1', [name])).rowCount > 0;

/**
 * Calls `populateDatabase(url)` for the database `name`. A missing database is populated under a
 * staging name and then renamed, so an interrupted first start leaves nothing partial in `name`.
 */
export const prepareDatabase = async (name, populateDatabase) => {
  if (await hasDatabase(name)) {
    await populateDatabase(buildDatabaseUrl(name));
    return;
  }

  const stagingName = `guzhi_staging_${name}`;
  const stagingIdentifier = pg.escapeIdentifier(stagingName);
  await runMaintenanceQuery(`drop database if exists ${stagingIdentifier}`);
  await createDatabase(stagingName);
  await populateDatabase(buildDatabaseUrl(stagingName));
  await runMaintenanceQuery(
    `alter database ${stagingIdentifier} rename to ${pg.escapeIdentifier(name)}`,
  );
};
