import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export const createPool = ({ databaseUrl, poolSize, logger }) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logError = (error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
};

/** `client` is a pool or a single connection. */
export const createDatabase = (client) => drizzle({ client, casing: 'snake_case' });

/** Calls `callback(db)` on a single connection, for the command-line entry points. */
export const withConnection = async (databaseUrl, callback) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause) => {
    throw new Error('cannot connect to the database at DATABASE_URL', { cause });
  });
  try {
    return await callback(createDatabase(client));
  } finally {
    await client.end();
  }
};
