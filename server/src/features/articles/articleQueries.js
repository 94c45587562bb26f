import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { definePageQuery } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { articles } from '../../db/tables/articles.js';
import { cities } from '../../db/tables/cities.js';
import { media } from '../../db/tables/media.js';
import { CITY_SUMMARY_FIELDS } from '../cities/cityQueries.js';
import { selectFirstMedia, selectMediaList } from '../media/mediaViews.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const isArticleVisible = buildVisibilityFilter(VIEWER_PLACEHOLDER, articles);

const CARD_FIELDS = {
  id: articles.id,
  cityId: articles.cityId,
  city: CITY_SUMMARY_FIELDS,
  titleZh: articles.titleZh,
  titleZhHant: articles.titleZhHant,
  titleEn: articles.titleEn,
  excerptZh: articles.excerptZh,
  excerptZhHant: articles.excerptZhHant,
  excerptEn: articles.excerptEn,
  coverId: articles.coverId,
  firstMedia: selectFirstMedia(articles.id),
  status: articles.status,
  publishedAt: articles.publishedAt,
  updatedAt: articles.updatedAt,
};

export const selectArticleCards = (db, extraFields) =>
  db
    .select({ ...CARD_FIELDS, ...extraFields })
    .from(articles)
    .leftJoin(cities, eq(cities.id, articles.cityId));

const selectNewestIds = (db, cityFilter, cursorFilter, rowCount) =>
  db
    .select({ id: articles.id })
    .from(articles)
    .where(and(sql`${articles.status} = 'published'`, cityFilter, cursorFilter))
    .orderBy(desc(articles.publishedAt), desc(articles.id))
    .limit(rowCount);

export const selectMagazinePage = definePageQuery({
  name: 'magazine',
  sortColumns: { publishedAt: articles.publishedAt, id: articles.id },
  buildQuery: (db, cursorFilter, rowCount) => {
    // Each half reads one page from its index. An OR would sort all of the city's articles.
    const candidateIds = unionAll(
      selectNewestIds(db, eq(articles.cityId, sql.placeholder('cityId')), cursorFilter, rowCount),
      selectNewestIds(db, isNull(articles.cityId), cursorFilter, rowCount),
    );
    return selectArticleCards(db).where(and(inArray(articles.id, candidateIds), isArticleVisible));
  },
});

export const selectDeskPage = definePageQuery({
  name: 'editor_desk',
  sortColumns: { updatedAt: articles.updatedAt, id: articles.id },
  buildQuery: (db, cursorFilter) =>
    selectArticleCards(db, {
      hasBodyZh: sql`${articles.bodyZh} <> ''`,
      hasBodyEn: sql`${articles.bodyEn} <> ''`,
    }).where(and(eq(articles.status, sql.placeholder('status')), cursorFilter, isArticleVisible)),
});

export const selectStatusCounts = (db) =>
  db
    .select({ status: articles.status, articleCount: count() })
    .from(articles)
    .groupBy(articles.status);

export const selectArticleDetail = definePreparedQuery('select_article_detail', (db) =>
  selectArticleCards(db, {
    bodyZh: articles.bodyZh,
    bodyZhHant: articles.bodyZhHant,
    bodyEn: articles.bodyEn,
    mediaList: selectMediaList(articles.id),
    version: articles.version,
  }).where(and(eq(articles.id, sql.placeholder('articleId')), isArticleVisible)),
);

export const selectArticleMediaIds = async (db, articleId) => {
  const rows = await db
    .select({ id: media.id })
    .from(media)
    .where(eq(media.targetId, articleId))
    .orderBy(media.position);
  return rows.map((row) => row.id);
};

export const lockArticleRow = async (db, articleId) =>
  (await db.select().from(articles).where(eq(articles.id, articleId)).for('update'))[0];

export const insertArticle = async (db, values) =>
  (await db.insert(articles).values(values).returning())[0];

export const updateArticleRow = async (db, articleId, changes) =>
  (await db.update(articles).set(changes).where(eq(articles.id, articleId)).returning())[0];

export const deleteArticleRow = (db, articleId) =>
  db.delete(articles).where(eq(articles.id, articleId));
