import { migrateDatabase } from '@guzhi/server/src/db/migrateDatabase.js';

import { createDatabase, getDatabaseUrl, runMaintenanceQuery } from '../database.js';

/** Creates the database of `DATABASE_URL` if it is missing, and migrates it. Returns its name. */
export const prepareDevelopmentDatabase = async () => {
  const name = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
  if (!name) throw new Error('DATABASE_URL must end with a database name, such as /guzhi_dev.');

  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) await createDatabase(name);
  await migrateDatabase(getDatabaseUrl());
  return name;
};
