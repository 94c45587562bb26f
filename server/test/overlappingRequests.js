import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { runTransaction } from '../src/db/transaction.js';

const countBlockedConnections = async ({ db }) => {
  const { rowCount } = await db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
};

/** Holds a lock until each request in turn is blocked, then resolves to their responses. */
export const sendOverlappingRequests = async (server, takeLock, requestSenders) => {
  const responses = [];
  await runTransaction(server, async (tx) => {
    await takeLock(tx.db);
    for (const sendRequest of requestSenders) {
      responses.push(sendRequest());
      await expect
        .poll(() => countBlockedConnections(server), { timeout: 15_000 })
        .toBe(responses.length);
    }
  });
  return Promise.all(responses);
};
