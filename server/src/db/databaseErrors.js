import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection exception, insufficient resources, shutdown or statement timeout, a read-only server
// during a failover, and the idle-in-transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03)/;

export class DatabaseConnectionError extends Error {}

/** Whether `error` comes from an outage or an overload, and not from the statement itself. */
export const isDatabaseUnavailable = (error) => {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // pg reports a refused, dropped or timed-out connection without a SQLSTATE.
  const hasSqlState = error.cause instanceof pg.DatabaseError;
  return !hasSqlState || UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code);
};
