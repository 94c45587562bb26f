import { asc, desc, sql } from 'drizzle-orm';
import * as z from 'zod';

import { ApiError } from '../http/ApiError.js';
import { definePreparedQuery } from './preparedQuery.js';

// A cursor comes from the client, so each value is checked before PostgreSQL casts it.
const CURSOR_VALUE_SCHEMAS = {
  PgBigInt53: z.int(),
  PgBoolean: z.boolean(),
  PgDoublePrecision: z.number(),
  PgInteger: z.int32(),
  PgText: z.string().regex(/^[^\0]*$/),
  PgTimestamp: z.iso.datetime().refine((timestamp) => !timestamp.startsWith('0000')),
  PgUUID: z.guid(),
};

const buildCursorSchema = (sortColumns) =>
  z.tuple(Object.values(sortColumns).map((column) => CURSOR_VALUE_SCHEMAS[column.columnType]));

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const decodeCursor = (cursor, cursorSchema) => {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', 'cursor must be a nextCursor of the same list');
  }
};

/**
 * Defines a prepared keyset query: `(db, {cursor, limit, ...values}) => {items, nextCursor}`.
 *
 * `sortColumns` maps selected field names to their columns; together they must be unique.
 * When one is an SQL expression, `cursorSchema` gives the zod tuple of their values.
 * `buildQuery(db, cursorFilter)` returns the select, with `cursorFilter` in its where clause.
 */
export const definePageQuery = ({
  name,
  sortColumns,
  cursorSchema = buildCursorSchema(sortColumns),
  isAscending = false,
  buildQuery,
}) => {
  const fields = Object.keys(sortColumns);
  const columns = Object.values(sortColumns);
  const placeholders = fields.map((field) => sql.placeholder(`cursor.${field}`));
  const cursorFilter = isAscending
    ? sql`${columns} > ${placeholders}`
    : sql`${columns} < ${placeholders}`;

  const defineVariant = (suffix, filter) =>
    definePreparedQuery(`${name}_${suffix}`, (db) =>
      buildQuery(db, filter)
        .orderBy(...columns.map((column) => (isAscending ? asc(column) : desc(column))))
        .limit(sql.placeholder('rowCount')),
    );
  const selectFirstPage = defineVariant('first_page');
  const selectNextPage = defineVariant('next_page', cursorFilter);

  const selectRows = (db, cursor, values) => {
    if (!cursor) return selectFirstPage(db, values);
    const cursorEntries = decodeCursor(cursor, cursorSchema).map((value, index) => [
      placeholders[index].name,
      value,
    ]);
    return selectNextPage(db, { ...values, ...Object.fromEntries(cursorEntries) });
  };

  return async (db, { cursor, limit, ...values }) => {
    // One extra row tells whether another page exists.
    const rows = await selectRows(db, cursor, { ...values, rowCount: limit + 1 });
    const items = rows.slice(0, limit);
    const hasNextPage = rows.length > limit;
    const nextCursor = hasNextPage
      ? encodeCursor(fields.map((field) => items.at(-1)[field]))
      : null;
    return { items, nextCursor };
  };
};

export const mapPage = (page, formatItem) => ({ ...page, items: page.items.map(formatItem) });
