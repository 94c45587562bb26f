import { truncateText } from '@guzhi/contract/text';
import { and, eq } from 'drizzle-orm';

import { buildInArrayFilter, definePreparedQuery } from '../../db/preparedQuery.js';
import { articles } from '../../db/tables/articles.js';
import { events } from '../../db/tables/events.js';
import { places } from '../../db/tables/places.js';
import { posts } from '../../db/tables/posts.js';
import { pickLocalizedField } from '../../text/localization.js';
import { buildMediaUrl, selectThumbKey } from '../media/mediaViews.js';
import { selectPlaceCoverTargetId } from '../media/placePhotos.js';
import { buildVisibilityFilter, VIEWER_PLACEHOLDER } from '../visibility/visibilityFilter.js';

const UNTITLED_POST_EXCERPT_LENGTH = 40;

// `isListed` excludes hidden rows, which the visibility filter still shows to their owner.
const SOURCES = {
  post: {
    table: posts,
    isListed: eq(posts.status, 'visible'),
    fields: { title: posts.title, bodyPreview: posts.bodyPreview },
    formatTitle: (row) => row.title ?? truncateText(row.bodyPreview, UNTITLED_POST_EXCERPT_LENGTH),
  },
  place: {
    table: places,
    isListed: eq(places.status, 'visible'),
    fields: {
      nameZh: places.nameZh,
      nameEn: places.nameEn,
      thumbKey: selectThumbKey(selectPlaceCoverTargetId(VIEWER_PLACEHOLDER)),
    },
    formatTitle: (row, viewer) => pickLocalizedField(viewer, row, 'name'),
  },
  event: {
    table: events,
    isListed: eq(events.isHidden, false),
    fields: { title: events.title },
    formatTitle: (row) => row.title,
  },
  article: {
    table: articles,
    isListed: eq(articles.status, 'published'),
    fields: {
      titleZh: articles.titleZh,
      titleZhHant: articles.titleZhHant,
      titleEn: articles.titleEn,
    },
    formatTitle: (row, viewer) => pickLocalizedField(viewer, row, 'title'),
  },
};

const defineSummaryQuery = (type, { table, isListed, fields }) =>
  definePreparedQuery(`select_${type}_summaries`, (db) => {
    const isRequested = buildInArrayFilter(table.id, 'ids');
    return db
      .select({
        id: table.id,
        thumbKey: selectThumbKey(table.id),
        ...fields,
      })
      .from(table)
      .where(and(isRequested, isListed, buildVisibilityFilter(VIEWER_PLACEHOLDER, table)));
  });

const SUMMARY_QUERIES = Object.fromEntries(
  Object.entries(SOURCES).map(([type, source]) => [type, defineSummaryQuery(type, source)]),
);

/**
 * Returns `{type, id, isAvailable, title?, imageUrl?}` for each `{type, id}` in `targets`, in the
 * same order, with one query a type.
 */
export const getContentSummaries = async ({ db, config }, viewer, targets) => {
  const summaries = new Map();
  for (const [type, source] of Object.entries(SOURCES)) {
    const ids = targets.filter((target) => target.type === type).map((target) => target.id);
    if (ids.length === 0) continue;
    for (const row of await SUMMARY_QUERIES[type](db, { ids, viewerId: viewer.id })) {
      summaries.set(`${type}/${row.id}`, {
        title: source.formatTitle(row, viewer),
        imageUrl: buildMediaUrl(config, row.thumbKey) ?? undefined,
      });
    }
  }
  return targets.map(({ type, id }) => {
    const summary = summaries.get(`${type}/${id}`);
    return { type, id, isAvailable: summary !== undefined, ...summary };
  });
};
