import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ANY_VALUE, peopleCells } from '../../db/tables/people.js';
import { users } from '../../db/tables/users.js';
import { selectBlockedUserIds, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const cityId = sql.placeholder('cityId');
const interest = sql.placeholder('interest');
const industry = sql.placeholder('industry');
const schoolKey = sql.placeholder('schoolKey');

const selectStoredCounts = (db) =>
  db
    .select({ cellId: peopleCells.cellId, memberCount: peopleCells.memberCount })
    .from(peopleCells)
    .where(
      and(
        eq(peopleCells.cityId, cityId),
        eq(peopleCells.interest, interest),
        eq(peopleCells.industry, industry),
        eq(peopleCells.schoolKey, schoolKey),
      ),
    );

const selectBlockDeductions = (db) =>
  db
    .select({ cellId: users.cellId, memberCount: sql`-1` })
    .from(users)
    .where(
      and(
        inArray(users.id, selectBlockedUserIds(VIEWER_PLACEHOLDER)),
        eq(users.cityId, cityId),
        users.isInPeople,
        or(eq(interest, ANY_VALUE), sql`${interest} = any(${users.interests})`),
        or(eq(industry, ANY_VALUE), eq(users.industry, industry)),
        or(eq(schoolKey, ANY_VALUE), eq(users.schoolKey, schoolKey)),
      ),
    );

/** Reads one row a cell and one a block, however many members the city has. */
export const selectCellCounts = definePreparedQuery('select_cell_counts', (db) => {
  const counts = selectStoredCounts(db).unionAll(selectBlockDeductions(db)).as('counts');
  const count = sql`sum(${counts.memberCount})::int`;
  return db
    .select({ id: counts.cellId, count })
    .from(counts)
    .groupBy(counts.cellId)
    .having(gt(count, 0))
    .orderBy(counts.cellId);
});
