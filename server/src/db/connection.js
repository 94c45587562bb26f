import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
// Frees the row locks of a process that has lost its network in a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** `timeoutMs` bounds the wait for a connection, and each query. Other options go to `pg.Pool`. */
export const createPool = (
  { config, logger },
  { timeoutMs = config.databaseTimeoutMs, ...poolOptions },
) => {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    // `query_timeout` ends this process's wait, and `statement_timeout` the database's work.
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Compiling a query takes longer than running it: a search takes 87 ms with JIT, 24 without.
    // The default page cost assumes a spinning disk, and sorts a whole list to return one page.
    options: '-c jit=off -c random_page_cost=1.1',
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...poolOptions,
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
