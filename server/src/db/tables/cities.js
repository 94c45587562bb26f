import { doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineId } from '../columns.js';

export const cities = pgTable('cities', {
  id: defineId(),
  sourceId: text().notNull().unique('cities_source_id_unique'),
  nameZh: text().notNull(),
  nameZhHant: text().notNull(),
  nameEn: text().notNull(),
  region: text(),
  regionZh: text(),
  regionZhHant: text(),
  countryCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text().notNull(),
  population: integer().notNull(),
  // 1 is the city that a user most likely means.
  popularityRank: integer().notNull(),
  // Matching keys of the city's names, of its region and country, and of their combinations.
  nameKeys: text().array().notNull(),
  regionKeys: text().array().notNull(),
  searchText: text().notNull(),
});

export const defineCityId = () =>
  uuid()
    .notNull()
    .references(() => cities.id);
