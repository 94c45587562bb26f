import { inArray } from 'drizzle-orm';
import { check, timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineId = () => uuid().primaryKey().defaultRandom();

// Millisecond precision, as in JavaScript, so that a timestamp survives a cursor unchanged.
export const defineTimestamp = () => timestamp({ withTimezone: true, precision: 3 });

export const defineCreatedAt = () => defineTimestamp().notNull().defaultNow();

export const defineValueCheck = (name, column, values) =>
  check(name, inArray(column, values).inlineParams());
