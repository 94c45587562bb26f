import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp } from '../columns.js';

// These tables are derived from the users who are in People. Only the triggers of
// migrations/0002_people_triggers.sql write them, so they need no foreign keys.

/** The value of a filter column in the rows that count members regardless of that filter. */
export const ANY_VALUE = '';

/** One row for each cell and each combination of filters that matches a member there. */
export const peopleCells = pgTable(
  'people_cells',
  {
    cityId: uuid().notNull(),
    interest: text().notNull(),
    industry: text().notNull(),
    schoolKey: text().notNull(),
    cellId: integer().notNull(),
    memberCount: integer().notNull(),
  },
  ({ cityId, interest, industry, schoolKey, cellId, memberCount }) => [
    primaryKey({
      name: 'people_cells_pk',
      columns: [cityId, interest, industry, schoolKey, cellId],
    }),
    index('people_cells_empty_index')
      .on(memberCount)
      .where(sql`${memberCount} = 0`),
  ],
);

export const peopleSchools = pgTable(
  'people_schools',
  { cityId: uuid().notNull(), schoolKey: text().notNull(), memberCount: integer().notNull() },
  ({ cityId, schoolKey, memberCount }) => [
    primaryKey({ columns: [cityId, schoolKey] }),
    index('people_schools_popularity_index').on(cityId, memberCount, schoolKey),
    index('people_schools_empty_index')
      .on(memberCount)
      .where(sql`${memberCount} = 0`),
  ],
);

export const peopleInterests = pgTable(
  'people_interests',
  {
    userId: uuid().notNull(),
    interest: text().notNull(),
    cityId: uuid().notNull(),
    userCreatedAt: defineTimestamp().notNull(),
  },
  ({ userId, interest, cityId, userCreatedAt }) => [
    primaryKey({ columns: [userId, interest] }),
    index('people_interests_list_index').on(cityId, interest, userCreatedAt, userId),
  ],
);
