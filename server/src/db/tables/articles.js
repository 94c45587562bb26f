import { ARTICLE_STATUSES } from '@guzhi/contract/articles';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineCreatedAt, defineId, defineTimestamp, defineValueCheck } from '../columns.js';
import { cities } from './cities.js';

const defineText = () => text().notNull().default('');

/** Excerpts and Traditional text are derived from the titles and bodies on each save. */
export const articles = pgTable(
  'articles',
  {
    id: defineId(),
    // Null means all cities.
    cityId: uuid().references(() => cities.id),
    titleZh: defineText(),
    titleZhHant: defineText(),
    titleEn: defineText(),
    bodyZh: defineText(),
    bodyZhHant: defineText(),
    bodyEn: defineText(),
    excerptZh: defineText(),
    excerptZhHant: defineText(),
    excerptEn: defineText(),
    // The cover is the first of the article's media. A draft can have body images and no cover.
    coverId: uuid(),
    status: text().notNull().default('draft'),
    version: integer().notNull().default(0),
    publishedAt: defineTimestamp(),
    createdAt: defineCreatedAt(),
    updatedAt: defineCreatedAt(),
  },
  (table) => [
    index('articles_city_index')
      .on(table.cityId, table.publishedAt, table.id)
      .where(sql`${table.status} = 'published'`),
    index('articles_all_cities_index')
      .on(table.publishedAt, table.id)
      .where(sql`${table.status} = 'published' and ${table.cityId} is null`),
    index('articles_desk_index').on(table.status, table.updatedAt, table.id),
    defineValueCheck('articles_status_check', table.status, ARTICLE_STATUSES),
    check(
      'articles_published_at_check',
      sql`${table.status} = 'draft' or ${table.publishedAt} is not null`,
    ),
  ],
);
