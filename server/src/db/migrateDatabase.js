import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';

import { loadCities } from '../features/cities/loadCities.js';
import { createDatabase } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations and loads the bundled geographic data. Safe to repeat. */
export const migrateDatabase = async (databaseUrl) => {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    // Concurrent runs serialize on this lock, which ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('guzhi_migration'))`);
    const db = createDatabase(client);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
    await loadCities(db);
  } finally {
    await client.end();
  }
};
