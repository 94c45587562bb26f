import { getTableName, sql } from 'drizzle-orm';

/**
 * Returns `(db, values) => rows`. The SQL is built once and runs as a named statement, which is
 * what makes a hot read fast. `values` fills the query's `sql.placeholder`s.
 */
export const definePreparedQuery = (name, buildQuery) => {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, buildQuery(db).prepare(name));
    return statements.get(db).execute(values);
  };
};

/**
 * True when `column` is in the array that the placeholder gives. The subquery hides the array's
 * length, for which PostgreSQL would otherwise plan the statement again on every call.
 */
export const buildInArrayFilter = (column, placeholderName) => {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any(array(select unnest(${sql.placeholder(placeholderName)}::${arrayType})))`;
};

export const buildPlaceholders = (fields) =>
  Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)]));

/** Returns `(db, row) => Promise`, where `row` has every one of `fields`. */
export const definePreparedInsert = (table, fields) =>
  definePreparedQuery(`insert_${getTableName(table)}`, (db) =>
    db.insert(table).values(buildPlaceholders(fields)),
  );
