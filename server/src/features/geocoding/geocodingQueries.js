import { and, asc, desc, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { definePreparedQuery } from '../../db/preparedQuery.js';
import { cities } from '../../db/tables/cities.js';
import { addresses, localities, postcodes } from '../../db/tables/geocoding.js';
import { places } from '../../db/tables/places.js';
import { buildBoundingBoxFilter } from '../../geometry.js';
import { getCityBoundingBox, listGridCells } from './gridCells.js';

const NEIGHBOUR_COUNT = 24;

const buildAnyFilter = (column, placeholderName) =>
  sql`${column} = any(${sql.placeholder(placeholderName)})`;

const selectNearbyCityKeys = definePreparedQuery('select_nearby_city_keys', (db) =>
  db
    .select({ id: cities.id, nameKeys: cities.nameKeys, regionKeys: cities.regionKeys })
    .from(cities)
    .where(buildBoundingBoxFilter(cities))
    .orderBy(cities.popularityRank),
);

/** The matching keys of a city's names, of its region, and of the larger cities in its range. */
export const findCityKeys = async (db, city) => {
  const rows = await selectNearbyCityKeys(db, getCityBoundingBox(city));
  const cityIndex = rows.findIndex((row) => row.id === city.id);
  const { nameKeys, regionKeys } = rows[cityIndex];
  const largerCityKeys = rows
    .slice(0, cityIndex)
    .flatMap((row) => row.nameKeys)
    .filter((key) => !nameKeys.includes(key));
  return { nameKeys, regionKeys, largerCityKeys };
};

const selectCitiesByNameKeys = definePreparedQuery('select_cities_by_name_keys', (db) =>
  db
    .select({ lat: cities.lat, lng: cities.lng })
    .from(cities)
    .where(sql`${cities.nameKeys} && ${sql.placeholder('nameKeys')}`),
);

export const listCityPositions = (db, nameKeys) => selectCitiesByNameKeys(db, { nameKeys });

const selectPostcodes = definePreparedQuery('select_postcodes', (db) =>
  db
    .select({ code: postcodes.code, lat: postcodes.lat, lng: postcodes.lng })
    .from(postcodes)
    .where(and(buildAnyFilter(postcodes.code, 'codes'), buildBoundingBoxFilter(postcodes)))
    .orderBy(desc(sql`length(${postcodes.code})`), desc(postcodes.isCentroid)),
);

/**
 * Returns the most precise of `codes` that exists near the city, with its best position and all
 * its known `points`, because a published centroid can be kilometres from the code's addresses.
 */
export const findPostcode = async (db, city, codes) => {
  if (codes.length === 0) return undefined;
  const values = { codes: codes.map(({ code }) => code), ...getCityBoundingBox(city) };
  const rows = await selectPostcodes(db, values);
  if (rows.length === 0) return undefined;
  const points = rows.filter(({ code }) => code === rows[0].code);
  return { ...rows[0], ...codes.find(({ code }) => code === rows[0].code), points };
};

const selectLocalityPoints = definePreparedQuery('select_locality_points', (db) =>
  db
    .select()
    .from(localities)
    .where(and(buildAnyFilter(localities.nameKey, 'nameKeys'), buildBoundingBoxFilter(localities))),
);

export const listLocalityPoints = (db, city, nameKeys) =>
  nameKeys.length > 0 ? selectLocalityPoints(db, { nameKeys, ...getCityBoundingBox(city) }) : [];

const selectAdjacentAddresses = (db, compare, order) =>
  db
    .select()
    .from(addresses)
    .where(
      and(
        eq(addresses.gridCell, sql`search_cell`),
        eq(addresses.streetName, sql.placeholder('streetName')),
        compare(addresses.firstNumber, sql.placeholder('houseNumber')),
        buildBoundingBoxFilter(addresses),
      ),
    )
    .orderBy(order(addresses.firstNumber))
    .limit(NEIGHBOUR_COUNT);

const selectNeighbours = definePreparedQuery('select_neighbouring_addresses', (db) => {
  const neighbours = unionAll(
    selectAdjacentAddresses(db, lte, desc),
    selectAdjacentAddresses(db, gt, asc),
  ).as('neighbours');
  const fields = Object.keys(getTableColumns(addresses)).map((field) => [field, neighbours[field]]);
  return db
    .select(Object.fromEntries(fields))
    .from(sql`unnest(${sql.placeholder('gridCells')}::integer[]) as search_cell`)
    .crossJoinLateral(neighbours);
});

/** The addresses with the nearest numbers on streets of one name, however long they are. */
export const listNeighbouringAddresses = (db, { streetName, houseNumber, boundingBox }) =>
  selectNeighbours(db, {
    streetName,
    houseNumber,
    gridCells: listGridCells(boundingBox),
    ...boundingBox,
  });

const selectPlaceByAddress = definePreparedQuery('select_place_by_address', (db) =>
  db
    .select({ id: places.id, lat: places.lat, lng: places.lng })
    .from(places)
    .where(
      and(
        eq(places.cityId, sql.placeholder('cityId')),
        eq(places.addressKey, sql.placeholder('addressKey')),
        eq(places.status, 'visible'),
        buildBoundingBoxFilter(places),
      ),
    )
    .limit(1),
);

export const findPlaceByAddress = async (db, { cityId, addressKey, boundingBox }) =>
  (await selectPlaceByAddress(db, { cityId, addressKey, ...boundingBox }))[0];
