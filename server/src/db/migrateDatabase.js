import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { loadCities } from '../features/cities/loadCities.js';
import { loadBundledAddresses } from '../features/geocoding/importing/loadBundledAddresses.js';
import { indexMissingContent } from '../features/searchIndex/indexMissingContent.js';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations, loads the geographic data and fills the search index. Safe to repeat. */
export const migrateDatabase = (databaseUrl) =>
  withConnection(databaseUrl, async (db) => {
    // Concurrent runs serialize on this lock, which ends with the connection.
    await db.execute(sql`select pg_advisory_lock(hashtext('guzhi_migration'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
    await loadCities(db);
    await loadBundledAddresses(db);
    await indexMissingContent(db);
  });
