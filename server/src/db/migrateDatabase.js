import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { loadCities } from '../features/cities/loadCities.js';
import { loadBundledAddresses } from '../features/geocoding/importing/loadBundledAddresses.js';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations and loads the bundled geographic data. Safe to repeat. */
export const migrateDatabase = (databaseUrl) =>
  withConnection(databaseUrl, async (db) => {
    // Concurrent runs serialize on this lock, which ends with the connection.
    await db.execute(sql`select pg_advisory_lock(hashtext('guzhi_migration'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
    await loadCities(db);
    await loadBundledAddresses(db);
  });
