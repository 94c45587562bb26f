import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

const listColumns = (row) => Object.keys(row).map((field) => sql.identifier(toSnakeCase(field)));

// One JSON parameter: Drizzle's `values()` binds each value, which is slow and limited to 65,535.
const buildInsert = (table, rows) => {
  const fieldDefinitions = Object.keys(rows[0]).map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`,
  );
  return sql`
    insert into ${table} ${listColumns(rows[0])}
    select * from json_to_recordset(${JSON.stringify(rows)}) as source ${fieldDefinitions}`;
};

/** Inserts the rows that conflict with no existing row, and returns their count. */
export const insertMissingRows = async (db, table, rows) => {
  if (rows.length === 0) return 0;
  const { rowCount } = await db.execute(sql`${buildInsert(table, rows)} on conflict do nothing`);
  return rowCount;
};

/** Inserts `rows`, and updates each existing row that has the same `keyField`. */
export const upsertRows = (db, table, rows, keyField) => {
  const columns = listColumns(rows[0]);
  return db.execute(sql`
    ${buildInsert(table, rows)}
    on conflict (${sql.identifier(toSnakeCase(keyField))})
    do update set ${columns} = ${columns.map((column) => sql`excluded.${column}`)}`);
};
