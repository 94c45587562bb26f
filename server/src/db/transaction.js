import { sql } from 'drizzle-orm';

import { createDatabase } from './connection.js';
import { DatabaseConnectionError, isDatabaseUnavailable } from './databaseErrors.js';

// One Drizzle instance a connection, so that prepared queries are also reused in transactions.
const connectionDatabases = new WeakMap();

const getConnectionDatabase = (client) => {
  if (!connectionDatabases.has(client)) connectionDatabases.set(client, createDatabase(client));
  return connectionDatabases.get(client);
};

const acquireConnection = (pool) =>
  pool.connect().catch((cause) => {
    throw new DatabaseConnectionError('no database connection is available', { cause });
  });

const tryRollback = (client) =>
  client.query('rollback').then(
    () => true,
    () => false,
  );

/**
 * Calls `callback(tx)` in a transaction. `tx` is a copy of `context` whose `db` is the transaction.
 * `tx.runAfterCommit(fn)` defers an effect that cannot roll back, such as a socket event.
 * `context.prepareTransaction(db)`, if present, runs first.
 */
export const runTransaction = async (context, callback) => {
  const commitCallbacks = [];
  const client = await acquireConnection(context.db.$client);
  const db = getConnectionDatabase(client);
  const tx = { ...context, db, runAfterCommit: (fn) => commitCallbacks.push(fn) };

  let result;
  let isConnectionReusable = true;
  try {
    await db.execute(sql`begin`);
    await context.prepareTransaction?.(db);
    result = await callback(tx);
    await db.execute(sql`commit`);
  } catch (error) {
    // On a hung connection, ROLLBACK would wait for a second timeout. Closing it also rolls back.
    isConnectionReusable = !isDatabaseUnavailable(error) && (await tryRollback(client));
    throw error;
  } finally {
    client.release(!isConnectionReusable);
  }

  for (const commitCallback of commitCallbacks) commitCallback();
  return result;
};
