import { and, or, sql } from 'drizzle-orm';

import { definePageQuery, mapPage } from '../../db/pagination.js';
import { cities } from '../../db/tables/cities.js';
import { buildDistanceSql } from '../../geometry.js';
import { createInputError } from '../../http/ApiError.js';
import { CITY_FIELDS } from './cityQueries.js';
import { getNameKey } from './nameKey.js';

const METROPOLITAN_RADIUS_M = 30_000;

/** Orders by the integer expression `sortGroup`, then by popularity. */
const defineCityPageQuery = (name, sortGroup, filter) => {
  const sortColumns = {
    sortGroup: Object.assign(sortGroup, { columnType: 'PgInteger' }),
    popularityRank: cities.popularityRank,
    id: cities.id,
  };
  return definePageQuery({
    name,
    sortColumns,
    isAscending: true,
    buildQuery: (db, cursorFilter) =>
      db
        .select({ ...CITY_FIELDS, ...sortColumns })
        .from(cities)
        .where(and(filter, cursorFilter)),
  });
};

const searchKey = sql.placeholder('searchKey');
const nameText = sql`array_to_string(${cities.nameKeys}, ' ')`;

/** `keyText` holds keys separated by spaces. */
const buildPrefixFilter = (keyText) => sql`strpos(' ' || ${keyText}, ' ' || ${searchKey}) > 0`;

// A whole name, then the start of a name, then any other match. An empty key starts every name.
const selectCitiesByName = defineCityPageQuery(
  'select_cities_by_name',
  sql`case
    when ${searchKey} = any(${cities.nameKeys}) then 0
    when ${buildPrefixFilter(nameText)} then 1
    else 2
  end`,
  // A region matches only from its start, because 加州 (California) ends 内布拉斯加州 (Nebraska).
  or(sql`strpos(${nameText}, ${searchKey}) > 0`, buildPrefixFilter(cities.searchText)),
);

const distanceM = buildDistanceSql(cities, {
  lat: sql.placeholder('lat'),
  lng: sql.placeholder('lng'),
});

// Cities within the radius tie on distance, so popularity puts a metropolis before its suburbs.
const selectCitiesByPosition = defineCityPageQuery(
  'select_cities_by_position',
  sql`greatest(${distanceM}, ${METROPOLITAN_RADIUS_M})::integer`,
);

const selectCities = (db, { q = '', lat, lng, ...page }) => {
  if (q === '' && (lat !== undefined || lng !== undefined)) {
    if (lat === undefined) throw createInputError({ lat: { code: 'required' } });
    if (lng === undefined) throw createInputError({ lng: { code: 'required' } });
    return selectCitiesByPosition(db, { lat, lng, ...page });
  }
  const key = getNameKey(q);
  const isOnlyPunctuation = q !== '' && key === '';
  if (isOnlyPunctuation) return { items: [], nextCursor: null };
  return selectCitiesByName(db, { searchKey: key, ...page });
};

export const searchCities = async (db, query) =>
  mapPage(await selectCities(db, query), ({ sortGroup, popularityRank, ...city }) => city);
