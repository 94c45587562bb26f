import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

import { upsertRows } from '../../db/bulkInsert.js';
import { cities } from '../../db/tables/cities.js';
import { buildCityKeys } from './cityKeys.js';
import { rankCities } from './cityPopularity.js';
import { convertCityName } from './convertCityName.js';

const DATA_DIRECTORY = new URL('../../../data/', import.meta.url);

const readRecords = async (fileName) =>
  parse(await readFile(new URL(fileName, DATA_DIRECTORY)), { columns: true });

const getRegionId = (record) => `${record.country_code}:${record.admin_region}`;

const buildCityRow = (record, regionRecord) => {
  const city = {
    sourceId: record.source_id,
    nameZh: record.name_zh,
    nameZhHant: convertCityName(record.name_zh),
    nameEn: record.name_en,
    region: record.admin_region || null,
    regionZh: regionRecord?.name_zh ?? null,
    regionZhHant: regionRecord ? convertCityName(regionRecord.name_zh) : null,
    countryCode: record.country_code,
    lat: Number(record.lat),
    lng: Number(record.lng),
    timeZone: record.timezone,
    population: Number(record.population),
  };
  const cityAliases = record.aliases.split('|');
  const regionAliases = regionRecord?.aliases.split('|') ?? [];
  return { ...city, ...buildCityKeys(city, { cityAliases, regionAliases }) };
};

/** Loads the bundled cities. A repeated load updates the rows and keeps their ids. */
export const loadCities = async (db) => {
  const regionRecords = await readRecords('regions.csv');
  const regionsById = new Map(regionRecords.map((record) => [getRegionId(record), record]));
  const cityRows = (await readRecords('cities.csv')).map((record) =>
    buildCityRow(record, regionsById.get(getRegionId(record))),
  );
  await upsertRows(db, cities, rankCities(cityRows), 'sourceId');
};
