import { cities } from './tables/cities.js';

export const checkDatabase = (db) =>
  db
    .select({ id: cities.id })
    .from(cities)
    .limit(1)
    .catch(({ cause }) => {
      throw new Error('DATABASE_URL must name a reachable, migrated database', { cause });
    });
