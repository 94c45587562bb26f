import { eq, getTableColumns, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { createInputError } from '../../http/ApiError.js';

const { sourceId, population, popularityRank, nameKeys, regionKeys, searchText, ...CITY_FIELDS } =
  getTableColumns(cities);
export { CITY_FIELDS };

export const CITY_SUMMARY_FIELDS = {
  id: cities.id,
  nameZh: cities.nameZh,
  nameZhHant: cities.nameZhHant,
  nameEn: cities.nameEn,
};

const selectCity = definePreparedQuery('select_city', (db) =>
  db
    .select(CITY_FIELDS)
    .from(cities)
    .where(eq(cities.id, sql.placeholder('cityId'))),
);

export const findCity = async (db, cityId) => (await selectCity(db, { cityId }))[0];

/** For a `cityId` in a request body. */
export const requireCity = async (db, cityId) => {
  const city = await findCity(db, cityId);
  if (!city) throw createInputError({ cityId: { code: 'invalid' } });
  return city;
};
