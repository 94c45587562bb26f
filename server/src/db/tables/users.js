import { CHINESE_SCRIPTS, LANGUAGES } from '@guzhi/contract/common';
import { ROLES, USER_STATUSES } from '@guzhi/contract/users';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineValueCheck } from '../columns.js';
import { cities } from './cities.js';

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
    visibleInPeople: boolean().notNull().default(false),
    role: text().notNull().default('member'),
    status: text().notNull().default('active'),
    isHidden: boolean().notNull().default(false),
    pushToken: text(),
    // Only the switches that the user changed, such as {"replies.email": false}.
    notificationSwitches: jsonb().notNull().default({}),
    createdAt: defineCreatedAt(),
  },
  (table) => [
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
