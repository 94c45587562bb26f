import { RATE_LIMITS } from '@guzhi/contract/limits';
import { and, eq, lte, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { rateLimits } from '../../db/tables/rateLimits.js';
import { ApiError } from '../../http/ApiError.js';
import { addMilliseconds, SECOND_MS } from '../../time.js';

const addUsage = definePreparedQuery('add_rate_limit_usage', (db) => {
  const { usedAmount, expiresAt } = rateLimits;
  const isExpired = sql`${expiresAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateLimits)
    .values({
      name: sql.placeholder('name'),
      subject: sql.placeholder('subject'),
      usedAmount: sql.placeholder('amount'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: [rateLimits.name, rateLimits.subject],
      set: {
        usedAmount: sql`excluded.used_amount + case when ${isExpired} then 0 else ${usedAmount} end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning({ usedAmount, expiresAt });
});

/** Adds `amount` to the fixed window of `RATE_LIMITS[name]` for `subject`. */
export const recordUsage = async (tx, name, subject, amount = 1) => {
  const { limit, windowSec } = RATE_LIMITS[name];
  const now = tx.clock.now();
  const expiresAt = addMilliseconds(now, windowSec * SECOND_MS);
  const [usage] = await addUsage(tx.db, { name, subject, amount, now, expiresAt });
  return {
    isExceeded: usage.usedAmount > limit,
    retryAfterSec: Math.ceil((usage.expiresAt - now) / SECOND_MS),
  };
};

/** Throws a 429 past the limit. Call it in the write's transaction, so a failed write is free. */
export const consumeRateLimit = async (tx, name, subject, amount) => {
  const { isExceeded, retryAfterSec } = await recordUsage(tx, name, subject, amount);
  if (isExceeded) {
    const { limit, windowSec } = RATE_LIMITS[name];
    throw new ApiError('rate_limited', `${name} is limited to ${limit} in ${windowSec} s`, {
      headers: { 'Retry-After': String(retryAfterSec) },
    });
  }
};

export const refundRateLimit = ({ db }, name, subject) =>
  db
    .update(rateLimits)
    .set({ usedAmount: sql`${rateLimits.usedAmount} - 1` })
    .where(and(eq(rateLimits.name, name), eq(rateLimits.subject, subject)));

export const deleteExpiredRateLimits = ({ db, clock }) =>
  db.delete(rateLimits).where(lte(rateLimits.expiresAt, clock.now()));
