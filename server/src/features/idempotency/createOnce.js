import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { idempotencyKeys } from '../../db/tables/idempotency.js';
import { runTransaction } from '../../db/transaction.js';

// The no-op update makes a repeat wait for the first request, then return that request's row.
const claimKey = definePreparedQuery('claim_idempotency_key', (db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      resourceType: sql.placeholder('resourceType'),
      key: sql.placeholder('key'),
      resourceId: sql.placeholder('resourceId'),
    })
    .onConflictDoUpdate({
      target: [idempotencyKeys.userId, idempotencyKeys.resourceType, idempotencyKeys.key],
      set: { resourceId: idempotencyKeys.resourceId },
    })
    .returning({ resourceId: idempotencyKeys.resourceId }),
);

/**
 * Calls `insertResource(tx, id)` in a transaction and returns the new id.
 * When the user has already used `idempotencyKey`, it returns the first resource's id instead.
 */
export const createOnce = (context, { userId, resourceType, idempotencyKey }, insertResource) =>
  runTransaction(context, async (tx) => {
    const resourceId = randomUUID();
    if (idempotencyKey) {
      const values = { userId, resourceType, key: idempotencyKey, resourceId };
      const [claim] = await claimKey(tx.db, values);
      if (claim.resourceId !== resourceId) return claim.resourceId;
    }
    await insertResource(tx, resourceId);
    return resourceId;
  });
