import { eq, inArray, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { users } from '../../db/tables/users.js';
import { CITY_FIELDS } from '../cities/cityQueries.js';
import { selectFirstMedia } from '../media/mediaViews.js';

export const selectMe = definePreparedQuery('select_me', (db) =>
  db
    .select({
      id: users.id,
      authId: users.authId,
      email: users.email,
      displayName: users.displayName,
      avatar: selectFirstMedia(users.id),
      cityId: users.cityId,
      city: CITY_FIELDS,
      language: users.language,
      chineseScript: users.chineseScript,
      interests: users.interests,
      industry: users.industry,
      school: users.school,
      visibleInPeople: users.visibleInPeople,
      cellId: users.cellId,
      role: users.role,
      status: users.status,
      pushToken: users.pushToken,
      createdAt: users.createdAt,
    })
    .from(users)
    .leftJoin(cities, eq(cities.id, users.cityId))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export const updateUser = (db, userId, changes) =>
  db.update(users).set(changes).where(eq(users.id, userId));

export const lockUser = async (db, userId) =>
  (await db.select().from(users).where(eq(users.id, userId)).for('no key update'))[0];

/** Locks in id order, so that two transactions on the same users cannot deadlock. */
export const lockUsers = (db, userIds) =>
  db.select().from(users).where(inArray(users.id, userIds)).orderBy(users.id).for('no key update');

export const findUser = async (db, userId) =>
  (await db.select().from(users).where(eq(users.id, userId)))[0];
