import { users } from '@guzhi/server/src/db/tables/users.js';
import { sql } from 'drizzle-orm';

// This table exists from the start of a load until its end.
const MARKER_TABLE_NAME = 'incomplete_sample_load';
const markerTable = sql.identifier(MARKER_TABLE_NAME);

const wasLoadInterrupted = async (db) => {
  const { rows } = await db.execute(sql`select to_regclass(${MARKER_TABLE_NAME}) as marker`);
  return rows[0].marker !== null;
};

/** Runs `loadContent` unless the database has users. An interrupted load is deleted and repeated. */
export const loadOnce = async (db, loadContent) => {
  if (await wasLoadInterrupted(db)) {
    await db.execute(
      sql`truncate users, people_cells, people_interests, people_schools, tags, rate_limits cascade`,
    );
  }
  if ((await db.$count(users)) > 0) return;

  await db.execute(sql`create table if not exists ${markerTable} ()`);
  await loadContent();
  await db.execute(sql`drop table ${markerTable}`);
};
