import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { Converter } from 'opencc-js/cn2t';

import { cities } from '../../db/tables/cities.js';

const CITIES_FILE = new URL('../../../data/cities.csv', import.meta.url);

export const loadCities = async (db) => {
  const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
  const records = parse(await readFile(CITIES_FILE), { columns: true });
  const rows = records.map((record) => ({
    sourceId: record.source_id,
    nameZh: record.name_zh,
    nameZhHant: convertToTraditional(record.name_zh),
    nameEn: record.name_en,
    region: record.admin_region || null,
    countryCode: record.country_code,
    lat: Number(record.lat),
    lng: Number(record.lng),
    timeZone: record.timezone,
    population: Number(record.population),
  }));
  await db.insert(cities).values(rows).onConflictDoNothing();
};
