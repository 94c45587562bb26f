import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@guzhi/contract/limits';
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

// With a parameter as LIMIT, PostgreSQL plans a long list again for each request, which takes as
// long as running it. So LIMIT is a literal, and these few sizes bound the number of statements.
const STATEMENT_PAGE_SIZES = [1, 6, DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE];

const roundUpPageSize = (limit) => STATEMENT_PAGE_SIZES.find((size) => size >= limit) ?? limit;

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
 * `buildQuery(db, cursorFilter, rowCount)` returns the select, with `cursorFilter` in its where
 * clause. `rowCount` is the SQL of its limit, for a subquery that needs the same one.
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

  const statements = new Map();
  const getStatement = (suffix, filter, limit) => {
    // One extra row tells whether another page exists.
    const rowCount = roundUpPageSize(limit) + 1;
    const statementName = `${name}_${suffix}_${rowCount}`;
    if (!statements.has(statementName)) {
      const rowCountSql = sql.raw(String(rowCount));
      const buildPageQuery = (db) =>
        buildQuery(db, filter, rowCountSql)
          .orderBy(...columns.map((column) => (isAscending ? asc(column) : desc(column))))
          .limit(rowCountSql);
      statements.set(statementName, definePreparedQuery(statementName, buildPageQuery));
    }
    return statements.get(statementName);
  };

  const selectRows = (db, { cursor, limit, ...values }) => {
    if (!cursor) return getStatement('first_page', undefined, limit)(db, values);
    const cursorEntries = decodeCursor(cursor, cursorSchema).map((value, index) => [
      placeholders[index].name,
      value,
    ]);
    const selectNextPage = getStatement('next_page', cursorFilter, limit);
    return selectNextPage(db, { ...values, ...Object.fromEntries(cursorEntries) });
  };

  return async (db, request) => {
    const { limit } = request;
    const rows = await selectRows(db, request);
    const items = rows.slice(0, limit);
    const hasNextPage = rows.length > limit;
    const nextCursor = hasNextPage
      ? encodeCursor(fields.map((field) => items.at(-1)[field]))
      : null;
    return { items, nextCursor };
  };
};

export const mapPage = (page, formatItem) => ({ ...page, items: page.items.map(formatItem) });
