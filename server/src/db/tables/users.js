import { CHINESE_SCRIPTS, LANGUAGES } from '@guzhi/contract/common';
import { CITY_CENTER_CELL_ID } from '@guzhi/contract/people';
import { ROLES, USER_STATUSES } from '@guzhi/contract/users';
import { eq, or, sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineValueCheck } from '../columns.js';
import { cities } from './cities.js';

const definePeopleIndex = (name, table, ...filterColumns) =>
  index(name)
    .on(table.cityId, ...filterColumns, table.createdAt, table.id)
    .where(sql`${table.isInPeople}`);

export const users = pgTable(
  'users',
  {
    id: defineId(),
    authId: text(),
    email: text().unique(),
    displayName: text(),
    cityId: uuid().references(() => cities.id),
    language: text().notNull().default('zh'),
    chineseScript: text().notNull().default('simplified'),
    interests: text().array().notNull().default([]),
    industry: text(),
    school: text(),
    schoolKey: text(),
    visibleInPeople: boolean().notNull().default(false),
    // All that is stored of a member's position.
    cellId: integer().notNull().default(CITY_CENTER_CELL_ID),
    role: text().notNull().default('member'),
    status: text().notNull().default('active'),
    isHidden: boolean().notNull().default(false),
    isInPeople: boolean().generatedAlwaysAs(
      sql`visible_in_people and status = 'active' and not is_hidden and city_id is not null and display_name is not null`,
    ),
    pushToken: text(),
    // Only the switches that the user changed, such as {"replies.email": false}.
    notificationSwitches: jsonb().notNull().default({}),
    createdAt: defineCreatedAt(),
  },
  (table) => [
    definePeopleIndex('users_people_index', table),
    definePeopleIndex('users_people_industry_index', table, table.industry),
    definePeopleIndex('users_people_school_index', table, table.schoolKey),
    definePeopleIndex('users_people_school_industry_index', table, table.schoolKey, table.industry),
    definePeopleIndex('users_people_cell_index', table, table.cellId),
    check(
      'users_cell_check',
      or(table.visibleInPeople, eq(table.cellId, CITY_CENTER_CELL_ID)).inlineParams(),
    ),
    defineValueCheck('users_language_check', table.language, LANGUAGES),
    defineValueCheck('users_chinese_script_check', table.chineseScript, CHINESE_SCRIPTS),
    defineValueCheck('users_role_check', table.role, ROLES),
    defineValueCheck('users_status_check', table.status, USER_STATUSES),
  ],
);

export const defineUserId = () =>
  uuid()
    .notNull()
    .references(() => users.id);
