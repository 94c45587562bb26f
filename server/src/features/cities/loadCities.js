import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { upsertRows } from '../../db/bulkInsert.js';
import { cities } from '../../db/tables/cities.js';
import { buildCityKeys } from './cityKeys.js';
import { rankCities } from './cityPopularity.js';
import { convertCityName } from './convertCityName.js';

const CITIES_FILE = new URL('../../../data/cities.csv', import.meta.url);

const buildCityRow = (record) => {
  const city = {
    sourceId: record.source_id,
    nameZh: record.name_zh,
    nameZhHant: convertCityName(record.name_zh),
    nameEn: record.name_en,
    region: record.admin_region || null,
    countryCode: record.country_code,
    lat: Number(record.lat),
    lng: Number(record.lng),
    timeZone: record.timezone,
    population: Number(record.population),
  };
  return { ...city, ...buildCityKeys(city, record.aliases.split('|')) };
};

/** Loads the bundled cities. A repeated load updates the rows and keeps their ids. */
export const loadCities = async (db) => {
  const records = parse(await readFile(CITIES_FILE), { columns: true });
  const cityRows = records.map(buildCityRow);
  await upsertRows(db, cities, rankCities(cityRows), 'sourceId');
};
