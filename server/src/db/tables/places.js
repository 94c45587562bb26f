import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineValueCheck } from '../columns.js';
import { defineCityId } from './cities.js';
import { defineUserId } from './users.js';

export const places = pgTable(
  'places',
  {
    id: defineId(),
    cityId: defineCityId(),
    nameZh: text(),
    nameEn: text(),
    category: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdBy: defineUserId(),
    status: text().notNull().default('visible'),
    createdAt: defineCreatedAt(),
  },
  (table) => [defineValueCheck('places_status_check', table.status, ['visible', 'hidden'])],
);
