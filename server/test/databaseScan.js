import { sql } from 'drizzle-orm';

/** Searches every row of every table, in the job queue's schema too, ignoring case. */
export const findTablesWithText = async ({ db }, texts) => {
  const patterns = sql.param(texts.map((text) => `%${text}%`));
  const { rows: tables } = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await db.execute(sql`
      select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as whole_row
      where whole_row::text ilike any (${patterns}) limit 1`);
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
};

/** Returns each `table.column` that references `users`, or that has the name of one that does. */
export const listUserColumns = async ({ db }) => {
  const { rows } = await db.execute(sql`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name in (
      select attname from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = any (conkey)
      where confrelid = 'users'::regclass
    )`);
  return rows.map((row) => row.name).sort();
};

export const findColumnsWithUser = async (server, user) => {
  const columnNames = [];
  for (const columnName of await listUserColumns(server)) {
    const [table, column] = columnName.split('.').map(sql.identifier);
    const { rowCount } = await server.db.execute(
      sql`select from ${table} where ${column} = ${user.id}`,
    );
    if (rowCount > 0) columnNames.push(columnName);
  }
  return columnNames;
};
