import { createDatabase } from './connection.js';

// One Drizzle instance a connection, so that prepared queries are also reused in transactions.
const connectionDatabases = new WeakMap();

const getConnectionDatabase = (client) => {
  if (!connectionDatabases.has(client)) connectionDatabases.set(client, createDatabase(client));
  return connectionDatabases.get(client);
};

/**
 * Calls `callback(tx)` in a transaction. `tx` is a copy of `context` whose `db` is the transaction.
 * `tx.runAfterCommit(fn)` defers an effect that cannot roll back, such as a socket event.
 */
export const runTransaction = async (context, callback) => {
  const commitCallbacks = [];
  const client = await context.db.$client.connect();
  const db = getConnectionDatabase(client);
  const tx = { ...context, db, runAfterCommit: (fn) => commitCallbacks.push(fn) };

  const result = await db.transaction(() => callback(tx)).finally(() => client.release());
  for (const commitCallback of commitCallbacks) commitCallback();
  return result;
};
